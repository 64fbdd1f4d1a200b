import {moveToRecipient} from '@postnook/domain/items/itemTransitions';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {writeItemChanges} from '../items/itemWriter';
import {readRecipient, writeRecipient} from '../recipients/recipientWriter';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';

export const HISTORY_PAGE_SIZE = 100;
/** Bounds one call or one run of the job, which the next run continues. */
export const MAX_HISTORY_PAGE_COUNT = 5;

/** Returns whether the merge is complete. A moved item leaves the query, so no cursor is stored. */
function moveHistoryPage(dependencies: Dependencies, orgId: string, mergedId: string): Promise<boolean> {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const merged = await readRecipient(dependencies, transaction, orgId, mergedId);
    const {mergedIntoId, isMergePending} = merged;
    if (!mergedIntoId || !isMergePending) return true;

    const query = buildQuery(database.items, orgId).where('recipientId', '==', mergedId);
    const {docs} = await transaction.get(query.limit(HISTORY_PAGE_SIZE));
    for (const item of getReadableDocuments(docs)) {
      writeItemChanges(dependencies, transaction, moveToRecipient(item, mergedIntoId));
    }
    const isComplete = docs.length < HISTORY_PAGE_SIZE;
    if (isComplete) writeRecipient(dependencies, transaction, {...merged, isMergePending: false});
    return isComplete;
  });
}

/** Moves the closed items of a merged record to its successor, and returns whether none remains. */
export async function moveHistory(dependencies: Dependencies, orgId: string, mergedId: string): Promise<boolean> {
  for (let pageCount = 0; pageCount < MAX_HISTORY_PAGE_COUNT; pageCount++) {
    if (await moveHistoryPage(dependencies, orgId, mergedId)) return true;
  }
  return false;
}

/** Continues the merges that a long history or a failure left unfinished. */
export async function resumeMerges(dependencies: Dependencies, {id: orgId}: Organisation): Promise<void> {
  const query = buildQuery(dependencies.database.recipients, orgId).where('isMergePending', '==', true);
  for (const {id} of (await query.get()).docs) await moveHistory(dependencies, orgId, id);
}
