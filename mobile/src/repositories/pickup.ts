import {itemSchema, type Item} from '@postnook/domain/items/item';
import {COLLECTABLE_STATUSES} from '@postnook/domain/pickups/eligibility';
import {chunk} from 'es-toolkit/array';
import {where} from 'firebase/firestore';
import {buildQuery, fetchDocuments, watchDocuments, type Scope} from '@app/firebase/documents';

/** Firestore allows 30 disjunctions in a query, and each recipient takes one per status. */
const RECIPIENTS_PER_QUERY = Math.floor(30 / COLLECTABLE_STATUSES.length);

function buildCollectableQuery(scope: Scope, recipientIds: string[]) {
  return buildQuery(
    scope,
    'items',
    where('recipientId', 'in', recipientIds),
    where('status', 'in', COLLECTABLE_STATUSES),
  );
}

export function watchCollectableItems(scope: Scope, recipientId: string) {
  return watchDocuments(buildCollectableQuery(scope, [recipientId]), itemSchema);
}

export async function fetchCollectableItems(scope: Scope, recipientIds: string[]): Promise<Item[]> {
  const requests = chunk(recipientIds, RECIPIENTS_PER_QUERY).map(ids =>
    fetchDocuments(buildCollectableQuery(scope, ids), itemSchema),
  );
  return (await Promise.all(requests)).flat();
}
