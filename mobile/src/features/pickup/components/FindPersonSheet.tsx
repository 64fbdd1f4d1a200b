import {groupByMailroom} from '@postnook/domain/mailrooms/mailroomGroups';
import {MAX_LOOKED_UP_PERSON_COUNT, type PersonWithItems} from '@postnook/domain/pickups/waitingPeople';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {
  MAX_RESULT_COUNT,
  RecipientPickerSheet,
  type RecipientResultsProps,
} from '@app/components/mailroom/recipient-picker';
import {PersonRow} from '@app/components/mailroom/recipient-picker/PersonRow';
import {useMembership} from '@app/hooks/contexts';
import {joinParts} from '@app/utils/format';
import {formatMailroomGroup} from '../formatMailroomGroup';
import {useWaitingPeople} from '../hooks/useWaitingPeople';

function WaitingFirstResults({recipients, ...rowProps}: RecipientResultsProps) {
  const {t} = useTranslation();
  const {organisation} = useMembership();
  const formatItems = ({itemCount, shelves, remoteItems}: PersonWithItems) =>
    joinParts(
      itemCount > 0 && t('common.packageCount', {count: itemCount}),
      shelves.join(', '),
      ...groupByMailroom(organisation, remoteItems).map(formatMailroomGroup),
    );
  return useWaitingPeople(recipients)
    .slice(0, MAX_RESULT_COUNT)
    .map(person => (
      <PersonRow
        key={person.recipient.id}
        recipient={person.recipient}
        highlight={formatItems(person) || undefined}
        results={recipients}
        {...rowProps}
      />
    ));
}

interface FindPersonSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (recipient: Recipient, householdName: string | null) => void;
}

export function FindPersonSheet(props: FindPersonSheetProps) {
  const {t} = useTranslation();
  return (
    <RecipientPickerSheet
      {...props}
      title={t('pickup.start.findPerson')}
      includeArchived
      maxCount={MAX_LOOKED_UP_PERSON_COUNT}
      Results={WaitingFirstResults}
    />
  );
}
