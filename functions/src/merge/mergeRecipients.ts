import {mergeRecipientsCallable} from '@postnook/domain/merge/callables';
import {assertNamesWithinLimits, combineRecipients, markMerged} from '@postnook/domain/merge/combineRecipients';
import {assertOnRoster, getAwayUntil} from '@postnook/domain/recipients/recipientStatus';
import type {Transaction} from 'firebase-admin/firestore';
import {rematchItems} from '../matching/rematchItems';
import {deleteExpectedPickup} from '../pickups/expectedPickups';
import {readRecipient, readRecipientsByField, writeRecipient} from '../recipients/recipientWriter';
import type {StaffCaller} from '../shared/caller';
import {getOrganisation} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {moveHistory} from './moveHistory';
import {moveOpenItems, readOpenItems} from './openItems';

/** Makes every change but that of the closed items, whose number grows with history. */
async function startMerge(
  dependencies: Dependencies,
  transaction: Transaction,
  caller: StaffCaller,
  {keptId, mergedId}: {keptId: string; mergedId: string},
): Promise<void> {
  const {orgId} = caller;
  const storedKept = await readRecipient(dependencies, transaction, orgId, keptId);
  const merged = await readRecipient(dependencies, transaction, orgId, mergedId);
  if (merged.mergedIntoId === keptId) return;
  [storedKept, merged].forEach(assertOnRoster);
  const kept = combineRecipients(storedKept, merged);
  assertNamesWithinLimits(kept);

  const [{timeZone}, designators, predecessors, keptItems, mergedItems] = await Promise.all([
    getOrganisation(dependencies.database, orgId),
    readRecipientsByField(dependencies, transaction, orgId, 'designatedPickupId', mergedId),
    readRecipientsByField(dependencies, transaction, orgId, 'mergedIntoId', mergedId),
    readOpenItems(dependencies, transaction, kept),
    readOpenItems(dependencies, transaction, merged),
  ]);

  const updatedRecipients = [
    kept,
    markMerged(merged, keptId),
    ...designators.filter(({id}) => id !== keptId).map(designator => ({...designator, designatedPickupId: keptId})),
    ...predecessors.map(predecessor => ({...predecessor, mergedIntoId: keptId})),
  ];
  for (const recipient of updatedRecipients) writeRecipient(dependencies, transaction, recipient);
  deleteExpectedPickup(dependencies, transaction, mergedId);

  const awayUntil = getAwayUntil(kept, dependencies.getTime());
  const awayUpdate = {awayUntil, previousAwayUntil: null, timeZone, actor: caller};
  moveOpenItems(dependencies, transaction, [...keptItems, ...mergedItems], {kept, merged, awayUpdate});
}

export const mergeRecipients = defineHandler(mergeRecipientsCallable, async (dependencies, caller, request) => {
  await runExclusiveTransaction(dependencies.database, caller.orgId, 'recipientEmails', transaction =>
    startMerge(dependencies, transaction, caller, request),
  );
  // A label that the two records shared as namesakes now has one match.
  await rematchItems(dependencies, caller.orgId);
  return {isComplete: await moveHistory(dependencies, caller.orgId, request.mergedId)};
});
