import type {Item} from '@postnook/domain/items/item';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';

/** Ends the batch's review, which makes its items ready for Home's "Notify all". Returns the batch's items. */
export function finishBatchReview({database}: Dependencies, orgId: string, batchId: string): Promise<Item[]> {
  return database.firestore.runTransaction(async transaction => {
    const batchReference = database.batches.doc(batchId);
    getOwnedDocument(await transaction.get(batchReference), orgId);
    const {docs} = await transaction.get(database.items.where('orgId', '==', orgId).where('batchId', '==', batchId));

    transaction.update(batchReference, {open: false});
    for (const snapshot of docs) {
      if (snapshot.data().inReview) transaction.update(snapshot.ref, {inReview: false});
    }
    return docs.map(snapshot => ({...snapshot.data(), inReview: false}));
  });
}
