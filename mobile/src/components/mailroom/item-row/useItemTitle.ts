import type {Item} from '@postnook/domain/items/item';
import {getAddresseeName} from '@postnook/domain/recipients/displayName';
import {useTranslation} from 'react-i18next';
import {useRecipient} from '@app/hooks/useRoster';

/** Whom an item is shown under: its recipient as the roster has them now, or else what its label says. */
export function useItemTitle(item: Item): {name: string; unit: string | null} {
  const {t} = useTranslation();
  const recipient = useRecipient(item.recipientId);
  if (recipient) return {name: getAddresseeName(item, recipient), unit: recipient.unit};
  if (item.direction === 'outbound') return {name: item.senderName ?? t('packages.noSender'), unit: null};
  const fallback = t(item.extractionStatus === 'pending' ? 'packages.readingLabel' : 'packages.noName');
  return {name: item.recipientNameRaw ?? item.businessNameRaw ?? fallback, unit: item.unitRaw};
}
