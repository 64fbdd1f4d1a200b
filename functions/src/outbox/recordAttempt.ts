import type {EmailFailure} from '@postnook/domain/emails/emailFailure';
import type {Transaction} from 'firebase-admin/firestore';
import type {Draft} from '../mail/draft';
import type {Dependencies} from '../shared/dependencies';
import {getEmailKind, type EmailOutcome} from './emailKind';
import {NO_FAILURE_FIELDS, getFinishedFields, getOutbox, getRetryTime, type OutboxEntry} from './outboxEntry';
import {isOutage} from './sendError';

export type AttemptFailure = Pick<EmailFailure, 'reason' | 'serverReply' | 'addressee'>;

export interface RecordedFailure {
  failure: EmailFailure;
  /** An item that shows the failure. */
  itemId: string | null;
}

/** Whether `to` is a recipient whose address was corrected during the attempt. */
async function hasAddressChanged({database}: Dependencies, transaction: Transaction, to: Draft['to'] | undefined) {
  if (!to?.id) return false;
  const recipient = (await transaction.get(database.recipients.doc(to.id))).data();
  return recipient !== undefined && recipient.email !== to.email;
}

/** Returns the fields that make the trigger attempt the entry again at once. */
function getRepeatFields({queueCount}: OutboxEntry) {
  return {leaseEndsAt: 0, queueCount: queueCount + 1};
}

export function recordCompletion(
  dependencies: Dependencies,
  entry: OutboxEntry,
  outcome: Extract<EmailOutcome, {status: 'sent' | 'cancelled'}>,
  to: Draft['to'] | undefined,
): Promise<void> {
  const {database} = dependencies;
  const reference = getOutbox(database).doc(entry.id);
  return database.firestore.runTransaction(async transaction => {
    // Every transaction on an entry locks it before its topic's documents, which prevents a deadlock.
    const storedEntry = (await transaction.get(reference)).data();
    if (storedEntry && (await hasAddressChanged(dependencies, transaction, to))) {
      transaction.update(reference, getRepeatFields(storedEntry));
      return;
    }
    await getEmailKind(dependencies, entry).recordOutcome(dependencies, transaction, entry, outcome);
    transaction.update(reference, {...getFinishedFields(outcome.status), ...NO_FAILURE_FIELDS});
  });
}

/** Tells the topic that the e-mail may have arrived, which holds whatever has happened to the entry since. */
export async function recordLostReply(dependencies: Dependencies, entry: OutboxEntry, documentIds: string[]) {
  await dependencies.database.firestore.runTransaction(transaction =>
    getEmailKind(dependencies, entry).recordOutcome(dependencies, transaction, entry, {
      status: 'unconfirmed',
      documentIds,
    }),
  );
}

/**
 * Schedules the next attempt or ends the entry, and shows the failure on its topic. Returns `null` when the failure is
 * out of date: during the attempt the entry was cancelled or requeued, the address changed, or
 * a later attempt has taken over.
 */
export function recordFailure(
  dependencies: Dependencies,
  entry: OutboxEntry,
  attemptFailure: AttemptFailure,
  to: Draft['to'] | undefined,
): Promise<RecordedFailure | null> {
  const {database, getTime} = dependencies;
  const reference = getOutbox(database).doc(entry.id);
  const kind = getEmailKind(dependencies, entry);

  return database.firestore.runTransaction(async transaction => {
    const storedEntry = (await transaction.get(reference)).data();
    if (storedEntry?.status !== 'pending' || storedEntry.attemptCount !== entry.attemptCount) return null;
    // The trigger of a requeue found the lease held, so it has to run again.
    if (storedEntry.queueCount !== entry.queueCount || (await hasAddressChanged(dependencies, transaction, to))) {
      transaction.update(reference, getRepeatFields(storedEntry));
      return null;
    }

    const now = getTime();
    const willRetry = attemptFailure.reason !== 'rejected' && now < entry.expiresAt;
    const failure = {...attemptFailure, emailId: entry.id, kind: kind.name, willRetry, at: now};
    const itemId = await kind.recordOutcome(dependencies, transaction, entry, {status: 'failed', failure});

    const failingSince = isOutage(failure.reason) ? (entry.failingSince ?? now) : null;
    const retryFields = {leaseEndsAt: 0, dueAt: getRetryTime(entry, now), failingSince};
    const statusFields = willRetry ? retryFields : getFinishedFields('failed');
    transaction.update(reference, {...statusFields, failure, needsAttention: itemId === null});
    return {failure, itemId};
  });
}
