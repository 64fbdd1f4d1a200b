import type {Database} from '../shared/database';

/** Returns the query for the items that Home's Notify all counts and announces. */
export function buildReadyItemsQuery(database: Database, orgId: string) {
  return database.items
    .where('orgId', '==', orgId)
    .where('status', '==', 'awaiting_notification')
    .where('inReview', '==', false);
}
