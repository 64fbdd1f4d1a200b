import {itemSchema} from '@postnook/domain/items/item';
import {itemEventSchema} from '@postnook/domain/items/itemEvent';
import {limit, orderBy} from 'firebase/firestore';
import {buildQuery, getReference, watchDocument, watchDocuments, type Scope} from '@app/firebase/documents';

export function watchItem(scope: Scope, itemId: string) {
  return watchDocument(getReference(scope, 'items', itemId), itemSchema);
}

/** Watches the organisation's newest event, which changes whenever any item does. */
export function watchNewestEvent(scope: Scope) {
  return watchDocuments(buildQuery(scope, 'itemEvents', orderBy('at', 'desc'), limit(1)), itemEventSchema);
}
