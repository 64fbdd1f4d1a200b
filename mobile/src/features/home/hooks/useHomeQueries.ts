import {getHomeCountsCallable} from '@postnook/domain/home/callables';
import {getCalendarDate} from '@postnook/domain/shared/time';
import {useIsFocused} from '@react-navigation/native';
import {useIsFetching, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useMembership} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useIsOnline, useIsServerResponding} from '@app/hooks/useConnection';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {getMailroomQueryKey, useLiveMailroomQuery} from '@app/hooks/useMailroomQuery';
import {useNow} from '@app/hooks/useNow';
import {useCallableQuery} from '@app/hooks/useServerQuery';
import {watchOpenBatches} from '@app/repositories/batches';
import {watchNewestEvent} from '@app/repositories/item';
import {useUnfinishedBatches} from './useUnfinishedBatches';

/** Home's data. The counts are fetched again when an item or a batch changes, but only while Home is in view. */
export function useHomeQueries() {
  const {staleDays, timeZone} = useMembership().organisation;
  const mailroomId = useMailroomFilter();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isServerResponding = useIsServerResponding();
  const [mountedAt] = useState(Date.now);
  const today = getCalendarDate(useNow(), timeZone);
  const eventsQuery = useLiveQuery(queryKeys.events.newest, watchNewestEvent);
  const batchesQuery = useLiveMailroomQuery(queryKeys.batches.open, watchOpenBatches);

  const version = [eventsQuery.data?.[0]?.id, batchesQuery.data?.length, today, staleDays, mailroomId].join();
  const invalidatedVersionRef = useRef<string>(null);
  const isFetching = useIsFetching({queryKey: queryKeys.analytics.homeCounts}) > 0;
  // A running fetch finishes first. Restarting it at each change would show no counts while staff keep scanning.
  useEffect(() => {
    if (isFetching || invalidatedVersionRef.current === version) return;
    invalidatedVersionRef.current = version;
    void queryClient.invalidateQueries({queryKey: queryKeys.analytics.homeCounts});
  }, [queryClient, version, isFetching]);

  // Waiting for both listeners makes a launch fetch the counts once, and not again for each of their first values.
  const isVersionCurrent = Math.min(eventsQuery.updatedAt, batchesQuery.updatedAt) >= mountedAt;
  const enabled = isFocused && (isVersionCurrent || !isOnline || !isServerResponding);
  const countsQuery = useCallableQuery(
    getMailroomQueryKey(queryKeys.analytics.homeCounts, mailroomId),
    getHomeCountsCallable,
    {mailroomId},
    {enabled, meta: {isEssential: true}},
  );

  return {
    countsQuery,
    refresh: () => Promise.all([countsQuery.refresh(), batchesQuery.refresh()]),
    batches: useUnfinishedBatches(batchesQuery.data ?? []),
    hasHistory: eventsQuery.data && eventsQuery.data.length > 0,
  };
}
