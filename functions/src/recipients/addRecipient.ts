import {addRecipientCallable} from '@postnook/domain/recipients/callables';
import {buildRecipient} from '@postnook/domain/recipients/recipient';
import {rematchItems} from '../matching/rematchItems';
import {findOwnedDocument} from '../shared/database';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {assertEmailUnused, writeRecipient} from './recipientWriter';

export const addRecipient = defineHandler(addRecipientCallable, async (dependencies, {orgId}, request) => {
  const {database, getTime} = dependencies;
  const recipient = await runExclusiveTransaction(database, orgId, 'recipientEmails', async transaction => {
    // A retry after a timeout may carry corrected fields, so it replaces what the first call stored.
    const stored = findOwnedDocument(await transaction.get(database.recipients.doc(request.recipientId)), orgId);
    const added = buildRecipient({...stored, ...request.fields, id: request.recipientId, orgId, updatedAt: getTime()});
    await assertEmailUnused(dependencies, added);
    return writeRecipient(dependencies, transaction, added);
  });
  return {matchedCount: await rematchItems(dependencies, orgId, recipient)};
});
