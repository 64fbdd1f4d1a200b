import type {Item} from '@postnook/domain/items/item';
import {formatItemCount} from '@postnook/domain/notifications/template';
import {truncateText} from '@postnook/domain/text/truncate';
import {compact, uniq} from 'es-toolkit';
import {formatList} from './format';

const MAX_SOURCE_COUNT = 2;
const MAX_SOURCE_LENGTH = 40;

type AnnouncedItem = Pick<Item, 'status' | 'retailer' | 'senderName' | 'carrier' | 'perishable' | 'isLetter'>;

/** Returns " from Amazon and FedEx", or an empty string when no item has a sender or a carrier. */
function formatSources(items: AnnouncedItem[]): string {
  const sources = uniq(items.map(({retailer, senderName, carrier}) => retailer ?? senderName ?? carrier));
  const names = compact(sources)
    .slice(0, MAX_SOURCE_COUNT)
    .map(name => truncateText(name, MAX_SOURCE_LENGTH));
  if (names.length === 0) return '';
  return ` from ${formatList(names.length < sources.length ? [...names, 'others'] : names)}`;
}

/** `totalCount` counts `items` and the recipient's other waiting items. */
export function formatArrivalSubject(items: AnnouncedItem[], totalCount: number): string {
  const isNew = items.every(item => item.status === 'awaiting_notification');
  const subject =
    totalCount > items.length
      ? `${formatItemCount(items, isNew ? 'new' : undefined)}${formatSources(items)}, ${totalCount} waiting in all`
      : `You have ${formatItemCount(items)} waiting${formatSources(items)}`;
  return items.some(item => item.perishable) ? `Perishable: ${subject}` : subject;
}
