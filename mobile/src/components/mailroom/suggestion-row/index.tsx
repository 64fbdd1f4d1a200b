import type {Item, Suggestion} from '@postnook/domain/items/item';
import {findHouseholdName} from '@postnook/domain/matching/householdMember';
import {getSuggestionReason} from '@postnook/domain/matching/suggestionReason';
import {compareUnits} from '@postnook/domain/matching/unit';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Avatar} from '@app/components/primitives/avatar';
import {ListRow} from '@app/components/primitives/list-row';
import {Pill} from '@app/components/primitives/pill';
import {useRoster} from '@app/hooks/useRoster';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {formatRecipientDetails, joinParts} from '@app/utils/format';
import {formatDistinction, joinLines} from '@app/utils/formatRecipient';

interface SuggestionRowProps {
  item: Item;
  suggestion: Suggestion;
  onChoose: (recipient: Recipient) => void;
  isLoading?: boolean;
}

/** A person whom a label may name, with a one-tap Choose. */
export function SuggestionRow({item, suggestion, onChoose, isLoading}: SuggestionRowProps) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const {recipientsById} = useRoster();
  const recipient = recipientsById.get(suggestion.recipientId);
  if (!recipient) return null;

  const suggestedRecipients = item.suggestions.flatMap(({recipientId}) => recipientsById.get(recipientId) ?? []);
  const name = findHouseholdName(recipient, item.recipientNameRaw) ?? getDisplayName(recipient);
  const unit = recipient.unit ?? '';
  // The label's unit ranks a suggestion above a higher score. An outbound label's unit is not the sender's.
  const isSameUnit = item.direction === 'inbound' && compareUnits(item.unitRaw ?? '', unit) === 'equal';
  const details = isSameUnit
    ? joinParts(recipient.building, t('common.suggestion.sameUnit', {unit}), recipient.businessName)
    : formatRecipientDetails(recipient);
  const labelNames =
    item.direction === 'inbound'
      ? {personName: item.recipientNameRaw, businessName: item.businessNameRaw}
      : {personName: item.senderName, businessName: null};
  const reason = getSuggestionReason(labelNames, recipient);
  const chooseButton = (
    <AppButton
      label={t('common.suggestion.choose')}
      accessibilityLabel={t('common.suggestion.chooseName', {name})}
      variant="secondary"
      size="compact"
      requiresConnection
      isLoading={isLoading}
      onPress={() => onChoose(recipient)}
    />
  );
  return (
    <ListRow
      leading={!isNarrow && <Avatar name={name} />}
      title={name}
      subtitle={joinLines(
        joinParts(t(`common.suggestion.reasons.${reason}`), details),
        formatDistinction(recipient, suggestedRecipients),
      )}
      trailing={recipient.archived ? <Pill tone="neutral" label={t('common.movedOut')} /> : chooseButton}
    />
  );
}
