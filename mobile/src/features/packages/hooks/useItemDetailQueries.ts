import type {Item} from '@postnook/domain/items/item';
import {mergeItems} from '@postnook/domain/items/itemOrder';
import {isClosedStatus} from '@postnook/domain/items/status';
import {queryKeys} from '@app/hooks/queryKeys';
import {useItemQuery} from '@app/hooks/useItemQuery';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchItemCopies} from '@app/repositories/item';
import {MAX_EVENT_COUNT, watchActionRequest, watchItemEvents, watchPickupProof} from '@app/repositories/itemHistory';
import {useCachedItems} from './useCachedItems';

/** The item, live. Until the server answers, and offline, it is the copy in a saved list. */
export function useItemDetailQuery(itemId: string) {
  const itemQuery = useItemQuery(itemId);
  const isMissing = itemQuery.data === undefined;
  const cachedItem = useCachedItems(isMissing).find(item => item.id === itemId);
  return {...itemQuery, data: isMissing ? cachedItem : itemQuery.data};
}

/** The item's events, oldest first. */
export function useItemEventsQuery(itemId: string) {
  const {data, ...result} = useLiveQuery(queryKeys.events.byItem(itemId), scope => watchItemEvents(scope, itemId));
  return {
    ...result,
    data: data && [...data].sort((first, second) => first.at - second.at || first.sequence - second.sequence),
    isTruncated: data?.length === MAX_EVENT_COUNT,
  };
}

/** The newest item that "Log again" has created from `item`. */
export function useNewestCopy({id, status}: Item): Item | undefined {
  const {data: copies = []} = useLiveQuery(queryKeys.items.copies(id), scope => watchItemCopies(scope, id), {
    enabled: isClosedStatus(status),
  });
  return mergeItems(copies)[0];
}

export function usePickupProofQuery(proofId: string) {
  return useLiveQuery(queryKeys.pickups.proof(proofId), scope => watchPickupProof(scope, proofId));
}

export function useActionRequestQuery(requestId: string) {
  return useLiveQuery(queryKeys.requests.detail(requestId), scope => watchActionRequest(scope, requestId));
}
