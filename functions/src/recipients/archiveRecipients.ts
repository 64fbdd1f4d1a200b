import {archiveRecipientsCallable} from '@postnook/domain/recipients/callables';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {writeRecipient} from './recipientWriter';

/** The recipients' open items stay as they are, for staff to hand over, forward or return. */
export const archiveRecipients = defineHandler(archiveRecipientsCallable, (dependencies, {orgId}, {recipientIds}) => {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...recipientIds.map(id => database.recipients.doc(id)));
    const recipients = snapshots.map(snapshot => getOwnedDocument(snapshot, orgId)).filter(({archived}) => !archived);
    for (const recipient of recipients) writeRecipient(dependencies, transaction, {...recipient, archived: true});
    return {archivedCount: recipients.length};
  });
});
