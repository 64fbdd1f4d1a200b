import {itemEventSchema} from '@postnook/domain/items/itemEvent';
import {pickupProofSchema} from '@postnook/domain/pickups/pickupProof';
import {actionRequestSchema} from '@postnook/domain/requests/actionRequest';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, getReference, watchDocument, watchDocuments, type Scope} from '@app/firebase/documents';

export const MAX_EVENT_COUNT = 100;

/** Watches the item's newest MAX_EVENT_COUNT events. */
export function watchItemEvents(scope: Scope, itemId: string) {
  const constraints = [where('itemId', '==', itemId), orderBy('at', 'desc'), limit(MAX_EVENT_COUNT)];
  return watchDocuments(buildQuery(scope, 'itemEvents', ...constraints), itemEventSchema);
}

export function watchPickupProof(scope: Scope, proofId: string) {
  return watchDocument(getReference(scope, 'pickupProofs', proofId), pickupProofSchema);
}

export function watchActionRequest(scope: Scope, requestId: string) {
  return watchDocument(getReference(scope, 'actionRequests', requestId), actionRequestSchema);
}
