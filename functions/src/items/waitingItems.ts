import type {Item} from '@postnook/domain/items/item';
import {MAX_NOTIFY_ITEM_COUNT} from '@postnook/domain/notifications/callables';
import {COLLECTABLE_STATUSES} from '@postnook/domain/pickups/eligibility';
import {getReadableDocuments} from '../shared/collection';
import type {Database} from '../shared/database';
import {buildQuery} from '../shared/query';

export function buildItemsQuery(
  database: Database,
  orgId: string | null,
  recipientId: string,
  statuses: readonly string[],
) {
  return buildQuery(database.items, orgId)
    .where('recipientId', '==', recipientId)
    .where('status', 'in', statuses)
    .orderBy('receivedAt', 'desc');
}

/** Returns the query for the items that a recipient can collect, newest first. */
export function buildWaitingItemsQuery(database: Database, orgId: string | null, recipientId: string) {
  return buildItemsQuery(database, orgId, recipientId, ['awaiting_pickup', 'held']);
}

/** Returns as many of the recipient's waiting items as one e-mail covers. */
export async function findWaitingItems(database: Database, orgId: string | null, recipientId: string): Promise<Item[]> {
  const {docs} = await buildWaitingItemsQuery(database, orgId, recipientId).limit(MAX_NOTIFY_ITEM_COUNT).get();
  return getReadableDocuments(docs);
}

/** Returns the recipient's waiting items, and those whose arrival e-mail is in the outbox. */
export async function findAnnouncedItems(database: Database, orgId: string, recipientId: string): Promise<Item[]> {
  const {docs} = await buildItemsQuery(database, orgId, recipientId, COLLECTABLE_STATUSES).get();
  return getReadableDocuments(docs).filter(item => item.status !== 'awaiting_notification' || item.pendingEmailId);
}
