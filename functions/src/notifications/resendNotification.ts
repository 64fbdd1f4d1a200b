import type {Item} from '@postnook/domain/items/item';
import {assertItemOpen} from '@postnook/domain/items/itemChange';
import {resendNotificationCallable} from '@postnook/domain/notifications/callables';
import {AppError} from '@postnook/domain/shared/errors';
import type {Transaction} from 'firebase-admin/firestore';
import {readItem} from '../items/itemWriter';
import {findItems} from '../mail/emailItems';
import {deliverEmails, enqueueEmail} from '../mail/outbox';
import {buildOutboxEntry, getFinishedFields, getOutbox, type OutboxEntry} from '../mail/outboxEntry';
import type {StaffCaller} from '../shared/caller';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {enqueueArrivalEmail} from './enqueueArrivalEmail';

function requireRecipientId(item: Item): string {
  assertItemOpen(item);
  if (item.direction !== 'inbound') throw new AppError('status_conflict', `Item ${item.id} is not inbound`);
  if (!item.recipientId) throw new AppError('recipient_required', `Item ${item.id} has no recipientId`);
  return item.recipientId;
}

/** Returns the entry that is announcing the item, or else the one whose failure the item shows. */
async function findUndeliveredEntry({database}: Dependencies, transaction: Transaction, item: Item) {
  const emailId = item.pendingEmailId ?? item.emailFailure?.emailId;
  return emailId ? (await transaction.get(getOutbox(database).doc(emailId))).data() : undefined;
}

/** Returns the other items that still show the failure of `entry`, so that the recipient again gets one e-mail. */
async function findFailedItemIds({database}: Dependencies, transaction: Transaction, entry: OutboxEntry | undefined) {
  if (!entry || !('itemIds' in entry.content)) return [];
  const items = await findItems(database, entry.orgId, entry.content.itemIds, transaction);
  return items.filter(item => item.emailFailure?.emailId === entry.id && !item.pendingEmailId).map(item => item.id);
}

/** Returns the id of the e-mail to deliver. An entry with `id` exists afterwards, which makes a repeat harmless. */
function enqueueResend(dependencies: Dependencies, caller: StaffCaller, id: string, itemId: string): Promise<string> {
  const {database, getTime} = dependencies;
  const {orgId} = caller;
  const reference = getOutbox(database).doc(id);

  return database.firestore.runTransaction(async transaction => {
    if ((await transaction.get(reference)).exists) return id;
    const item = await readItem(dependencies, transaction, orgId, itemId);
    const recipientId = requireRecipientId(item);
    const entry = await findUndeliveredEntry(dependencies, transaction, item);

    if (entry?.status === 'pending') {
      const receipt = buildOutboxEntry({id, orgId, content: entry.content}, getTime());
      transaction.create(reference, {...receipt, ...getFinishedFields('cancelled')});
      return entry.id;
    }
    // An arrival e-mail replaces a failed reminder or code, but it does not carry the answer to a request.
    if (entry?.content.kind === 'request_resolved') {
      transaction.update(database.items.doc(itemId), {'emailFailure.emailId': id});
      return enqueueEmail(dependencies, transaction, {id, orgId, content: entry.content, actor: caller});
    }
    const itemIds = [...new Set([itemId, ...(await findFailedItemIds(dependencies, transaction, entry))])];
    return enqueueArrivalEmail(dependencies, transaction, caller, {id, recipientId, itemIds});
  });
}

export const resendNotification = defineHandler(
  resendNotificationCallable,
  async (dependencies, caller, {emailId, itemId}) => {
    const id = await enqueueResend(dependencies, caller, `resend-${caller.orgId}-${emailId}`, itemId);
    return deliverEmails(dependencies, [id]);
  },
);
