import type {eraseRecipientCallable} from '@postnook/domain/erasure/callables';
import {eraseRecord, redactRecord} from '@postnook/domain/erasure/eraseDocuments';
import {buildSubject, isAddressedTo, isNameConfirmed, type Subject} from '@postnook/domain/erasure/subject';
import {OPEN_STATUSES} from '@postnook/domain/items/status';
import {areNamesEqual} from '@postnook/domain/recipients/household';
import {buildRecipient, type Recipient} from '@postnook/domain/recipients/recipient';
import {assertOnRoster} from '@postnook/domain/recipients/recipientStatus';
import type {CallableRequest} from '@postnook/domain/shared/callable';
import {AppError} from '@postnook/domain/shared/errors';
import {compact, without} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {buildItemsQuery} from '../items/waitingItems';
import {deleteExpectedPickup} from '../pickups/expectedPickups';
import {readRecipient, readRecipientsByField, writeRecipient} from '../recipients/recipientWriter';
import {getReadableDocuments} from '../shared/collection';
import {findOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {buildQuery} from '../shared/query';
import {getErasureJobs} from './erasureJob';
import {readPersonRecords} from './personRecords';

type ErasureRequest = CallableRequest<typeof eraseRecipientCallable>;

interface ErasurePlan {
  subject: Subject;
  erasedRecords: Recipient[];
  /** Other people's records, without the subject. */
  redactedRecords: Recipient[];
}

/** An unmatched item whose label names the subject counts too, because it would keep their name. */
async function assertNoOpenItems({database}: Dependencies, transaction: Transaction, orgId: string, subject: Subject) {
  const recipientIds = compact([...subject.recordIds, subject.householdId]);
  const snapshots = await Promise.all([
    ...recipientIds.map(id => transaction.get(buildItemsQuery(database, orgId, id, OPEN_STATUSES))),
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

async function planRecipientErasure(
  dependencies: Dependencies,
  transaction: Transaction,
  orgId: string,
  {recipientId, confirmedName}: ErasureRequest,
): Promise<ErasurePlan> {
  const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
  const erasedRecords = await readPersonRecords(dependencies, transaction, recipient);
  if (!isNameConfirmed(recipient, confirmedName)) {
    throw new AppError('name_mismatch', `confirmedName is not the name of recipient ${recipientId}`);
  }
  const subject = buildSubject(erasedRecords);
  const designators = await readRecipientsByField(dependencies, transaction, orgId, 'designatedPickupId', recipientId);
  return {subject, erasedRecords, redactedRecords: designators.map(designator => redactRecord(designator, subject))};
}

/** A member has no record, so they get an erased one, by which phones learn of the erasure. */
function planMemberErasure(household: Recipient, {recipientId, confirmedName}: ErasureRequest): ErasurePlan {
  assertOnRoster(household);
  const {id: householdId, orgId, householdNames} = household;
  const name = householdNames.find(householdName => areNamesEqual(householdName, confirmedName));
  if (!name) throw new AppError('name_mismatch', `confirmedName is not in the household of recipient ${householdId}`);
  const record = buildRecipient({id: recipientId, orgId, name, email: null, updatedAt: 0});
  return {
    subject: {...buildSubject([record]), householdId},
    erasedRecords: [record],
    redactedRecords: [{...household, householdNames: without(householdNames, name)}],
  };
}

/**
 * Erases the person's records, which ends their links and their matches, and stores the job that erases the rest. It
 * does nothing once the erasure has started.
 */
export function startErasure(dependencies: Dependencies, orgId: string, request: ErasureRequest): Promise<void> {
  const {database, getTime} = dependencies;
  const {recipientId, householdId} = request;
  return runExclusiveTransaction(database, orgId, 'recipientEmails', async transaction => {
    const storedRecord = findOwnedDocument(await transaction.get(database.recipients.doc(recipientId)), orgId);
    if (storedRecord && storedRecord.erasedAt !== null) return;
    if (storedRecord && householdId) throw new AppError('invalid_request', `recipientId ${recipientId} is not new`);
    const {subject, erasedRecords, redactedRecords} = householdId
      ? planMemberErasure(await readRecipient(dependencies, transaction, orgId, householdId), request)
      : await planRecipientErasure(dependencies, transaction, orgId, request);
    await assertNoOpenItems(dependencies, transaction, orgId, subject);

    const now = getTime();
    for (const record of redactedRecords) writeRecipient(dependencies, transaction, record);
    for (const record of erasedRecords) {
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
