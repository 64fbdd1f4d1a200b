import type {Item} from '@postnook/domain/items/item';
import {MAX_NOTIFY_ITEM_COUNT, notifyAllCallable} from '@postnook/domain/notifications/callables';
import type {CallableRequest} from '@postnook/domain/shared/callable';
import {randomUUID} from 'node:crypto';
import {finishBatchReview} from '../intake/finishBatchReview';
import {readItems} from '../items/itemWriter';
import {buildReadyItemsQuery} from '../items/readyItems';
import {deliverEmails} from '../mail/outbox';
import type {StaffCaller} from '../shared/caller';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {readPages} from '../shared/paging';
import {enqueueArrivalEmail} from './enqueueArrivalEmail';
import {chunkByRecipient, groupByRecipient} from './groupByRecipient';

/** Reads every ready item, since those whose e-mails keep failing stay ready and would fill any limited selection. */
async function findReadyItems({database}: Dependencies, orgId: string) {
  const items: Pick<Item, 'id' | 'recipientId'>[] = [];
  for await (const page of readPages(buildReadyItemsQuery(database, orgId), MAX_NOTIFY_ITEM_COUNT)) {
    items.push(...page.map(({id, recipientId}) => ({id, recipientId})));
  }
  return items;
}

/** Returns the ids of the items to announce, as one list for each transaction. */
async function selectItemIdChunks(
  dependencies: Dependencies,
  orgId: string,
  request: CallableRequest<typeof notifyAllCallable>,
): Promise<string[][]> {
  switch (request.scope) {
    case 'batch':
      return [await finishBatchReview(dependencies, orgId, request.batchId)];
    case 'ready':
      return chunkByRecipient(await findReadyItems(dependencies, orgId), MAX_NOTIFY_ITEM_COUNT);
    case 'items':
      return [request.itemIds];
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
  const emailIds: string[] = [];
  for (const itemIds of await selectItemIdChunks(dependencies, caller.orgId, request)) {
    if (itemIds.length > 0) emailIds.push(...(await enqueueEmails(dependencies, caller, itemIds)));
  }
  return deliverEmails(dependencies, emailIds);
});
