import {TRACKING_NUMBERS_PER_QUERY, findOriginalItem, getOpenTrackingNumbers} from '@postnook/domain/intake/duplicates';
import type {Item} from '@postnook/domain/items/item';
import {chunk} from 'es-toolkit';
import {getReadableDocuments} from '../shared/collection';
import type {Database} from '../shared/database';
import {buildQuery} from '../shared/query';

/** Returns the ids of those `items` that seem to be a copy of another open item. It takes no locks. */
export async function findDuplicateIds(database: Database, orgId: string, items: Item[]): Promise<Set<string>> {
  const openItems = buildQuery(database.items, orgId).where('closedAt', '==', null);
  const snapshots = await Promise.all(
    chunk(getOpenTrackingNumbers(items), TRACKING_NUMBERS_PER_QUERY).map(trackingNumbers =>
      openItems.where('trackingNumber', 'in', trackingNumbers).get(),
    ),
  );
  const candidates = snapshots.flatMap(({docs}) => getReadableDocuments(docs));
  return new Set(items.filter(item => findOriginalItem(item, candidates)).map(item => item.id));
}
