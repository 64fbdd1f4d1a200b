import {expectedPickupSchema} from '@postnook/domain/pickups/expectedPickup';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

const MAX_EXPECTED_PICKUP_COUNT = 30;

/** Watches the newest entries that had not expired at `now`. */
export function watchExpectedPickups(scope: Scope, now: number) {
  const constraints = [where('expiresAt', '>', now), orderBy('expiresAt', 'desc'), limit(MAX_EXPECTED_PICKUP_COUNT)];
  return watchDocuments(buildQuery(scope, 'expectedPickups', ...constraints), expectedPickupSchema);
}
