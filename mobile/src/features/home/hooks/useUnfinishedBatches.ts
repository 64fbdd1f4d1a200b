import type {Batch} from '@postnook/domain/intake/batch';
import {queryKeys} from '@app/hooks/queryKeys';
import {useCaptures} from '@app/hooks/useCaptureQueue';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {MAX_OPEN_BATCH_COUNT, watchBatchItems} from '@app/repositories/batches';

export interface UnfinishedBatch {
  id: string;
  /** The items on the server. */
  itemCount: number;
  /** `null` for a batch that has no item there yet. */
  staffName: string | null;
  createdAt: number;
}

/** The server's open batches, and those that exist only in this phone's queue, newest first. */
export function useUnfinishedBatches(serverBatches: Batch[]): UnfinishedBatch[] {
  const batchesById = new Map<string, UnfinishedBatch>(serverBatches.map(batch => [batch.id, batch]));
  const mailroomId = useMailroomFilter();
  const captures = useCaptures().filter(capture => !mailroomId || capture.mailroomId === mailroomId);
  for (const {batchId: id, takenAt} of captures) {
    if (id && !batchesById.has(id)) batchesById.set(id, {id, itemCount: 0, staffName: null, createdAt: takenAt});
  }
  return [...batchesById.values()].sort((left, right) => right.createdAt - left.createdAt);
}

export function isBatchListFull(batches: UnfinishedBatch[]): boolean {
  return batches.length >= MAX_OPEN_BATCH_COUNT;
}

/** Counts the batch's items and its queued captures. A capture whose item already exists counts once. */
export function usePackageCount({id, itemCount}: UnfinishedBatch): number {
  const captures = useCaptures().filter(capture => capture.batchId === id);
  const {data: items = []} = useLiveQuery(queryKeys.batches.items(id), scope => watchBatchItems(scope, id), {
    enabled: captures.length > 0,
  });
  return itemCount + captures.filter(capture => !items.some(item => item.id === capture.id)).length;
}
