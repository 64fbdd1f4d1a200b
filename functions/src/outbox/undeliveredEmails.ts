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

/** Clears a final failure without sending the e-mail. It reads before it writes. */
export async function dismissEntry(dependencies: Dependencies, transaction: Transaction, entry: OutboxEntry) {
  if (entry.status !== 'failed') return;
  await getEmailKind(dependencies, entry).recordOutcome(dependencies, transaction, entry, {status: 'cancelled'});
  const fields = {...getFinishedFields('cancelled'), ...NO_FAILURE_FIELDS};
  transaction.update(getOutbox(dependencies.database).doc(entry.id), fields);
}

/** Runs `requeueEntry` in a transaction of its own. */
export function requeueEmail(dependencies: Dependencies, emailId: string): Promise<void> {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const entry = (await transaction.get(getOutbox(database).doc(emailId))).data();
    if (entry) await requeueEntry(dependencies, transaction, entry);
  });
}
