import {
  MAX_RECIPIENT_BATCH_SIZE,
  archiveRecipientsCallable,
  finishImportCallable,
  importRecipientsCallable,
} from '@postnook/domain/recipients/callables';
import type {RecipientDetails} from '@postnook/domain/recipients/recipientFields';
import {chunk} from 'es-toolkit/array';
import type {Backend} from './backend';

export interface RosterChanges {
  rows: RecipientDetails[];
  archivedIds: string[];
}

export interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  archivedCount: number;
  matchedCount: number;
}

/**
 * Saves `changes` a batch at a time, and reports each batch's size and outcome to `onBatchSaved`. After a failure it
 * is safe to run again with the same changes.
 */
export async function saveRosterChanges(
  backend: Pick<Backend, 'call'>,
  {rows, archivedIds}: RosterChanges,
  onBatchSaved: (batchSize: number, counts: Partial<ImportCounts>) => void,
): Promise<void> {
  const sortedRows = [...rows].sort((left, right) => (left.email < right.email ? -1 : 1));
  for (const batch of chunk(sortedRows, MAX_RECIPIENT_BATCH_SIZE)) {
    onBatchSaved(batch.length, await backend.call(importRecipientsCallable, {rows: batch}));
  }
  for (const recipientIds of chunk(archivedIds, MAX_RECIPIENT_BATCH_SIZE)) {
    onBatchSaved(recipientIds.length, await backend.call(archiveRecipientsCallable, {recipientIds}));
  }
  onBatchSaved(0, await backend.call(finishImportCallable, {}));
}
