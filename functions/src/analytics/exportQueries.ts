import type {Item} from '@postnook/domain/items/item';
import type {TimeRange} from '@postnook/domain/shared/time';
import {sum} from 'es-toolkit';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {countItems, filterByRange, type ItemQuery} from './analyticsQueries';

/** The earlier items that were picked up or forwarded in `range`, then those logged in it: all that the reports count. */
function buildExportQueries(items: ItemQuery, range: TimeRange): [ItemQuery, ItemQuery] {
  const earlierItems = filterByRange(items.where('status', 'in', ['picked_up', 'forwarded']), 'closedAt', range)
    .where('receivedAt', '<', range.start)
    .orderBy('closedAt')
    .orderBy('receivedAt');
  return [earlierItems, filterByRange(items, 'receivedAt', range).orderBy('receivedAt')];
}

export async function countExportItems(items: ItemQuery, range: TimeRange): Promise<number> {
  return sum(await Promise.all(buildExportQueries(items, range).map(countItems)));
}

/** Returns the `pageSize` items after `last`, or fewer when no page follows. */
export async function readExportPage(
  items: ItemQuery,
  range: TimeRange,
  last: DocumentSnapshot<Item> | undefined,
  pageSize: number,
) {
  const [earlierItems, loggedItems] = buildExportQueries(items, range);
  if (last && last.get('receivedAt') >= range.start) {
    return (await loggedItems.startAfter(last).limit(pageSize).get()).docs;
  }
  const {docs} = await (last ? earlierItems.startAfter(last) : earlierItems).limit(pageSize).get();
  if (docs.length === pageSize) return docs;
  return [...docs, ...(await loggedItems.limit(pageSize - docs.length).get()).docs];
}
