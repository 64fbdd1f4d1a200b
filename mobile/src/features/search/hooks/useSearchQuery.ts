import {useFocusEffect} from '@react-navigation/native';
import type {Item} from '@postnook/domain/items/item';
import {mergeItems} from '@postnook/domain/items/itemOrder';
import {
  filterSearchResults,
  getSearchedBackTo,
  searchItems,
  type SearchProgress,
} from '@postnook/domain/search/searchItems';
import type {SearchQuery} from '@postnook/domain/search/searchQuery';
import {useInfiniteQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {useCachedItems} from '@app/features/packages/hooks/useCachedItems';
import {useRuntime, useScope} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useIsOnline} from '@app/hooks/useConnection';
import {useRoster} from '@app/hooks/useRoster';
import {createSearchIndex} from '@app/repositories/itemLists';
import {showErrorToast} from '@app/utils/toast';

/** The results of `query`. Offline, or when the server fails, they come from the lists saved on the phone. */
export function useSearchQuery(query: SearchQuery) {
  const {backend} = useRuntime();
  const scope = useScope();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const {recipientsById, isLoaded: isRosterLoaded} = useRoster();

  const {data, error, isFetching, isFetchingNextPage, fetchNextPage, refetch} = useInfiniteQuery({
    queryKey: queryKeys.search.result(query, isRosterLoaded),
    queryFn: ({pageParam}: {pageParam: SearchProgress | null}) =>
      backend.runWithTimeout(() => searchItems(createSearchIndex(scope), recipientsById, query, pageParam)),
    initialPageParam: null,
    getNextPageParam: ({scans, isRosterSkipped}) => (scans.length > 0 ? {scans, isRosterSkipped} : null),
    gcTime: 0,
    meta: {isPersisted: false},
  });

  // Results are not live, so they are read again after staff come back from changing a package.
  useFocusEffect(
    useCallback(
      () => void queryClient.refetchQueries({queryKey: queryKeys.search.results}, {cancelRefetch: false}),
      [queryClient],
    ),
  );

  const failure = !data && !isFetching ? error : null;
  const isSavedOnly = !data && (!isOnline || failure !== null);
  const cachedItems = useCachedItems(isSavedOnly);
  const items: Item[] | undefined = useMemo(() => {
    if (isSavedOnly) return filterSearchResults(cachedItems, recipientsById, query);
    return data && mergeItems(data.pages.flatMap(page => page.items));
  }, [data, isSavedOnly, cachedItems, recipientsById, query]);
  const lastPage = data?.pages.at(-1);

  return {
    /** `undefined` while the first page loads. */
    items,
    isSavedOnly,
    error: isOnline ? failure : null,
    retry: () => void refetch(),
    refresh: () => refetch({throwOnError: true}),
    isRosterSkipped: lastPage?.isRosterSkipped ?? false,
    searchedBackTo: lastPage ? getSearchedBackTo(lastPage) : null,
    isSearchingOlder: isFetchingNextPage,
    searchOlder: () => void fetchNextPage({throwOnError: true}).catch(showErrorToast),
  };
}

export type SearchResult = ReturnType<typeof useSearchQuery>;
