import type {Item, Suggestion} from '@postnook/domain/items/item';
import {compareUnits} from '@postnook/domain/matching/unit';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Avatar} from '@app/components/primitives/avatar';
import {ListRow} from '@app/components/primitives/list-row';
import {Pill} from '@app/components/primitives/pill';
import {useRecipient} from '@app/hooks/useRoster';
import {formatPercent, formatRecipientDetails, joinParts} from '@app/utils/format';

interface SuggestionRowProps {
  item: Item;
  suggestion: Suggestion;
  onChoose: (recipient: Recipient) => void;
  isLoading?: boolean;
}

/** A person whom a label may name, with a one-tap Choose. */
export function SuggestionRow({item, suggestion, onChoose, isLoading}: SuggestionRowProps) {
  const {t} = useTranslation();
  const recipient = useRecipient(suggestion.recipientId);
  if (!recipient) return null;

  const unit = recipient.unit ?? '';
  // The label's unit ranks a suggestion above a higher score. An outbound label's unit is not the sender's.
  const isSameUnit = item.direction === 'inbound' && compareUnits(item.unitRaw ?? '', unit) === 'equal';
  const details = isSameUnit
    ? joinParts(t('common.suggestion.sameUnit', {unit}), recipient.businessName)
    : formatRecipientDetails(recipient);
  const chooseButton = (
    <AppButton
      label={t('common.suggestion.choose')}
      accessibilityLabel={t('common.suggestion.chooseName', {name: recipient.name})}
      variant="secondary"
      size="compact"
      requiresConnection
      isLoading={isLoading}
      onPress={() => onChoose(recipient)}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={recipient.name} />}
      title={recipient.name}
      subtitle={joinParts(details, t('common.suggestion.score', {percent: formatPercent(suggestion.score)}))}
      trailing={recipient.archived ? <Pill tone="neutral" label={t('common.movedOut')} /> : chooseButton}
    />
  );
}
