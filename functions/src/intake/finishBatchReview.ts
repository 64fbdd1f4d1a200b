import {finishReview} from '@postnook/domain/items/itemTransitions';
import {readItems, writeItemChanges} from '../items/itemWriter';
import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

/** Ends the batch's review, which makes its items ready for Home's "Notify all". Returns the ids of its items. */
export function finishBatchReview(dependencies: Dependencies, orgId: string, batchId: string): Promise<string[]> {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const batchReference = database.batches.doc(batchId);
    getOwnedDocument(await transaction.get(batchReference), orgId);
    // Adding an item writes the batch, so the lock on the batch keeps this list complete.
    const {docs} = await buildQuery(database.items, orgId).where('batchId', '==', batchId).get();
    const itemIds = getReadableDocuments(docs).map(item => item.id);
    const items = await readItems(dependencies, transaction, orgId, itemIds);

    transaction.update(batchReference, {open: false});
    for (const item of items) {
      if (item.inReview) writeItemChanges(dependencies, transaction, finishReview(item));
    }
    return itemIds;
  });
}
