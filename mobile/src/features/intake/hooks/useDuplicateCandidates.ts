import {getOpenTrackingNumbers} from '@postnook/domain/intake/duplicates';
import type {Item} from '@postnook/domain/items/item';
import {useState} from 'react';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchItemsByTrackingNumber} from '@app/repositories/duplicates';

const NO_ITEMS: Item[] = [];

/** Returns the open items that share a tracking number with one of `items`, for `findOriginalItem`. */
export function useDuplicateCandidates(items: Item[]): Item[] {
  const trackingNumbers = getOpenTrackingNumbers(items);
  const {data, isAwaitingServer} = useLiveQuery(
    queryKeys.items.byTrackingNumber(trackingNumbers),
    scope => watchItemsByTrackingNumber(scope, trackingNumbers),
    {enabled: trackingNumbers.length > 0, meta: {isPersisted: false}},
  );
  // A cached result could offer to remove the only record. The last live one stays while a new scan changes the key.
  const [candidates, setCandidates] = useState(NO_ITEMS);
  if (data && !isAwaitingServer && data !== candidates) setCandidates(data);
  return candidates;
}
