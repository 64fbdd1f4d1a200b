import {updateRecipientCallable} from '@postnook/domain/recipients/callables';
import {rematchItems} from '../matching/rematchItems';
import {defineHandler} from '../shared/handler';
import {assertEmailUnused, assertPickupPersonValid, readRecipient, writeRecipient} from './recipientWriter';

export const updateRecipient = defineHandler(updateRecipientCallable, async (dependencies, {orgId}, request) => {
  const recipient = await dependencies.database.firestore.runTransaction(async transaction => {
    const stored = await readRecipient(dependencies, transaction, orgId, request.recipientId);
    const updated = {...stored, ...request.fields};
    if (updated.email !== stored.email) await assertEmailUnused(dependencies, transaction, updated);
    if (updated.designatedPickupId !== stored.designatedPickupId) {
      await assertPickupPersonValid(dependencies, transaction, updated);
    }
    return writeRecipient(dependencies, transaction, updated);
  });
  return {matchedCount: await rematchItems(dependencies, orgId, recipient)};
});
