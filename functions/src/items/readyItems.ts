import type {Database} from '../shared/database';
import {buildQuery} from '../shared/query';

/** Returns the query for the items that Home's Notify all counts and announces. */
export function buildReadyItemsQuery(database: Database, orgId: string, mailroomId?: string | null) {
  return buildQuery(database.items, orgId, mailroomId)
    .where('status', '==', 'awaiting_notification')
    .where('inReview', '==', false);
}
