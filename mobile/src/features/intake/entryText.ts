import {mergeCarrierSpellings} from '@postnook/domain/analytics/carriers';
import type {Item} from '@postnook/domain/items/item';
import {getAddresseeName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {i18n} from '@app/i18n';
import {formatTrackingSuffix, joinParts} from '@app/utils/format';
import type {BatchEntry} from './batchEntries';

/** Returns the recipient's name and unit, else the label's, else what has become of the photo. */
export function getEntryHeading(
  {state, item}: BatchEntry,
  recipient: Recipient | undefined,
): {name: string; unit?: string | null} {
  if (item && recipient) return {name: getAddresseeName(item, recipient), unit: recipient.unit};
  if (state === 'refused') return {name: i18n.t('intake.card.failing')};
  if (state === 'waiting' || state === 'reading' || state === 'unreadable')
    return {name: i18n.t(`intake.card.${state}`)};
  return {name: item?.recipientNameRaw ?? item?.businessNameRaw ?? i18n.t('intake.card.noName'), unit: item?.unitRaw};
}

/** "UPS · …6784" */
export function formatShipment({carrier, trackingNumber}: Item): string {
  return joinParts(carrier, trackingNumber && formatTrackingSuffix(trackingNumber));
}

/** "UPS 18 · Amazon 9 · Other 1", for the driver to check. A duplicate photo is not another package. */
export function formatCarrierCounts(entries: BatchEntry[]): string {
  const packages = entries.filter(({state}) => state !== 'duplicate');
  const unreadCount = packages.filter(({item, state}) => !item?.carrier && (!item || state === 'reading')).length;
  const carriers = packages.flatMap(({item}) => item?.carrier ?? []);
  const otherCount = packages.length - unreadCount - carriers.length;
  return joinParts(
    ...mergeCarrierSpellings(carriers.map(name => ({name, count: 1}))).map(({name, count}) => `${name}\u00a0${count}`),
    otherCount > 0 && carriers.length > 0 && i18n.t('intake.review.otherCarrier', {count: otherCount}),
    unreadCount > 0 && i18n.t('intake.review.unread', {count: unreadCount}),
  );
}
