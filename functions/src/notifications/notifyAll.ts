import {MAX_NOTIFY_ITEM_COUNT, notifyAllCallable} from '@postnook/domain/notifications/callables';
import type {CallableRequest} from '@postnook/domain/shared/callable';
import {randomUUID} from 'node:crypto';
import {finishBatchReview} from '../intake/finishBatchReview';
import {readItems} from '../items/itemWriter';
import {deliverEmails} from '../mail/outbox';
import type {StaffCaller} from '../shared/caller';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {enqueueArrivalEmail} from './enqueueArrivalEmail';
import {groupByRecipient} from './groupByRecipient';

interface Selection {
  itemIds: string[];
  hasMore: boolean;
}

async function selectReadyItems({database}: Dependencies, orgId: string): Promise<Selection> {
  const {docs} = await database.items
    .where('orgId', '==', orgId)
    .where('status', '==', 'awaiting_notification')
    .where('inReview', '==', false)
    .orderBy('recipientId')
    .limit(MAX_NOTIFY_ITEM_COUNT + 1)
    .get();
  const items = docs.slice(0, MAX_NOTIFY_ITEM_COUNT).map(snapshot => snapshot.data());
  const nextItem = docs[MAX_NOTIFY_ITEM_COUNT]?.data();

  // The recipient whose items the limit cuts through waits for the next call, and so still gets one e-mail.
  const uncutItems = items.filter(item => item.recipientId !== nextItem?.recipientId);
  return {itemIds: (uncutItems.length > 0 ? uncutItems : items).map(item => item.id), hasMore: nextItem !== undefined};
}

async function selectItems(
  dependencies: Dependencies,
  orgId: string,
  request: CallableRequest<typeof notifyAllCallable>,
): Promise<Selection> {
  switch (request.scope) {
    case 'batch':
      return {itemIds: await finishBatchReview(dependencies, orgId, request.batchId), hasMore: false};
    case 'ready':
      return selectReadyItems(dependencies, orgId);
    case 'items':
      return {itemIds: request.itemIds, hasMore: false};
  }
}

/** Returns the ids of the e-mails that announce the items: new ones, and those that an earlier call enqueued. */
function enqueueEmails(dependencies: Dependencies, caller: StaffCaller, itemIds: string[]): Promise<string[]> {
  return dependencies.database.firestore.runTransaction(async transaction => {
    const items = await readItems(dependencies, transaction, caller.orgId, itemIds);
    const awaitingItems = items.filter(item => item.status === 'awaiting_notification');
    const newEmailIds = [...groupByRecipient(awaitingItems.filter(item => !item.pendingEmailId))].map(
      ([recipientId, recipientItemIds]) =>
        enqueueArrivalEmail(dependencies, transaction, caller, {
          id: `arrival-${randomUUID()}`,
          recipientId,
          itemIds: recipientItemIds,
        }),
    );
    return [...newEmailIds, ...awaitingItems.flatMap(item => item.pendingEmailId ?? [])];
  });
}

export const notifyAll = defineHandler(notifyAllCallable, async (dependencies, caller, request) => {
  const {itemIds, hasMore} = await selectItems(dependencies, caller.orgId, request);
  const emailIds = itemIds.length > 0 ? await enqueueEmails(dependencies, caller, itemIds) : [];
  return {...(await deliverEmails(dependencies, emailIds)), hasMore};
});
