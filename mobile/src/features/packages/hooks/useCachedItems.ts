import type {Item} from '@postnook/domain/items/item';
import {mergeItems} from '@postnook/domain/items/itemOrder';
import type {ItemList} from '@postnook/domain/items/itemPager';
import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {queryKeys} from '@app/hooks/queryKeys';

function getCachedItems(queryClient: QueryClient): Item[] {
  const lists = queryClient.getQueriesData<ItemList>({queryKey: queryKeys.items.lists});
  const details = queryClient.getQueriesData<Item | null>({queryKey: queryKeys.items.details});
  const entries = [
    ...lists.map(([queryKey, list]) => ({queryKey, items: list?.items ?? []})),
    ...details.map(([queryKey, item]) => ({queryKey, items: item ? [item] : []})),
  ];
  const oldestFirst = entries
    .map(({queryKey, items}) => ({items, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0}))
    .sort((first, second) => first.updatedAt - second.updatedAt);
  return mergeItems(oldestFirst.flatMap(({items}) => items));
}

/** Every item in the lists and details that this phone has shown, newest first. It is empty unless `isNeeded`. */
export function useCachedItems(isNeeded: boolean): Item[] {
  const queryClient = useQueryClient();
  return useMemo(() => (isNeeded ? getCachedItems(queryClient) : []), [isNeeded, queryClient]);
}
