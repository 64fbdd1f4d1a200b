import type {Item} from '@postnook/domain/items/item';
import {formatItemCount} from '@postnook/domain/notifications/template';
import {findAddressedBusiness} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {truncateText} from '@postnook/domain/text/truncate';
import {compact, uniq} from 'es-toolkit';
import {formatList} from './format';

const MAX_SOURCE_COUNT = 2;
const MAX_NAME_LENGTH = 40;

/** Returns " from Amazon and FedEx", or an empty string when no item has a sender or a carrier. */
function formatSources(items: Item[]): string {
  const sources = uniq(items.map(({retailer, senderName, carrier}) => retailer ?? senderName ?? carrier));
  const names = compact(sources)
    .slice(0, MAX_SOURCE_COUNT)
    .map(name => truncateText(name, MAX_NAME_LENGTH));
  if (names.length === 0) return '';
  return ` from ${formatList(names.length < sources.length ? [...names, 'others'] : names)}`;
}

/** Returns " for Lumen Labs", or an empty string unless every item is for that one business. */
function formatBusiness(items: Item[], recipient: Recipient): string {
  const [name, ...otherNames] = uniq(items.map(item => findAddressedBusiness(item, recipient)));
  return name && otherNames.length === 0 ? ` for ${truncateText(name, MAX_NAME_LENGTH)}` : '';
}

/** `totalCount` counts `items` and the recipient's other waiting items. */
export function formatArrivalSubject(items: Item[], totalCount: number, recipient: Recipient): string {
  const isNew = items.every(item => item.status === 'awaiting_notification');
  const details = formatSources(items) + formatBusiness(items, recipient);
  const subject =
    totalCount > items.length
      ? `${formatItemCount(items, isNew ? 'new' : undefined)}${details}, ${totalCount} waiting in all`
      : `You have ${formatItemCount(items)} waiting${details}`;
  return items.some(item => item.perishable) ? `Perishable: ${subject}` : subject;
}
