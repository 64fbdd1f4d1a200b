import {getItemCriteria, matchesCriteria, type ItemFilter} from '@postnook/domain/items/itemFilter';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {useRef} from 'react';
import {useMembership} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {useNow} from '@app/hooks/useNow';
import {watchItemList} from '@app/repositories/itemLists';
import {useCachedItems} from './useCachedItems';

/** The live list for `filter`. When that cannot be loaded, the saved items that match the filter stand in. */
export function useItemListQuery(filter: ItemFilter) {
  const {staleDays, timeZone} = useMembership().organisation;
  const now = useNow();
  const criteria = getItemCriteria(filter, {now, staleDays, timeZone, mailroomId: useMailroomFilter()});
  const loadMoreRef = useRef(() => {});

  // The cut-off of an age filter moves with the clock. Following it by the hour avoids a new query every minute.
  const cutOffHour = criteria.receivedBefore && Math.floor(criteria.receivedBefore / HOUR_MS);
  const listQuery = useLiveQuery(queryKeys.items.list({...criteria, receivedBefore: cutOffHour}), scope => {
    const {source, loadMore} = watchItemList(scope, criteria);
    loadMoreRef.current = loadMore;
    return source;
  });

  const cachedItems = useCachedItems(listQuery.error !== null).filter(item => matchesCriteria(item, criteria));
  const savedList = cachedItems.length > 0 ? {items: cachedItems, hasMore: true} : undefined;
  return {...listQuery, criteria, data: listQuery.data ?? savedList, loadMore: () => loadMoreRef.current()};
}
