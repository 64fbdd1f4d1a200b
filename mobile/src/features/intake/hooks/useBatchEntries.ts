import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useIsOnline} from '@app/hooks/useConnection';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {useRoster} from '@app/hooks/useRoster';
import {watchBatchItems} from '@app/repositories/batches';
import {flagArchivedRecipient, getBatchEntries} from '../batchEntries';
import {useDuplicateCandidates} from './useDuplicateCandidates';

export function useBatchEntries(batchId: string) {
  const isOnline = useIsOnline();
  const itemsQuery = useLiveQuery(queryKeys.batches.items(batchId), scope => watchBatchItems(scope, batchId));
  const captures = useStore(useRuntime().captureQueue.store, state => state.captures);
  const {recipientsById} = useRoster();
  const duplicateCandidates = useDuplicateCandidates(itemsQuery.data ?? []);
  const entries = useMemo(
    () =>
      getBatchEntries(
        itemsQuery.data ?? [],
        duplicateCandidates,
        captures.filter(capture => capture.batchId === batchId),
        isOnline,
      ).map(entry => flagArchivedRecipient(entry, recipientsById)),
    [itemsQuery.data, duplicateCandidates, captures, batchId, isOnline, recipientsById],
  );
  return {entries, itemsQuery};
}
