import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {MAX_NOTIFY_ITEM_COUNT} from '@postnook/domain/notifications/callables';
import type {Transaction} from 'firebase-admin/firestore';
import {buildWaitingItemsQuery} from '../items/waitingItems';
import type {Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import type {OutboxEntry} from './outboxEntry';

/** Reads those of `itemIds` that exist in the organisation, inside `transaction` when one is given. */
export async function findItems(
  database: Database,
  orgId: string | null,
  itemIds: string[],
  transaction?: Transaction,
): Promise<Item[]> {
  if (itemIds.length === 0) return [];
  const references = itemIds.map(itemId => database.items.doc(itemId));
  const snapshots = await (transaction ? transaction.getAll(...references) : database.firestore.getAll(...references));
  return snapshots.flatMap(snapshot => snapshot.data() ?? []).filter(item => item.orgId === orgId);
}

/** Whether the e-mail is still about `item`. It is checked before each attempt, and again when recording the result. */
export function isItemCovered({id, content}: OutboxEntry, item: Item): boolean {
  switch (content.kind) {
    case 'arrival':
      return item.pendingEmailId === id;
    case 'reminder':
      return item.status === 'awaiting_pickup' && item.recipientId === content.recipientId;
    case 'new_code':
      return !isClosedStatus(item.status) && item.recipientId === content.recipientId;
    default:
      return !isClosedStatus(item.status);
  }
}

async function findCandidateItems(database: Database, {orgId, content}: OutboxEntry): Promise<Item[]> {
  switch (content.kind) {
    case 'arrival':
    case 'reminder':
      return findItems(database, orgId, content.itemIds);
    case 'new_code': {
      const {docs} = await buildWaitingItemsQuery(database, orgId, content.recipientId)
        .limit(MAX_NOTIFY_ITEM_COUNT)
        .get();
      return docs.map(snapshot => snapshot.data());
    }
    case 'request_resolved': {
      const request = (await database.actionRequests.doc(content.requestId).get()).data();
      const items = await findItems(database, orgId, request ? [request.itemId] : []);
      return items.filter(item => item.recipientId === request?.recipientId);
    }
    default:
      return [];
  }
}

/** Returns the open items that the e-mail is about, oldest first. A failure of the e-mail shows on them. */
export async function findEmailItems({database}: Dependencies, entry: OutboxEntry): Promise<Item[]> {
  const items = await findCandidateItems(database, entry);
  return items.filter(item => isItemCovered(entry, item)).sort((first, second) => first.receivedAt - second.receivedAt);
}
