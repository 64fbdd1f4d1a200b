import type {Item} from '@postnook/domain/items/item';
import {getItemOutcome, type ItemOutcome} from '@postnook/domain/items/itemOutcome';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {defineItemTopic} from '../items/itemTopic';
import {resolveMergedRecipient} from '../items/mergedRecipient';
import {defineEmailKind} from '../outbox/emailKind';
import {enqueueEmail} from '../outbox/enqueueEmail';
import type {Dependencies} from '../shared/dependencies';

const contentSchema = z.object({
  recipientId: z.string(),
  itemIds: z.array(z.string()),
  /** The requests that ended without an answer of their own. */
  requestIds: z.array(z.string()),
});

export type OutcomeContent = z.infer<typeof contentSchema>;

export const itemClosedEmail = defineEmailKind({
  name: 'item_closed',
  sender: 'organisation',
  contentSchema,
  resolveContent: resolveMergedRecipient,
  topic: defineItemTopic<OutcomeContent>({findItemIds: (_dependencies, {itemIds}) => itemIds}),
  loadTemplate: async () => (await import('./outcomeTemplates')).draftItemClosedEmail,
});

/** It has no topic, because its failure on the items would read as one of their new recipient's address. */
export const itemReassignedEmail = defineEmailKind({
  name: 'item_reassigned',
  sender: 'organisation',
  contentSchema,
  resolveContent: resolveMergedRecipient,
  loadTemplate: async () => (await import('./outcomeTemplates')).draftItemReassignedEmail,
});

export const holdEndedEmail = defineEmailKind({
  name: 'hold_ended',
  sender: 'organisation',
  contentSchema,
  topic: defineItemTopic<OutcomeContent>({
    findItemIds: (_dependencies, {itemIds}) => itemIds,
    isItemCovered: (item, {recipientId}) => item.status === 'awaiting_pickup' && item.recipientId === recipientId,
  }),
  loadTemplate: async () => (await import('../pickups/collectionTemplate')).draftHoldEndedEmail,
});

export const holdChangedEmail = defineEmailKind({
  name: 'hold_changed',
  sender: 'organisation',
  contentSchema,
  resolveContent: resolveMergedRecipient,
  topic: defineItemTopic<OutcomeContent>({
    findItemIds: (_dependencies, {itemIds}) => itemIds,
    isItemCovered: (item, {recipientId}) => item.status === 'held' && item.recipientId === recipientId,
  }),
  loadTemplate: async () => (await import('./outcomeTemplates')).draftHoldChangedEmail,
});

const EMAILS_BY_OUTCOME = {
  closed: itemClosedEmail,
  reassigned: itemReassignedEmail,
  hold_ended: holdEndedEmail,
  hold_changed: holdChangedEmail,
};

export interface ItemVersions {
  before: Item;
  after: Item;
}

/** Enqueues one e-mail for each recipient, outcome and resulting status among `changedItems`. It only writes. */
export function enqueueOutcomeEmails(
  dependencies: Dependencies,
  transaction: Transaction,
  changedItems: ItemVersions[],
): void {
  const emails = new Map<string, {orgId: string; outcome: ItemOutcome; content: OutcomeContent}>();
  for (const {before, after} of changedItems) {
    const {id: itemId, orgId, recipientId, openRequestId} = before;
    const outcome = getItemOutcome(before, after);
    if (!outcome || !recipientId) continue;

    const key = JSON.stringify([recipientId, outcome, after.status, after.forwardAddress]);
    const email = emails.get(key) ?? {orgId, outcome, content: {recipientId, itemIds: [], requestIds: []}};
    email.content.itemIds.push(itemId);
    if (openRequestId && !after.openRequestId) email.content.requestIds.push(openRequestId);
    emails.set(key, email);
  }

  for (const {orgId, outcome, content} of emails.values()) {
    const id = `outcome-${randomUUID()}`;
    enqueueEmail(dependencies, transaction, {id, orgId, content: EMAILS_BY_OUTCOME[outcome].buildContent(content)});
  }
}
