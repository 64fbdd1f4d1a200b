import {updateRecipientCallable} from '@postnook/domain/recipients/callables';
import {assertOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {rematchItems} from '../matching/rematchItems';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {
  NO_ADDRESS_CHANGE,
  applyAddressChange,
  readAddressChange,
  resendFailedEmails,
  writeAddressChange,
} from './addressChange';
import {isMailContactAfter, readReplacedContacts} from './mailContact';
import {assertKeyUnused, assertPickupPersonValid, readRecipient, writeRecipient} from './recipientWriter';

export const updateRecipient = defineHandler(updateRecipientCallable, async (dependencies, caller, request) => {
  const {orgId} = caller;
  const {database} = dependencies;
  const {recipientId, fields} = request;

  const {recipient, failures, ...endedFields} = await runExclusiveTransaction(
    database,
    orgId,
    'recipientEmails',
    async transaction => {
      const stored = await readRecipient(dependencies, transaction, orgId, recipientId);
      assertOnRoster(stored);
      const updated = {...stored, ...fields, isMailContact: isMailContactAfter(stored, fields)};
      if (updated.designatedPickupId !== stored.designatedPickupId) {
        await assertPickupPersonValid(dependencies, transaction, updated);
        updated.designatedBy = 'staff';
      }
      if (updated.externalId !== stored.externalId) await assertKeyUnused(dependencies, updated, 'externalId');
      const replacedContacts = await readReplacedContacts(dependencies, transaction, updated);

      let addressChange = NO_ADDRESS_CHANGE;
      if (updated.email !== stored.email) {
        await assertKeyUnused(dependencies, updated, 'email');
        const pendingChange = await readAddressChange(dependencies, transaction, updated);
        addressChange = writeAddressChange(dependencies, transaction, pendingChange, caller);
      }
      for (const contact of replacedContacts) writeRecipient(dependencies, transaction, contact);
      const saved = writeRecipient(dependencies, transaction, applyAddressChange(updated, addressChange));
      return {...addressChange, recipient: saved};
    },
  );

  await resendFailedEmails(dependencies, failures);
  return {...endedFields, matchedCount: await rematchItems(dependencies, orgId, recipient)};
});
