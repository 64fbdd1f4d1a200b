import {TRACKING_NUMBERS_PER_QUERY, findOriginalItem, getOpenTrackingNumbers} from '@postnook/domain/intake/duplicates';
import type {Item} from '@postnook/domain/items/item';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import {isClosedStatus} from '@postnook/domain/items/status';
import {chunk} from 'es-toolkit';
import {readItem, writeItemChanges} from './itemWriter';
import {getReadableDocuments} from '../shared/collection';
import type {Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';
import {runQueuedTransaction} from '../shared/queuedTransaction';

function buildOpenItemsQuery(database: Database, orgId: string, trackingNumbers: string[]) {
  return buildQuery(database.items, orgId).where('closedAt', '==', null).where('trackingNumber', 'in', trackingNumbers);
}

/** Returns the ids of those `items` that seem to be a copy of another open item. It takes no locks. */
export async function findDuplicateIds(database: Database, orgId: string, items: Item[]): Promise<Set<string>> {
  const snapshots = await Promise.all(
    chunk(getOpenTrackingNumbers(items), TRACKING_NUMBERS_PER_QUERY).map(trackingNumbers =>
      buildOpenItemsQuery(database, orgId, trackingNumbers).get(),
    ),
  );
  const candidates = snapshots.flatMap(({docs}) => getReadableDocuments(docs));
  return new Set(items.filter(item => findOriginalItem(item, candidates)).map(item => item.id));
}

/**
 * Sets `mayHaveDuplicate` on the open items with `trackingNumber`, when there are several. Call it after the commit
 * that gave an item the number: of two concurrent calls, the later then sees both items.
 */
export async function markPossibleDuplicates(
  dependencies: Dependencies,
  orgId: string,
  trackingNumber: string | null | undefined,
): Promise<void> {
  if (!trackingNumber) return;
  const {database} = dependencies;
  const {docs} = await buildOpenItemsQuery(database, orgId, [trackingNumber]).get();
  if (docs.length < 2) return;
  for (const {id} of getReadableDocuments(docs).filter(item => !item.mayHaveDuplicate)) {
    // The concurrent uploads of one number each find the same unmarked items.
    await runQueuedTransaction(database, [database.items.doc(id)], async transaction => {
      const item = await readItem(dependencies, transaction, orgId, id);
      if (isClosedStatus(item.status) || item.mayHaveDuplicate) return;
      writeItemChanges(dependencies, transaction, item, {
        kind: 'duplicate_found',
        actor: SYSTEM_ACTOR,
        fields: {mayHaveDuplicate: true},
      });
    });
  }
}
