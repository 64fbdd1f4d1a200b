import {itemSchema} from '@postnook/domain/items/item';
import {itemEventSchema} from '@postnook/domain/items/itemEvent';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, getReference, watchDocument, watchDocuments, type Scope} from '@app/firebase/documents';

const MAX_COPY_COUNT = 10;

export function watchItem(scope: Scope, itemId: string) {
  return watchDocument(getReference(scope, 'items', itemId), itemSchema);
}

/** Watches the items that "Log again" has created from `closedItemId`. */
export function watchItemCopies(scope: Scope, closedItemId: string) {
  const constraints = [where('previousItemId', '==', closedItemId), limit(MAX_COPY_COUNT)];
  return watchDocuments(buildQuery(scope, 'items', ...constraints), itemSchema);
}

/** Watches the organisation's newest event, which changes whenever any item does. */
export function watchNewestEvent(scope: Scope) {
  return watchDocuments(buildQuery(scope, 'itemEvents', orderBy('at', 'desc'), limit(1)), itemEventSchema);
}
