import type {Item} from '@postnook/domain/items/item';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useRuntime, useScope} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {
  CLOSED_ITEM_PAGE_SIZE,
  fetchClosedRecipientItems,
  watchOpenRecipientItems,
} from '@app/repositories/recipientItems';

export function useOpenItemsQuery(recipientId: string) {
  return useLiveQuery(queryKeys.items.openByRecipient(recipientId), scope =>
    watchOpenRecipientItems(scope, recipientId),
  );
}

/** An item that closes leaves `openItems`, so their ids in the key keep this list current without a listener. */
export function useClosedItemsQuery(recipientId: string, openItems: Item[]) {
  const {backend} = useRuntime();
  const scope = useScope();
  return useInfiniteQuery({
    queryKey: queryKeys.items.closedByRecipient(
      recipientId,
      openItems.map(item => item.id),
    ),
    queryFn: ({pageParam}: {pageParam: Item | null}) =>
      backend.runWithTimeout(() => fetchClosedRecipientItems(scope, recipientId, pageParam)),
    initialPageParam: null,
    getNextPageParam: page => (page.length === CLOSED_ITEM_PAGE_SIZE ? page.at(-1) : undefined),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
