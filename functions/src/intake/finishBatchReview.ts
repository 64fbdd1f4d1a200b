import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';

/** Ends the batch's review, which makes its items ready for Home's "Notify all". Returns the ids of its items. */
export function finishBatchReview({database}: Dependencies, orgId: string, batchId: string): Promise<string[]> {
  return database.firestore.runTransaction(async transaction => {
    const batchReference = database.batches.doc(batchId);
    getOwnedDocument(await transaction.get(batchReference), orgId);
    // Adding an item writes the batch, so the lock on the batch keeps this list complete.
    const {docs} = await database.items.where('orgId', '==', orgId).where('batchId', '==', batchId).get();

    transaction.update(batchReference, {open: false});
    const items = getReadableDocuments(docs);
    for (const {id, inReview} of items) {
      if (inReview) transaction.update(database.items.doc(id), {inReview: false});
    }
    return items.map(item => item.id);
  });
}
