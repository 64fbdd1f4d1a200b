import {itemSchema} from '@postnook/domain/items/item';
import {MAX_CHECKED_ITEM_COUNT} from '@postnook/domain/shelves/callables';
import {shelfCheckSchema} from '@postnook/domain/shelves/shelfCheck';
import {limit, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

/** Watches the shelf's open items. It returns one more than a check covers when the shelf holds too many. */
export function watchShelfItems(scope: Scope, shelf: string) {
  const constraints = [
    where('closedAt', '==', null),
    where('location', '==', shelf),
    limit(MAX_CHECKED_ITEM_COUNT + 1),
  ];
  return watchDocuments(buildQuery(scope, 'items', ...constraints), itemSchema);
}

/** Watches the last check of each of the mailroom's shelves. */
export function watchShelfChecks(scope: Scope, mailroomId: string) {
  return watchDocuments(buildQuery({...scope, mailroomId}, 'shelfChecks'), shelfCheckSchema);
}
