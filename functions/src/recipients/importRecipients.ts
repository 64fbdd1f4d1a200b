import type {Actor} from '@postnook/domain/items/itemEvent';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {importRecipientsCallable} from '@postnook/domain/rosterImport/callables';
import {planWrites, type ImportedRow} from '@postnook/domain/rosterImport/importedRows';
import {difference, uniq} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import pMap from 'p-map';
import {findOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {applyAddressChange, readAddressChange, resendFailedEmails, writeAddressChange} from './addressChange';
import {findIdsByEmail, findIdsByExternalId} from './findKeyOwners';
import {readRecipients, writeRecipient} from './recipientWriter';

const CONCURRENT_READ_COUNT = 20;

/** Reads everyone who has the id, the address or the external id of one of `rows`. */
async function readAffectedRecipients(
  dependencies: Dependencies,
  transaction: Transaction,
  orgId: string,
  rows: ImportedRow[],
): Promise<Recipient[]> {
  const requestedIds = uniq(rows.flatMap(row => row.recipientId ?? []));
  const references = requestedIds.map(id => dependencies.database.recipients.doc(id));
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  const requested = snapshots.flatMap(snapshot => findOwnedDocument(snapshot, orgId) ?? []);

  const listUnknownValues = (field: 'email' | 'externalId') =>
    difference(
      rows.flatMap(row => row[field] ?? []),
      requested.flatMap(recipient => recipient[field] ?? []),
    );
  const ownerIds = await Promise.all([
    findIdsByEmail(dependencies, orgId, listUnknownValues('email')),
    findIdsByExternalId(dependencies, orgId, listUnknownValues('externalId')),
  ]);
  // Read through the transaction, so that an alias or a pickup person saved in the meantime is kept.
  const owners = await readRecipients(
    dependencies,
    transaction,
    orgId,
    difference(uniq(ownerIds.flat()), requestedIds),
  );
  return [...requested, ...owners];
}

async function saveRows(
  dependencies: Dependencies,
  transaction: Transaction,
  caller: Actor & {orgId: string},
  rows: ImportedRow[],
) {
  const {orgId} = caller;
  const {writes, rejectedIndexes} = planWrites(
    rows,
    await readAffectedRecipients(dependencies, transaction, orgId, rows),
  );
  const pendingWrites = await pMap(
    writes,
    async ({stored, recipient, requestedId}) => ({
      recipient: {...recipient, id: stored?.id ?? requestedId ?? randomUUID(), orgId},
      pendingChange:
        stored && stored.email !== recipient.email
          ? await readAddressChange(dependencies, transaction, recipient)
          : null,
    }),
    {concurrency: CONCURRENT_READ_COUNT},
  );

  for (const {recipient, pendingChange} of pendingWrites) {
    const addressChange = pendingChange && writeAddressChange(dependencies, transaction, pendingChange, caller);
    writeRecipient(dependencies, transaction, addressChange ? applyAddressChange(recipient, addressChange) : recipient);
  }
  const addedCount = writes.filter(({stored}) => stored === null).length;
  const failures = pendingWrites.flatMap(({pendingChange}) => pendingChange?.failures ?? []);
  return {addedCount, updatedCount: writes.length - addedCount, rejectedIndexes, failures};
}

export const importRecipients = defineHandler(importRecipientsCallable, async (dependencies, caller, {rows}) => {
  const {failures, ...response} = await runExclusiveTransaction(
    dependencies.database,
    caller.orgId,
    'recipientEmails',
    transaction => saveRows(dependencies, transaction, caller, rows),
  );
  await resendFailedEmails(dependencies, failures);
  return response;
});
