import {itemSchema} from '@postnook/domain/items/item';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

/** Watches the items that are ready to notify and whose recipient has no e-mail address, grouped by recipient. */
export function watchInPersonItems(scope: Scope, maxCount: number) {
  const query = buildQuery(
    scope,
    'items',
    ...(scope.mailroomId ? [where('transfer', '==', null)] : []),
    where('status', '==', 'awaiting_notification'),
    where('inReview', '==', false),
    where('isInPerson', '==', true),
    where('isMissing', '==', false),
    orderBy('recipientId'),
    limit(maxCount),
  );
  return watchDocuments(query, itemSchema);
}
