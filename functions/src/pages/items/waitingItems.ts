import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Database} from '../../shared/database';

/** Returns the query for the items that `recipient` can collect, newest first. */
export function buildWaitingItemsQuery(database: Database, recipient: Recipient) {
  return database.items
    .where('orgId', '==', recipient.orgId)
    .where('recipientId', '==', recipient.id)
    .where('status', 'in', ['awaiting_pickup', 'held'])
    .orderBy('receivedAt', 'desc');
}
