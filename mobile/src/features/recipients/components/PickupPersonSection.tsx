import {updateRecipientCallable} from '@postnook/domain/recipients/callables';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Handshake from 'lucide-react-native/icons/handshake';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {IconButton} from '@app/components/primitives/icon-button';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {Section} from '@app/components/primitives/section';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useIsOnline} from '@app/hooks/useConnection';
import {useRecipient, useRoster} from '@app/hooks/useRoster';
import {formatRecipientDetails} from '@app/utils/format';
import {showToast} from '@app/utils/toast';
import {useGuestFormatter} from '../hooks/useRecipientStatus';
import {GuestSheet} from './guests/GuestSheet';
import {RecipientRow} from './RecipientRow';

export function PickupPersonSection({recipient}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const [isNamingGuest, setIsNamingGuest] = useState(false);
  const formatGuest = useGuestFormatter();
  const pickupPerson = useRecipient(recipient.designatedPickupId);
  const updateMutation = useCallableMutation(updateRecipientCallable);
  const isDisabled = !useIsOnline() || updateMutation.isPending;
  const {businessName} = recipient;

  function savePickupPerson(person: Recipient | null): void {
    const message = person
      ? t('recipients.pickupPerson.saved', {name: getDisplayName(person)})
      : t('recipients.pickupPerson.removed');
    updateMutation.mutate(
      {recipientId: recipient.id, fields: {designatedPickupId: person?.id ?? null}},
      {onSuccess: () => showToast('success', message)},
    );
  }

  return (
    <Section title={t('recipients.pickupPerson.title')}>
      <ListCard>
        {pickupPerson ? (
          <ListRow
            leading={<Avatar name={getDisplayName(pickupPerson)} />}
            title={getDisplayName(pickupPerson)}
            subtitle={
              pickupPerson.archived
                ? t('recipients.pickupPerson.archived')
                : (formatGuest(pickupPerson) ?? (formatRecipientDetails(pickupPerson) || pickupPerson.email))
            }
            trailing={
              <IconButton
                icon={X}
                label={t('recipients.pickupPerson.remove', {name: getDisplayName(pickupPerson)})}
                disabled={isDisabled}
                onPress={() => savePickupPerson(null)}
              />
            }
          />
        ) : (
          <ListRow
            leading={<IconTile icon={Handshake} tone="info" />}
            title={t('recipients.pickupPerson.choose')}
            subtitle={
              businessName
                ? t('recipients.pickupPerson.businessHint', {businessName})
                : t('recipients.pickupPerson.hint')
            }
            disabled={isDisabled}
            onPress={() => setIsPicking(true)}
          />
        )}
        {!pickupPerson && (
          <ListRow
            leading={<IconTile icon={UserPlus} tone="neutral" />}
            title={t('recipientStatus.guests.add')}
            subtitle={t('recipientStatus.guests.hint')}
            disabled={isDisabled}
            onPress={() => setIsNamingGuest(true)}
          />
        )}
      </ListCard>
      <GuestSheet recipient={recipient} isVisible={isNamingGuest} onClose={() => setIsNamingGuest(false)} />
      <RecipientPickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('recipients.pickupPerson.title')}
        excludedId={recipient.id}
        onSelect={savePickupPerson}
      />
    </Section>
  );
}

/** Lists the people who have named `recipient` as their pickup person. */
export function DesignatorsSection({recipient}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const {recipientsById} = useRoster();
  const designators = useMemo(
    () => [...recipientsById.values()].filter(person => person.designatedPickupId === recipient.id && !person.archived),
    [recipientsById, recipient.id],
  );
  if (designators.length === 0) return null;
  return (
    <Section title={t('recipients.detail.collectsFor')}>
      <ListCard>
        {designators.map(designator => (
          <RecipientRow key={designator.id} recipient={designator} />
        ))}
      </ListCard>
    </Section>
  );
}
