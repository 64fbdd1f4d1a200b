import {archiveRecipientsCallable} from '@postnook/domain/recipients/callables';
import {isOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {defineHandler} from '../shared/handler';
import {readRecipients, writeRecipient} from './recipientWriter';

/** The recipients' open items stay as they are, for staff to hand over, forward or return. */
export const archiveRecipients = defineHandler(archiveRecipientsCallable, (dependencies, {orgId}, request) => {
  return dependencies.database.firestore.runTransaction(async transaction => {
    const storedRecipients = await readRecipients(dependencies, transaction, orgId, request.recipientIds);
    const recipients = storedRecipients.filter(isOnRoster);
    for (const recipient of recipients) {
      const {forwardAddress = recipient.forwardAddress} = request;
      if (recipient.archived && forwardAddress === recipient.forwardAddress) continue;
      writeRecipient(dependencies, transaction, {...recipient, archived: true, forwardAddress});
    }
    return {archivedCount: recipients.filter(({archived}) => !archived).length};
  });
});
