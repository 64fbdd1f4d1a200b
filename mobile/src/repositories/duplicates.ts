import {TRACKING_NUMBERS_PER_QUERY} from '@postnook/domain/intake/duplicates';
import {itemSchema, type Item} from '@postnook/domain/items/item';
import {chunk} from 'es-toolkit/array';
import {where} from 'firebase/firestore';
import {buildQuery, combineSources, watchDocuments, type LiveSource, type Scope} from '@app/firebase/documents';

/** Watches the open items that have one of `trackingNumbers`, with a listener for each chunk of them. */
export function watchItemsByTrackingNumber(scope: Scope, trackingNumbers: string[]): LiveSource<Item[]> {
  const sources = chunk(trackingNumbers, TRACKING_NUMBERS_PER_QUERY).map(numbers =>
    watchDocuments(
      buildQuery(scope, 'items', where('closedAt', '==', null), where('trackingNumber', 'in', numbers)),
      itemSchema,
    ),
  );
  return combineSources(sources);
}
