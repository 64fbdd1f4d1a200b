import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {buildRecipient, type Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@app/components/primitives/avatar';
import {ListRow} from '@app/components/primitives/list-row';
import {Sheet} from '@app/components/primitives/sheet';
import {useServices} from '@app/hooks/contexts';
import {showToast} from '@app/utils/toast';
import type {Dependant} from '../../hooks/useDependants';
import {useErasure} from '../../hooks/useErasure';
import {EraseSheet} from './EraseSheet';

interface SheetsProps {
  recipient: Recipient;
  isVisible: boolean;
  onClose: () => void;
}

/** `person` is a guest, or the new record under which a member of the household of `recipient` is erased. */
function Confirmation({recipient, person, isVisible, onClose}: SheetsProps & {person: Recipient}) {
  const {t} = useTranslation();
  const erasure = useErasure(person.id, {
    householdId: person.isGuest ? undefined : recipient.id,
    onComplete() {
      onClose();
      showToast('success', t('erasure.dependant.done', {name: person.name}));
    },
  });
  const message = t(`erasure.dependant.${person.isGuest ? 'guest' : 'member'}Message`, {
    name: getDisplayName(recipient),
  });
  return <EraseSheet recipient={person} message={message} erasure={erasure} isVisible={isVisible} onClose={onClose} />;
}

/** Asks which of `dependants` to erase alone, and then for their name. */
export function EraseDependantSheets({recipient, dependants, ...sheetProps}: SheetsProps & {dependants: Dependant[]}) {
  const {t} = useTranslation();
  const {createId} = useServices();
  const [person, setPerson] = useState<Recipient | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function selectDependant({name, guestId}: Dependant): void {
    const id = guestId ?? createId();
    setPerson(buildRecipient({id, orgId: recipient.orgId, name, email: null, isGuest: guestId !== null, updatedAt: 0}));
    sheetProps.onClose();
    setIsConfirming(true);
  }

  return (
    <>
      <Sheet {...sheetProps} title={t('erasure.dependant.title')}>
        <View>
          {dependants.map(dependant => (
            <ListRow
              key={dependant.guestId ?? dependant.name}
              leading={<Avatar name={dependant.name} />}
              title={dependant.name}
              subtitle={t(dependant.guestId ? 'recipientStatus.guests.guest' : 'people.facts.household')}
              onPress={() => selectDependant(dependant)}
            />
          ))}
        </View>
      </Sheet>
      {person && (
        <Confirmation
          key={person.id}
          recipient={recipient}
          person={person}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
