import {restoreRecipientCallable} from '@postnook/domain/recipients/callables';
import {assertOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {rematchItems} from '../matching/rematchItems';
import {defineHandler} from '../shared/handler';
import {readRecipient, writeRecipient} from './recipientWriter';

export const restoreRecipient = defineHandler(restoreRecipientCallable, async (dependencies, {orgId}, request) => {
  const recipient = await dependencies.database.firestore.runTransaction(async transaction => {
    const stored = await readRecipient(dependencies, transaction, orgId, request.recipientId);
    assertOnRoster(stored);
    return writeRecipient(dependencies, transaction, {...stored, archived: false, forwardAddress: null});
  });
  return {matchedCount: await rematchItems(dependencies, orgId, recipient)};
});
