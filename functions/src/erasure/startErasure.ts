import {eraseRecord, redactRecord} from '@postnook/domain/erasure/eraseDocuments';
import {buildSubject, isAddressedTo, isNameConfirmed, type Subject} from '@postnook/domain/erasure/subject';
import {OPEN_STATUSES} from '@postnook/domain/items/status';
import {AppError} from '@postnook/domain/shared/errors';
import type {Transaction} from 'firebase-admin/firestore';
import {buildItemsQuery} from '../items/waitingItems';
import {deleteExpectedPickup} from '../pickups/expectedPickups';
import {readRecipient, readRecipientsByField, writeRecipient} from '../recipients/recipientWriter';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {buildQuery} from '../shared/query';
import {getErasureJobs} from './erasureJob';
import {readPersonRecords} from './personRecords';

/** An unmatched item whose label names the subject counts too, because it would keep their name. */
async function assertNoOpenItems({database}: Dependencies, transaction: Transaction, orgId: string, subject: Subject) {
  const snapshots = await Promise.all([
    ...subject.recordIds.map(id => transaction.get(buildItemsQuery(database, orgId, id, OPEN_STATUSES))),
    buildQuery(database.items, orgId)
      .where('recipientId', '==', null)
      .where('status', 'in', ['unmatched', 'draft'])
      .get(),
  ]);
  const items = snapshots.flatMap(({docs}) => getReadableDocuments(docs));
  const count = items.filter(item => isAddressedTo(item, subject)).length;
  if (count > 0) {
    throw new AppError('items_open', `Recipient ${subject.recordIds[0]} has ${count} open items`, {count});
  }
}

/**
 * Erases the person's records, which ends their links and their matches, and stores the job that erases the rest. It
 * does nothing once the erasure has started.
 */
export function startErasure(
  dependencies: Dependencies,
  orgId: string,
  {recipientId, confirmedName}: {recipientId: string; confirmedName: string},
): Promise<void> {
  const {database, getTime} = dependencies;
  return runExclusiveTransaction(database, orgId, 'recipientEmails', async transaction => {
    const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
    if (recipient.erasedAt !== null) return;
    const records = await readPersonRecords(dependencies, transaction, recipient);
    if (!isNameConfirmed(recipient, confirmedName)) {
      throw new AppError('name_mismatch', `confirmedName is not the name of recipient ${recipientId}`);
    }
    const subject = buildSubject(records);
    await assertNoOpenItems(dependencies, transaction, orgId, subject);
    const designators = await readRecipientsByField(
      dependencies,
      transaction,
      orgId,
      'designatedPickupId',
      recipientId,
    );

    const now = getTime();
    for (const designator of designators) writeRecipient(dependencies, transaction, redactRecord(designator, subject));
    for (const record of records) {
      const isErasurePending = record.id === recipientId;
      writeRecipient(dependencies, transaction, {...eraseRecord(record, subject, now), isErasurePending});
      deleteExpectedPickup(dependencies, transaction, record.id);
    }
    transaction.create(getErasureJobs(database).doc(recipientId), {
      id: recipientId,
      orgId,
      subject,
      stepName: null,
      lastDocumentId: null,
      completedPageCount: 0,
      totalPageCount: null,
      updatedAt: now,
    });
  });
}
