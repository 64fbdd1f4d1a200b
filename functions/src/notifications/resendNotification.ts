import type {Item} from '@postnook/domain/items/item';
import {assertItemOpen} from '@postnook/domain/items/itemChange';
import {resendNotificationCallable} from '@postnook/domain/notifications/callables';
import {AppError} from '@postnook/domain/shared/errors';
import {readItem} from '../items/itemWriter';
import {getOutbox} from '../outbox/outboxEntry';
import {readRecipient} from '../recipients/recipientWriter';
import {defineHandler} from '../shared/handler';
import {enqueueArrivalEmail} from './arrivalEmail';

function requireRecipientId(item: Item): string {
  assertItemOpen(item);
  if (item.direction !== 'inbound') throw new AppError('status_conflict', `Item ${item.id} is not inbound`);
  if (item.isMissing) throw new AppError('item_missing', `Item ${item.id} is flagged as missing`);
  if (!item.recipientId) throw new AppError('recipient_required', `Item ${item.id} has no recipientId`);
  return item.recipientId;
}

export const resendNotification = defineHandler(resendNotificationCallable, (dependencies, caller, request) => {
  const {database} = dependencies;
  const id = `resend-${caller.orgId}-${request.emailId}`;

  return database.firestore.runTransaction(async transaction => {
    if ((await transaction.get(getOutbox(database).doc(id))).exists) return {};
    const item = await readItem(dependencies, transaction, caller.orgId, request.itemId);
    const recipientId = requireRecipientId(item);
    const recipient = await readRecipient(dependencies, transaction, caller.orgId, recipientId);
    if (!recipient.email) throw new AppError('no_email', `Recipient ${recipientId} has no e-mail address`);
    if (!item.pendingEmailId) enqueueArrivalEmail(dependencies, transaction, caller, {id, recipientId, items: [item]});
    return {};
  });
});
