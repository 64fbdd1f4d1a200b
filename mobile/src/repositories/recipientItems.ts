import {itemSchema, type Item} from '@postnook/domain/items/item';
import {CLOSED_STATUSES, OPEN_STATUSES, type ItemStatus} from '@postnook/domain/items/status';
import {documentId, limit, orderBy, startAfter, where, type QueryConstraint} from 'firebase/firestore';
import {buildQuery, fetchPage, watchDocuments, type Scope} from '@app/firebase/documents';

export const CLOSED_ITEM_PAGE_SIZE = 10;
const MAX_OPEN_ITEM_COUNT = 100;

function buildItemsQuery(scope: Scope, recipientId: string, statuses: ItemStatus[], ...constraints: QueryConstraint[]) {
  return buildQuery(
    scope,
    'items',
    where('recipientId', '==', recipientId),
    where('status', 'in', statuses),
    orderBy('receivedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...constraints,
  );
}

export function watchOpenRecipientItems(scope: Scope, recipientId: string) {
  return watchDocuments(
    buildItemsQuery(scope, recipientId, [...OPEN_STATUSES], limit(MAX_OPEN_ITEM_COUNT)),
    itemSchema,
  );
}

/** Fetches one page of the recipient's closed items, newest first, starting behind `previous`. */
export function fetchClosedRecipientItems(scope: Scope, recipientId: string, previous: Item | null) {
  const statuses = CLOSED_STATUSES.filter(status => status !== 'voided');
  const cursor = previous ? [startAfter(previous.receivedAt, previous.id)] : [];
  return fetchPage(buildItemsQuery(scope, recipientId, statuses, ...cursor), itemSchema, CLOSED_ITEM_PAGE_SIZE);
}
