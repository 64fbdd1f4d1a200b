import type {EmailFailure, Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {SYSTEM_ACTOR} from '@postnook/domain/items/itemEvent';
import {writeItemChanges} from '../items/itemWriter';
import type {Dependencies} from '../shared/dependencies';
import {findItems, isItemCovered} from './emailItems';
import {getFinishedFields, getOutbox, getRetryTime, type OutboxEntry} from './outboxEntry';
import type {SendFailure} from './sendError';

/** Includes the items that the attempt did not cover, which may still show the failure of an earlier attempt. */
function getAffectedItemIds({content}: OutboxEntry, coveredItems: Item[]): string[] {
  return 'itemIds' in content ? content.itemIds : coveredItems.map(item => item.id);
}

/** Returns the event that a delivered e-mail adds to the item's history, if any. */
function getDeliveredChange({content, actor}: OutboxEntry, item: Item): ItemChange | null {
  if (content.kind === 'reminder') return {kind: 'reminder_sent', actor, fields: {emailFailure: null}};
  if (content.kind === 'arrival') {
    return item.status === 'awaiting_notification'
      ? {kind: 'notify', actor}
      : {kind: 'email_resent', actor, fields: {pendingEmailId: null, emailFailure: null}};
  }
  return null;
}

/** Finishes the entry. `items` are those that the attempt covered. */
export function recordCompletion(
  dependencies: Dependencies,
  entry: OutboxEntry,
  items: Item[],
  status: 'sent' | 'cancelled',
): Promise<void> {
  const {database} = dependencies;
  const coveredItemIds = items.map(item => item.id);
  const itemIds = getAffectedItemIds(entry, items);

  return database.firestore.runTransaction(async transaction => {
    for (const item of await findItems(database, entry.orgId, itemIds, transaction)) {
      const isDelivered = status === 'sent' && coveredItemIds.includes(item.id) && isItemCovered(entry, item);
      const change = isDelivered ? getDeliveredChange(entry, item) : null;
      if (change) {
        writeItemChanges(dependencies, transaction, item, change);
      } else if (item.emailFailure?.emailId === entry.id) {
        transaction.update(database.items.doc(item.id), {emailFailure: null});
      }
    }
    transaction.update(getOutbox(database).doc(entry.id), getFinishedFields(status));
  });
}

/** A retry that fails adds nothing to the item's history unless the failure differs from the one that it shows. */
function isFailureShown({emailFailure}: Item, {emailId, reason, willRetry}: EmailFailure): boolean {
  return emailFailure?.emailId === emailId && emailFailure?.reason === reason && emailFailure.willRetry === willRetry;
}

/**
 * Schedules the next attempt or ends the entry, and shows the failure on `items`. Returns `null` when the lease ran
 * out and a later attempt has taken over.
 */
export function recordFailure(
  dependencies: Dependencies,
  entry: OutboxEntry,
  items: Item[],
  sendFailure: SendFailure,
): Promise<EmailFailure | null> {
  const {database, getTime} = dependencies;
  const reference = getOutbox(database).doc(entry.id);
  const itemIds = getAffectedItemIds(entry, items);

  return database.firestore.runTransaction(async transaction => {
    const storedEntry = (await transaction.get(reference)).data();
    if (storedEntry?.status !== 'pending' || storedEntry.attemptCount !== entry.attemptCount) return null;

    const now = getTime();
    const willRetry = sendFailure.reason !== 'rejected' && now < entry.expiresAt;
    const emailFailure = {...sendFailure, emailId: entry.id, willRetry, at: now};

    for (const item of await findItems(database, entry.orgId, itemIds, transaction)) {
      if (!isItemCovered(entry, item) || isFailureShown(item, emailFailure)) continue;
      const isReleased = !willRetry && item.pendingEmailId === entry.id;
      writeItemChanges(dependencies, transaction, item, {
        kind: 'email_failed',
        actor: SYSTEM_ACTOR,
        parameters: {serverReply: sendFailure.serverReply},
        fields: {emailFailure, pendingEmailId: isReleased ? null : item.pendingEmailId},
      });
    }

    const retryFields = {leaseEndsAt: 0, dueAt: getRetryTime(entry, now), failingSince: entry.failingSince ?? now};
    transaction.update(reference, willRetry ? retryFields : getFinishedFields('failed'));
    return emailFailure;
  });
}
