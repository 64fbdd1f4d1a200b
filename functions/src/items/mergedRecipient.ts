import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

/** Returns `document` with the `recipientId` that its items now have, which differs after a merge. */
export async function resolveMergedRecipient<Document extends {recipientId: string}>(
  {database}: Dependencies,
  document: Document,
): Promise<Document> {
  const [recipient] = getReadableDocuments([await database.recipients.doc(document.recipientId).get()]);
  return {...document, recipientId: recipient?.mergedIntoId ?? document.recipientId};
}
