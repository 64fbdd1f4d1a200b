import {groupByRecipient} from '@postnook/domain/items/groupByRecipient';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {isItemWaiting} from '@postnook/domain/items/itemOutcome';
import {emptyResponseSchema} from '@postnook/domain/shared/callable';
import {AppError} from '@postnook/domain/shared/errors';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {transferItemsCallable} from '@postnook/domain/transfers/callables';
import {getTransferChange, hasItemArrived} from '@postnook/domain/transfers/transferChange';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {runChangeOnce} from '../itemActions/appliedChanges';
import {enqueueOutcomeEmails} from '../itemActions/outcomeEmails';
import {readItem, readItems, writeItemChanges} from '../items/itemWriter';
import {readOrganisation} from '../mailrooms/mailroomWriter';
import {enqueueArrivalEmail} from '../notifications/arrivalEmail';
import {enqueueEmail} from '../outbox/enqueueEmail';
import {hasCodeIssuedSince} from '../pickups/pickupCodes';
import type {StaffCaller} from '../shared/caller';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {transferArrivedEmail} from './transferArrivedEmail';

/** A move that is undone within this time counts as a mistake that the recipient's page had no time to show. */
const SILENT_UNDO_MS = 5 * MINUTE_MS;

/** Whether the recipient may have read that `item` is in transit, with the promise of an e-mail when that ends. */
async function mayRecipientKnowOfTransit(dependencies: Dependencies, item: Item): Promise<boolean> {
  const {orgId, recipientId, transfer} = item;
  if (!transfer || !recipientId || !isItemWaiting(item)) return false;
  if (dependencies.getTime() - transfer.sentAt > SILENT_UNDO_MS) return true;
  // Each e-mail that says where items wait also holds a new code.
  return hasCodeIssuedSince(dependencies, orgId, recipientId, transfer.sentAt);
}

/** Someone who has not heard of their item gets its arrival e-mail, and anyone else hears where it is now. */
function announceArrivals(
  dependencies: Dependencies,
  transaction: Transaction,
  caller: StaffCaller,
  arrivedItems: Item[],
): void {
  const newItems = arrivedItems.filter(
    item => item.status === 'awaiting_notification' && !item.pendingEmailId && !item.isInPerson,
  );
  for (const [recipientId, items] of groupByRecipient(newItems)) {
    enqueueArrivalEmail(dependencies, transaction, caller, {id: `arrival-${randomUUID()}`, recipientId, items});
  }
  for (const [recipientId, items] of groupByRecipient(arrivedItems.filter(isItemWaiting))) {
    const content = transferArrivedEmail.buildContent({recipientId, itemIds: items.map(item => item.id)});
    enqueueEmail(dependencies, transaction, {
      id: `transfer-${randomUUID()}`,
      orgId: caller.orgId,
      content,
      actor: caller,
    });
  }
}

function removeCopy(
  dependencies: Dependencies,
  transaction: Transaction,
  caller: StaffCaller,
  copy: Item,
  originals: Item[],
): void {
  if (
    originals.some(
      ({id, trackingNumber}) => id === copy.id || !trackingNumber || trackingNumber !== copy.trackingNumber,
    )
  ) {
    throw new AppError('status_conflict', `Item ${copy.id} is not a copy of the received items`);
  }
  if (copy.status === 'voided') return;
  const after = writeItemChanges(dependencies, transaction, copy, {kind: 'remove', actor: caller});
  enqueueOutcomeEmails(dependencies, transaction, [{before: copy, after}]);
}

export const transferItems = defineHandler(transferItemsCallable, (dependencies, caller, {changeId, itemIds, step}) => {
  const {database, getTime} = dependencies;
  const {orgId} = caller;

  return runChangeOnce(dependencies, {orgId, changeId}, emptyResponseSchema, async transaction => {
    const items = await readItems(dependencies, transaction, orgId, itemIds);
    const copyId = step.action === 'receive' && step.copyId;
    const copy = copyId ? await readItem(dependencies, transaction, orgId, copyId) : null;
    const context = {organisation: await readOrganisation(database, transaction, orgId), actor: caller, now: getTime()};

    const arrivedItems: Item[] = [];
    for (const item of items) {
      const change = getTransferChange(item, step, context);
      if (!change) continue;
      const isFound = item.isMissing && step.action === 'receive';
      const changes: ItemChange[] = isFound ? [change, {kind: 'found', actor: caller}] : [change];
      const movedItem = writeItemChanges(dependencies, transaction, item, ...changes);
      const {openRequestId, mailroomId} = movedItem;
      if (openRequestId) transaction.update(database.actionRequests.doc(openRequestId), {mailroomId});
      if (hasItemArrived(item, movedItem) || (await mayRecipientKnowOfTransit(dependencies, item))) {
        arrivedItems.push(movedItem);
      }
    }
    if (copy) removeCopy(dependencies, transaction, caller, copy, items);
    announceArrivals(dependencies, transaction, caller, arrivedItems);
    return {};
  });
});
