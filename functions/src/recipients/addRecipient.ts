import {addRecipientCallable} from '@postnook/domain/recipients/callables';
import {buildRecipient} from '@postnook/domain/recipients/recipient';
import {assertOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {rematchItems} from '../matching/rematchItems';
import {findOwnedDocument} from '../shared/database';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {isMailContactAfter, readReplacedContacts} from './mailContact';
import {assertKeyUnused, writeRecipient} from './recipientWriter';

export const addRecipient = defineHandler(addRecipientCallable, async (dependencies, {orgId}, request) => {
  const {database, getTime} = dependencies;
  const {recipientId: id, fields} = request;
  const recipient = await runExclusiveTransaction(database, orgId, 'recipientEmails', async transaction => {
    // A retry after a timeout may carry corrected fields, so it replaces what the first call stored.
    const stored = findOwnedDocument(await transaction.get(database.recipients.doc(id)), orgId);
    if (stored) assertOnRoster(stored);
    const isMailContact = isMailContactAfter(stored, fields);
    const added = buildRecipient({email: null, ...stored, ...fields, isMailContact, id, orgId, updatedAt: getTime()});
    await assertKeyUnused(dependencies, added, 'email');
    await assertKeyUnused(dependencies, added, 'externalId');
    const replacedContacts = await readReplacedContacts(dependencies, transaction, added);
    for (const contact of replacedContacts) writeRecipient(dependencies, transaction, contact);
    return writeRecipient(dependencies, transaction, added);
  });
  return {matchedCount: await rematchItems(dependencies, orgId, recipient)};
});
