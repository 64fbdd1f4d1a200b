import {itemSchema} from '@postnook/domain/items/item';
import {limit, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

/** Notify all leaves only the items of people without an address and those whose e-mail fails, so few remain. */
const MAX_READY_ITEM_COUNT = 100;

/** Watches the items that await notification and are not in review. */
export function watchReadyItems(scope: Scope) {
  const query = buildQuery(
    scope,
    'items',
    where('status', '==', 'awaiting_notification'),
    where('inReview', '==', false),
    limit(MAX_READY_ITEM_COUNT),
  );
  return watchDocuments(query, itemSchema);
}
