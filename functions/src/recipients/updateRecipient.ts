import {updateRecipientCallable} from '@postnook/domain/recipients/callables';
import {randomUUID} from 'node:crypto';
import {deliverEmails, enqueueEmail} from '../mail/outbox';
import {rematchItems} from '../matching/rematchItems';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {assertEmailUnused, assertPickupPersonValid, readRecipient, writeRecipient} from './recipientWriter';

export const updateRecipient = defineHandler(updateRecipientCallable, async (dependencies, {orgId}, request) => {
  const {database} = dependencies;
  const {recipientId, fields} = request;

  const result = await runExclusiveTransaction(database, orgId, 'recipientEmails', async transaction => {
    const stored = await readRecipient(dependencies, transaction, orgId, recipientId);
    const updated = {...stored, ...fields};
    if (updated.designatedPickupId !== stored.designatedPickupId) {
      await assertPickupPersonValid(dependencies, transaction, updated);
    }

    const emailIds: string[] = [];
    if (updated.email !== stored.email) {
      await assertEmailUnused(dependencies, updated);
      // Replaces the code and the links that the change ends. The outbox cancels it when no item is waiting.
      const content = {kind: 'new_code', recipientId} as const;
      emailIds.push(enqueueEmail(dependencies, transaction, {id: `new-address-${randomUUID()}`, orgId, content}));
    }
    return {recipient: writeRecipient(dependencies, transaction, updated), emailIds};
  });

  await deliverEmails(dependencies, result.emailIds);
  return {matchedCount: await rematchItems(dependencies, orgId, result.recipient)};
});
