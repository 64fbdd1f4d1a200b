import {
  chunkResultSchema,
  clearOutItemsCallable,
  type ChunkResult,
  type ConfirmedItem,
} from '@postnook/domain/clearOut/callables';
import {planClearOut, type ClearOutPlan} from '@postnook/domain/clearOut/clearOutPlan';
import {getForwardAddress, type ClosingAction} from '@postnook/domain/clearOut/exclusion';
import {groupByRecipient} from '@postnook/domain/items/groupByRecipient';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {parseEndDate} from '@postnook/domain/shared/endDate';
import {AppError} from '@postnook/domain/shared/errors';
import {partition} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {runChangeOnce} from '../itemActions/appliedChanges';
import {enqueueOutcomeEmails} from '../itemActions/outcomeEmails';
import {readItems, writeItemChanges} from '../items/itemWriter';
import {readRecipients} from '../recipients/recipientWriter';
import type {StaffCaller} from '../shared/caller';
import {getOrganisation} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {enqueueFinalNotice} from './finalNoticeEmail';

interface Chunk {
  dependencies: Dependencies;
  transaction: Transaction;
  caller: StaffCaller;
  recipientsById: Map<string, Recipient>;
}

/** Returns the number of e-mails. */
async function enqueueNotices(
  {dependencies, transaction, caller}: Chunk,
  items: Item[],
  {clearOutId, finalDate}: {clearOutId: string; finalDate: string},
): Promise<number> {
  const {orgId} = caller;
  const {timeZone} = await getOrganisation(dependencies.database, orgId);
  const collectBy = parseEndDate(finalDate, dependencies.getTime(), timeZone);
  const itemsByRecipientId = groupByRecipient(items);
  for (const [recipientId, recipientItems] of itemsByRecipientId) {
    const email = {id: `final-notice-${randomUUID()}`, orgId, actor: caller, groupIds: [clearOutId]};
    enqueueFinalNotice(dependencies, transaction, email, {recipientId, items: recipientItems, collectBy, finalDate});
  }
  return itemsByRecipientId.size;
}

function closeItems({dependencies, transaction, caller, recipientsById}: Chunk, items: Item[], kind: ClosingAction) {
  function buildChange({recipientId}: Item): ItemChange {
    if (kind !== 'forward') return {kind, actor: caller};
    const forwardAddress = getForwardAddress(recipientsById.get(recipientId ?? ''));
    return {kind, actor: caller, fields: {forwardAddress}, parameters: {forwardAddress}};
  }

  const itemVersions = items.map(before => ({
    before,
    after: writeItemChanges(dependencies, transaction, before, buildChange(before)),
  }));
  enqueueOutcomeEmails(dependencies, transaction, itemVersions);
}

function assertInbound({id, direction}: Item): void {
  if (direction !== 'inbound') throw new AppError('status_conflict', `Item ${id} is ${direction}, and not inbound`);
}

/** Leaves out of a closing step the items that are no longer where `confirmedItems` had them. */
function excludeMovedItems(plan: ClearOutPlan, confirmedItems: ConfirmedItem[]): ClearOutPlan {
  if (plan.step.action === 'send_notice') return plan;
  const [items, movedItems] = partition(plan.items, item =>
    confirmedItems.some(
      ({id, mailroomId, location}) => id === item.id && mailroomId === item.mailroomId && location === item.location,
    ),
  );
  return {
    ...plan,
    items,
    exclusions: [...plan.exclusions, ...movedItems.map(item => ({item, reason: 'moved'}) as const)],
  };
}

export const clearOutItems = defineHandler(clearOutItemsCallable, (dependencies, caller, request) => {
  const {orgId} = caller;
  const {clearOutId, chunkIndex, items: confirmedItems, step} = request;

  async function applyStep(transaction: Transaction): Promise<ChunkResult> {
    const items = await readItems(
      dependencies,
      transaction,
      orgId,
      confirmedItems.map(item => item.id),
    );
    items.forEach(assertInbound);
    const recipients = await readRecipients(dependencies, transaction, orgId, [...groupByRecipient(items).keys()]);
    const recipientsById = new Map(recipients.map(recipient => [recipient.id, recipient]));
    const plan = excludeMovedItems(planClearOut(step, items, recipientsById, dependencies.getTime()), confirmedItems);

    const chunk = {dependencies, transaction, caller, recipientsById};
    const exclusions = plan.exclusions.map(({item, reason}) => ({itemId: item.id, reason}));
    if (step.action === 'send_notice') {
      return {
        exclusions,
        noticeCount: await enqueueNotices(chunk, plan.items, {clearOutId, finalDate: step.finalDate}),
      };
    }
    closeItems(chunk, plan.items, step.action);
    return {exclusions, noticeCount: 0};
  }

  return runChangeOnce(dependencies, {orgId, changeId: `${clearOutId}_${chunkIndex}`}, chunkResultSchema, applyStep);
});
