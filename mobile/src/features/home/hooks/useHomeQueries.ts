import {getCalendarDate} from '@postnook/domain/shared/time';
import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useMembership} from '@app/hooks/contexts';
import {useCaptures} from '@app/hooks/useCaptureQueue';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {useNow} from '@app/hooks/useNow';
import {useServerQuery} from '@app/hooks/useServerQuery';
import {watchOpenBatches} from '@app/repositories/batches';
import {fetchHomeCounts, fetchReceivedTrend} from '@app/repositories/homeCounts';
import {watchNewestEvent} from '@app/repositories/item';

export interface UnfinishedBatch {
  id: string;
  itemCount: number;
  /** `null` for a batch that has not left this phone. */
  staffName: string | null;
  createdAt: number;
}

/** The server's open batches, and those that exist only in this phone's queue, newest first. */
function useUnfinishedBatches(): UnfinishedBatch[] {
  const serverBatches = useLiveQuery(['openBatches'], watchOpenBatches).data ?? [];
  const batchesById = new Map<string, UnfinishedBatch>(serverBatches.map(batch => [batch.id, batch]));
  for (const {batchId: id, takenAt, hasStarted} of useCaptures()) {
    if (!id) continue;
    const batch = batchesById.get(id) ?? {id, itemCount: 0, staffName: null, createdAt: takenAt};
    const mayBeCountedByServer = hasStarted && batch.staffName !== null;
    batchesById.set(id, {...batch, itemCount: batch.itemCount + (mayBeCountedByServer ? 0 : 1)});
  }
  return [...batchesById.values()].sort((left, right) => right.createdAt - left.createdAt);
}

/** Home's data. The counts are fetched again when an item or a batch changes, but only while Home is in view. */
export function useHomeQueries() {
  const {staleDays, timeZone} = useMembership().organisation;
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const today = getCalendarDate(useNow(), timeZone);
  const newestEvents = useLiveQuery(['newestEvent'], watchNewestEvent).data;
  const batches = useUnfinishedBatches();

  const countsQuery = useServerQuery(
    ['homeCounts'],
    scope => fetchHomeCounts(scope, {now: Date.now(), staleDays, timeZone}),
    {
      enabled: isFocused,
      meta: {isEssential: true},
    },
  );
  const trendQuery = useServerQuery(
    ['homeTrend', today, timeZone],
    scope => fetchReceivedTrend(scope, today, timeZone),
    {
      staleTime: Infinity,
    },
  );

  const version = [newestEvents?.[0]?.id, batches.length, today, staleDays].join();
  useEffect(() => void queryClient.invalidateQueries({queryKey: ['homeCounts']}), [queryClient, version]);

  return {countsQuery, trend: trendQuery.data, batches, hasNoHistory: newestEvents?.length === 0};
}
