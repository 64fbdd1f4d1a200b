import {itemSchema} from '@postnook/domain/items/item';
import {expectedPickupSchema} from '@postnook/domain/pickups/expectedPickup';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

interface Range {
  /** `null` for the whole organisation. */
  mailroomId: string | null;
  maxCount: number;
}

/** Watches the newest entries that had not expired at `now`. */
export function watchExpectedPickups(scope: Scope, now: number, {mailroomId, maxCount}: Range) {
  const query = buildQuery(
    scope,
    'expectedPickups',
    ...(mailroomId ? [where('mailroomIds', 'array-contains', mailroomId)] : []),
    where('expiresAt', '>', now),
    orderBy('expiresAt', 'desc'),
    limit(maxCount),
  );
  return watchDocuments(query, expectedPickupSchema);
}

/** Watches the items that staff would fetch for the recipient. */
export function watchExpectedItems(scope: Scope, recipientId: string, {mailroomId, maxCount}: Range) {
  const query = buildQuery(
    {...scope, mailroomId},
    'items',
    ...(mailroomId ? [where('transfer', '==', null)] : []),
    where('recipientId', '==', recipientId),
    where('status', 'in', ['awaiting_pickup', 'held']),
    limit(maxCount),
  );
  return watchDocuments(query, itemSchema);
}
