import {isCommandAllowed} from '@postnook/domain/items/itemCommands';
import {sendItemRecordCallable} from '@postnook/domain/records/callables';
import {AppError} from '@postnook/domain/shared/errors';
import {replaceEmail} from '../outbox/replaceEmail';
import {waitForDelivery} from '../outbox/waitForDelivery';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {itemRecordEmail} from './itemRecordEmail';

export const sendItemRecord = defineHandler(sendItemRecordCallable, async (dependencies, caller, request) => {
  const {database} = dependencies;
  const {orgId} = caller;
  const {emailId, itemId, recipientId} = request;
  const item = getOwnedDocument(await database.items.doc(itemId).get(), orgId);
  const recipient = getOwnedDocument(await database.recipients.doc(recipientId).get(), orgId);
  if (item.recipientId !== recipientId || !isCommandAllowed(item, 'send_record')) {
    throw new AppError('status_conflict', `Item ${itemId} is not an inbound item of recipient ${recipientId}`);
  }
  if (!recipient.email) throw new AppError('no_email', `Recipient ${recipientId} has no e-mail address`);

  const id = `record-${itemId}-${emailId}`;
  const content = itemRecordEmail.buildContent({itemId, recipientVersion: item.recipientVersion});
  await replaceEmail(dependencies, {id, orgId, content, actor: caller});
  return {delivery: await waitForDelivery(dependencies, id)};
});
