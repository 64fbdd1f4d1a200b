import type {CollectionReference, DocumentData, Query} from 'firebase-admin/firestore';

/** The most values that Firestore's `in` filter takes. */
export const MAX_IN_VALUE_COUNT = 30;

/**
 * Starts every query on an organisation's data. Without `mailroomId` it covers all of its mailrooms. A `null` `orgId`
 * matches the documents that belong to no organisation, such as some e-mails.
 */
export function buildQuery<Document, Stored extends DocumentData>(
  collection: CollectionReference<Document, Stored>,
  orgId: string | null,
  mailroomId?: string | null,
): Query<Document, Stored> {
  const query = collection.where('orgId', '==', orgId);
  return mailroomId ? query.where('mailroomId', '==', mailroomId) : query;
}
