import type {Item} from '@postnook/domain/items/item';
import {getAddresseeName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {findMatchedValues, type SearchQuery} from '@postnook/domain/search/searchQuery';
import {i18n} from '@app/i18n';
import {formatTrackingSuffix, joinParts} from '@app/utils/format';

/** "Sender: Müller International": the matched values that the item's row does not show by itself. */
export function formatMatch(item: Item, recipient: Recipient | undefined, query: SearchQuery): string {
  const titleTexts = recipient
    ? [getAddresseeName(item, recipient), recipient.unit]
    : [item.recipientNameRaw, item.unitRaw];
  const visibleTexts = [...titleTexts, item.carrier, item.retailer, item.location];
  const parts = findMatchedValues(item, recipient, query).flatMap(({field, text}) =>
    field === 'packageNumber' || visibleTexts.includes(text)
      ? []
      : i18n.t('search.match', {
          field: i18n.t(`search.fields.${field}`),
          text: field === 'trackingNumber' || field === 'forwardTrackingNumber' ? formatTrackingSuffix(text) : text,
        }),
  );
  return joinParts(...parts);
}
