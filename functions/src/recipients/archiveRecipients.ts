import {archiveRecipientsCallable} from '@postnook/domain/recipients/callables';
import {defineHandler} from '../shared/handler';
import {readRecipients, writeRecipient} from './recipientWriter';

/** The recipients' open items stay as they are, for staff to hand over, forward or return. */
export const archiveRecipients = defineHandler(archiveRecipientsCallable, (dependencies, {orgId}, {recipientIds}) => {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const storedRecipients = await readRecipients(dependencies, transaction, orgId, recipientIds);
    const recipients = storedRecipients.filter(({archived}) => !archived);
    for (const recipient of recipients) writeRecipient(dependencies, transaction, {...recipient, archived: true});
    return {archivedCount: recipients.length};
  });
});
