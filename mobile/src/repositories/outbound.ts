import {itemSchema} from '@postnook/domain/items/item';
import {limit, orderBy, where} from 'firebase/firestore';
import {buildQuery, watchDocuments, type Scope} from '@app/firebase/documents';

export function watchNewestDrafts(scope: Scope, maxCount: number) {
  const query = buildQuery(
    scope,
    'items',
    where('status', '==', 'draft'),
    orderBy('receivedAt', 'desc'),
    limit(maxCount),
  );
  return watchDocuments(query, itemSchema);
}
