import {updateRecipientCallable} from '@postnook/domain/recipients/callables';
import {rematchItems} from '../matching/rematchItems';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {enqueueNewAddressEmail, findEmailFailures, resendFailedEmails} from './addressChange';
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

    const hasNewAddress = updated.email !== stored.email;
    const failures = hasNewAddress ? await findEmailFailures(dependencies, stored) : [];
    if (hasNewAddress) {
      await assertEmailUnused(dependencies, updated);
      enqueueNewAddressEmail(dependencies, transaction, updated, failures);
    }
    return {recipient: writeRecipient(dependencies, transaction, updated), failures};
  });

  await resendFailedEmails(dependencies, result.failures);
  return {matchedCount: await rematchItems(dependencies, orgId, result.recipient)};
});
