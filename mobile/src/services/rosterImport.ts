import {MAX_RECIPIENT_BATCH_SIZE, archiveRecipientsCallable} from '@postnook/domain/recipients/callables';
import {finishImportCallable, importRecipientsCallable} from '@postnook/domain/rosterImport/callables';
import {listImportedRows, type ImportedRow} from '@postnook/domain/rosterImport/importedRows';
import type {ImportPlan} from '@postnook/domain/rosterImport/importPlan';
import {chunk} from 'es-toolkit/array';
import type {Backend} from './backend';

export interface ImportRequest {
  /** New recipients take their ids from it, so that a batch that is sent twice adds nobody twice. */
  importId: string;
  plan: ImportPlan;
  archivedIds: string[];
}

export interface ImportResult {
  addedCount: number;
  updatedCount: number;
  skippedCount: number;
  archivedCount: number;
  matchedCount: number;
  /** Those whom the server did not save, because the roster changed after the preview. */
  rejectedNames: string[];
}

/** Saves a confirmed plan a batch at a time. After a failure, `run` continues with the batch that failed. */
export function createImportJob(backend: Pick<Backend, 'call'>, {importId, plan, archivedIds}: ImportRequest) {
  const rows = listImportedRows(plan, importId);
  const pendingRowBatches = chunk(rows, MAX_RECIPIENT_BATCH_SIZE);
  const pendingIdBatches = chunk(archivedIds, MAX_RECIPIENT_BATCH_SIZE);
  const rejectedNamesById = new Map<ImportedRow['recipientId'], string>();
  const totalCount = plan.additions.length + plan.updates.length + archivedIds.length;
  let sentCount = 0;

  /** Counts people, although a large import sends each in two rows. */
  function getSavedCount(): number {
    return Math.floor((sentCount * totalCount) / (rows.length + archivedIds.length));
  }

  /** Counts from the plan: a batch whose response was lost writes nothing when it is sent again. */
  function buildResult(matchedCount: number): ImportResult {
    const updatedCount = plan.updates.filter(({stored}) => !rejectedNamesById.has(stored.id)).length;
    return {
      addedCount: plan.additions.length + plan.updates.length - rejectedNamesById.size - updatedCount,
      updatedCount,
      skippedCount: plan.skippedRows.length + rejectedNamesById.size,
      archivedCount: archivedIds.length,
      matchedCount,
      rejectedNames: [...rejectedNamesById.values()],
    };
  }

  async function run(onProgress: (savedCount: number) => void): Promise<ImportResult> {
    for (const batch of [...pendingRowBatches]) {
      const {rejectedIndexes} = await backend.call(importRecipientsCallable, {rows: batch});
      for (const row of rejectedIndexes.flatMap(index => batch[index] ?? [])) {
        rejectedNamesById.set(row.recipientId, row.name);
      }
      pendingRowBatches.shift();
      sentCount += batch.length;
      onProgress(getSavedCount());
    }
    for (const recipientIds of [...pendingIdBatches]) {
      await backend.call(archiveRecipientsCallable, {recipientIds});
      pendingIdBatches.shift();
      sentCount += recipientIds.length;
      onProgress(getSavedCount());
    }
    return buildResult((await backend.call(finishImportCallable, {})).matchedCount);
  }

  return {totalCount, run};
}

export type ImportJob = ReturnType<typeof createImportJob>;
