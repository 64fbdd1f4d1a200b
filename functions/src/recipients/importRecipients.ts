import {importRecipientsCallable} from '@postnook/domain/recipients/callables';
import {applyImportedRow, listChangedFields} from '@postnook/domain/recipients/importPlan';
import {buildRecipient, type Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {writeRecipient} from './recipientWriter';

/**
 * Returns the recipients who have one of `emails`, and some who lie between them. An `in` filter takes only 30 values,
 * so this scans the e-mail index instead, and starts each page at the next address that is still needed.
 */
async function readRecipientsByEmail(
  {database}: Dependencies,
  transaction: Transaction,
  orgId: string,
  emails: string[],
): Promise<Map<string, Recipient>> {
  const recipientsByEmail = new Map<string, Recipient>();
  const query = database.recipients.where('orgId', '==', orgId).orderBy('email');
  let remainingEmails = [...emails].sort();
  while (remainingEmails.length > 0) {
    const pageSize = remainingEmails.length;
    const pageQuery = query.startAt(remainingEmails[0]).endAt(remainingEmails.at(-1)).limit(pageSize);
    const recipients = (await transaction.get(pageQuery)).docs.map(snapshot => snapshot.data());
    for (const recipient of recipients) recipientsByEmail.set(recipient.email, recipient);

    const lastEmail = recipients[pageSize - 1]?.email;
    remainingEmails = lastEmail === undefined ? [] : remainingEmails.filter(email => email > lastEmail);
  }
  return recipientsByEmail;
}

export const importRecipients = defineHandler(
  importRecipientsCallable,
  (dependencies, {orgId}, {rows}) =>
    dependencies.database.firestore.runTransaction(async transaction => {
      const rowsByEmail = new Map(rows.map(row => [row.email, row]));
      const recipientsByEmail = await readRecipientsByEmail(dependencies, transaction, orgId, [...rowsByEmail.keys()]);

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
  {timeoutSeconds: 120},
);
