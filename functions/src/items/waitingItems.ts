import type {Database} from '../shared/database';

/** Returns the query for the items that a recipient can collect, newest first. */
export function buildWaitingItemsQuery(database: Database, orgId: string | null, recipientId: string) {
  return database.items
    .where('orgId', '==', orgId)
    .where('recipientId', '==', recipientId)
    .where('status', 'in', ['awaiting_pickup', 'held'])
    .orderBy('receivedAt', 'desc');
}
