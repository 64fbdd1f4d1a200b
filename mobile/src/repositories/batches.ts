import {batchSchema} from '@postnook/domain/intake/batch';
import {itemSchema} from '@postnook/domain/items/item';
import {limit, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

export const MAX_OPEN_BATCH_COUNT = 50;

export function watchBatchItems(scope: Scope, batchId: string) {
  return watchDocuments(buildQuery(scope, 'items', where('batchId', '==', batchId)), itemSchema);
}

export function watchOpenBatches(scope: Scope) {
  const constraints = [where('open', '==', true), where('itemCount', '>', 0), limit(MAX_OPEN_BATCH_COUNT)];
  return watchDocuments(buildQuery(scope, 'batches', ...constraints), batchSchema);
}
