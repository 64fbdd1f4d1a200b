import type {Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {getEmailKind} from './emailKind';
import {NO_FAILURE_FIELDS, getFinishedFields, getOutbox, getQueuedFields, type OutboxEntry} from './outboxEntry';

/**
 * Clears the entry's failure and has the trigger attempt it at once, whatever its backoff. It does nothing to an entry
 * that is sent or cancelled, so a repeat is harmless. It reads before it writes.
 */
export async function requeueEntry(dependencies: Dependencies, transaction: Transaction, entry: OutboxEntry) {
  if (entry.status === 'sent' || entry.status === 'cancelled') return;
  const {database, getTime} = dependencies;
  const kind = getEmailKind(dependencies, entry);
  await kind.recordOutcome(dependencies, transaction, entry, {status: 'requeued'});
  transaction.update(getOutbox(database).doc(entry.id), {
    ...getQueuedFields(entry.queueCount, kind.retryPeriodMs, getTime()),
    // Only a pending entry can have an attempt in flight, which keeps its lease.
    leaseEndsAt: entry.status === 'pending' ? entry.leaseEndsAt : 0,
  });
}

async function cancelEntry(dependencies: Dependencies, transaction: Transaction, entry: OutboxEntry) {
  await getEmailKind(dependencies, entry).recordOutcome(dependencies, transaction, entry, {status: 'cancelled'});
  const fields = {...getFinishedFields('cancelled'), ...NO_FAILURE_FIELDS};
  transaction.update(getOutbox(dependencies.database).doc(entry.id), fields);
}

/** Clears a final failure without sending the e-mail. It reads before it writes. */
export async function dismissEntry(dependencies: Dependencies, transaction: Transaction, entry: OutboxEntry) {
  if (entry.status === 'failed') await cancelEntry(dependencies, transaction, entry);
}

function updateEntry(dependencies: Dependencies, emailId: string, applyUpdate: typeof requeueEntry): Promise<void> {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const entry = (await transaction.get(getOutbox(database).doc(emailId))).data();
    if (entry && entry.status !== 'sent') await applyUpdate(dependencies, transaction, entry);
  });
}

/** Runs `requeueEntry` in a transaction of its own. */
export function requeueEmail(dependencies: Dependencies, emailId: string): Promise<void> {
  return updateEntry(dependencies, emailId, requeueEntry);
}

/** Ends the retries of an e-mail that has not been sent, and clears its failure. */
export function cancelEmail(dependencies: Dependencies, emailId: string): Promise<void> {
  return updateEntry(dependencies, emailId, cancelEntry);
}
