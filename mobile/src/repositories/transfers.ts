import {itemSchema} from '@postnook/domain/items/item';
import {limit, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

export type TransferDirection = 'incoming' | 'outgoing';

/** Watches the items that are in transit to or from `mailroomId`. */
export function watchTransfers(scope: Scope, mailroomId: string, direction: TransferDirection, maxCount: number) {
  const field = direction === 'incoming' ? 'transfer.toMailroomId' : 'transfer.fromMailroomId';
  const query = buildQuery(scope, 'items', where(field, '==', mailroomId), limit(maxCount));
  return watchDocuments(query, itemSchema);
}
