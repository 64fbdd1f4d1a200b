import {chunkByRecipient, groupByRecipient} from '@postnook/domain/items/groupByRecipient';
import type {Item} from '@postnook/domain/items/item';
import {MAX_NOTIFY_ITEM_COUNT, notifyAllCallable} from '@postnook/domain/notifications/callables';
import type {CallableRequest} from '@postnook/domain/shared/callable';
import {FieldValue} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import pMap from 'p-map';
import {findDuplicateIds} from '../items/duplicateItems';
import {finishBatchReview} from '../intake/finishBatchReview';
import {readItems} from '../items/itemWriter';
import {buildReadyItemsQuery, writeInPersonChanges} from '../items/readyItems';
import {getOutbox} from '../outbox/outboxEntry';
import {requeueEmail} from '../outbox/undeliveredEmails';
import {readRecipients} from '../recipients/recipientWriter';
import type {StaffCaller} from '../shared/caller';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {readPages} from '../shared/paging';
import {enqueueArrivalEmail} from './arrivalEmail';

const REQUEUE_CONCURRENCY = 10;

/** Reads every ready item, since those whose e-mails keep failing stay ready and would fill any limited selection. */
async function findReadyItems({database}: Dependencies, orgId: string, mailroomId?: string | null) {
  const items: Pick<Item, 'id' | 'recipientId'>[] = [];
  for await (const page of readPages(buildReadyItemsQuery(database, orgId, mailroomId), MAX_NOTIFY_ITEM_COUNT)) {
    items.push(...page.map(({id, recipientId}) => ({id, recipientId})));
  }
  return items;
}

/** Reads the items only when they need several transactions, which must keep each recipient's items together. */
async function chunkSelectedItems(dependencies: Dependencies, orgId: string, itemIds: string[]): Promise<string[][]> {
  if (itemIds.length <= MAX_NOTIFY_ITEM_COUNT) return [itemIds];
  const items = await dependencies.database.firestore.runTransaction(
    transaction => readItems(dependencies, transaction, orgId, itemIds),
    {readOnly: true},
  );
  return chunkByRecipient(items, MAX_NOTIFY_ITEM_COUNT);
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
      return chunkByRecipient(await findReadyItems(dependencies, orgId, request.mailroomId), MAX_NOTIFY_ITEM_COUNT);
    case 'items':
      return chunkSelectedItems(dependencies, orgId, request.itemIds);
  }
}

/** Returns the counts of new e-mails and of what was skipped, and the items that an earlier call's e-mail is still announcing. */
function enqueueEmails(
  dependencies: Dependencies,
  caller: StaffCaller,
  {groupId, skipsDuplicates}: {groupId: string; skipsDuplicates: boolean},
  itemIds: string[],
) {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const items = await readItems(dependencies, transaction, caller.orgId, itemIds);
    const awaitingItems = items.filter(item => item.status === 'awaiting_notification' && !item.isMissing);
    const newItems = awaitingItems.filter(item => !item.pendingEmailId && !item.transfer);
    const duplicateIds = await findDuplicateIds(database, caller.orgId, skipsDuplicates ? newItems : []);
    const itemsByRecipientId = groupByRecipient(newItems.filter(item => !duplicateIds.has(item.id)));
    const recipients = await readRecipients(dependencies, transaction, caller.orgId, [...itemsByRecipientId.keys()]);
    const inPersonRecipients = recipients.filter(recipient => recipient.email === null);
    for (const recipient of inPersonRecipients) {
      // The migration of an older item cannot read its recipient.
      writeInPersonChanges(dependencies, transaction, itemsByRecipientId.get(recipient.id) ?? [], recipient);
      itemsByRecipientId.delete(recipient.id);
    }
    for (const [recipientId, recipientItems] of itemsByRecipientId) {
      const email = {id: `arrival-${randomUUID()}`, recipientId, items: recipientItems, groupIds: [groupId]};
      enqueueArrivalEmail(dependencies, transaction, caller, email);
    }
    return {
      newEmailCount: itemsByRecipientId.size,
      duplicateCount: duplicateIds.size,
      inPersonCount: inPersonRecipients.length,
      reservedItems: awaitingItems.filter(item => item.pendingEmailId),
    };
  });
}

/** Adds the e-mails that reserve `items` to the group, and ends the backoff of those that have failed. */
async function joinEarlierEmails(dependencies: Dependencies, groupId: string, items: Item[]) {
  const emailIds = new Set(items.flatMap(item => item.pendingEmailId ?? []));
  const failedEmailIds = new Set(
    items.flatMap(item => item.emailFailure?.emailId ?? []).filter(id => emailIds.has(id)),
  );

  async function joinEmail(emailId: string): Promise<void> {
    if (failedEmailIds.has(emailId)) await requeueEmail(dependencies, emailId);
    await getOutbox(dependencies.database)
      .doc(emailId)
      .update({groupIds: FieldValue.arrayUnion(groupId)});
  }

  await pMap(emailIds, joinEmail, {concurrency: REQUEUE_CONCURRENCY});
  return {requeuedCount: failedEmailIds.size, alreadyQueuedCount: emailIds.size - failedEmailIds.size};
}

export const notifyAll = defineHandler(notifyAllCallable, async (dependencies, caller, request) => {
  const groupId = randomUUID();
  const reservedItems: Item[] = [];
  const options = {groupId, skipsDuplicates: request.scope !== 'items'};
  let newEmailCount = 0;
  let duplicateCount = 0;
  let inPersonCount = 0;
  for (const itemIds of await selectItemIdChunks(dependencies, caller.orgId, request)) {
    const result = await enqueueEmails(dependencies, caller, options, itemIds);
    newEmailCount += result.newEmailCount;
    duplicateCount += result.duplicateCount;
    inPersonCount += result.inPersonCount;
    reservedItems.push(...result.reservedItems);
  }
  const {requeuedCount, alreadyQueuedCount} = await joinEarlierEmails(dependencies, groupId, reservedItems);
  return {groupId, queuedCount: newEmailCount + requeuedCount, alreadyQueuedCount, duplicateCount, inPersonCount};
});
