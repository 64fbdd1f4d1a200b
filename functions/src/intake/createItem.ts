import {MAX_BATCH_SIZE} from '@postnook/domain/intake/batch';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {AppError} from '@postnook/domain/shared/errors';
import type {Transaction} from 'firebase-admin/firestore';
import {writeItemChanges} from '../items/itemWriter';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';

/** Writes a new item and counts it in its batch. A late upload reopens a finished batch, so that it gets reviewed. */
export async function createItem(
  dependencies: Dependencies,
  transaction: Transaction,
  item: Item,
  ...changes: ItemChange[]
): Promise<Item> {
  if (item.batchId) {
    const batchReference = dependencies.database.batches.doc(item.batchId);
    const {itemCount} = getOwnedDocument(await transaction.get(batchReference), item.orgId);
    if (itemCount >= MAX_BATCH_SIZE) {
      throw new AppError('batch_full', `Batch ${item.batchId} already has ${MAX_BATCH_SIZE} items`);
    }
    transaction.update(batchReference, {itemCount: itemCount + 1, open: true});
  }
  return writeItemChanges(dependencies, transaction, {...item, inReview: item.batchId !== null}, ...changes);
}
