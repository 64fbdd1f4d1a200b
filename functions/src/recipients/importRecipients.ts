import {importRecipientsCallable} from '@postnook/domain/recipients/callables';
import {applyImportedRow, listChangedFields} from '@postnook/domain/recipients/importPlan';
import {buildRecipient} from '@postnook/domain/recipients/recipient';
import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../shared/dependencies';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {readRecipients, writeRecipient} from './recipientWriter';

/**
 * Returns the ids of the recipients who have one of `emails`. An `in` filter takes only 30 values, so this scans the
 * e-mail index instead, and starts each page at the next address that is still needed.
 */
async function findRecipientIds({database}: Dependencies, orgId: string, emails: string[]): Promise<string[]> {
  const idsByEmail = new Map<string, string>();
  const query = database.recipients.where('orgId', '==', orgId).orderBy('email');
  let remainingEmails = [...emails].sort();
  while (remainingEmails.length > 0) {
    const pageSize = remainingEmails.length;
    const pageQuery = query.startAt(remainingEmails[0]).endAt(remainingEmails.at(-1)).limit(pageSize);
    const {docs} = await pageQuery.get();
    for (const snapshot of docs) idsByEmail.set(snapshot.get('email'), snapshot.id);

    const lastEmail: string | undefined = docs[pageSize - 1]?.get('email');
    remainingEmails = lastEmail === undefined ? [] : remainingEmails.filter(email => email > lastEmail);
  }
  return emails.flatMap(email => idsByEmail.get(email) ?? []);
}

export const importRecipients = defineHandler(importRecipientsCallable, (dependencies, {orgId}, {rows}) =>
  runExclusiveTransaction(dependencies.database, orgId, 'recipientEmails', async transaction => {
    const rowsByEmail = new Map(rows.map(row => [row.email, row]));
    const recipientIds = await findRecipientIds(dependencies, orgId, [...rowsByEmail.keys()]);
    // Read again through the transaction, so that an alias or a pickup person saved in the meantime is kept.
    const recipients = await readRecipients(dependencies, transaction, orgId, recipientIds);
    const recipientsByEmail = new Map(recipients.map(recipient => [recipient.email, recipient]));

    const counts = {addedCount: 0, updatedCount: 0};
    for (const row of rowsByEmail.values()) {
      const stored = recipientsByEmail.get(row.email);
      if (!stored) {
        const added = buildRecipient({...row, id: randomUUID(), orgId, updatedAt: dependencies.getTime()});
        writeRecipient(dependencies, transaction, added);
        counts.addedCount += 1;
      } else if (listChangedFields(stored, row).length > 0) {
        writeRecipient(dependencies, transaction, applyImportedRow(stored, row));
        counts.updatedCount += 1;
      }
    }
    return counts;
  }),
);
