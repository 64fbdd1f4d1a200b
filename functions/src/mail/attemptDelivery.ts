import type {EmailFailure, Item} from '@postnook/domain/items/item';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import type {Dependencies} from '../shared/dependencies';
import {findEmailItems} from './emailItems';
import {getOutbox, type OutboxEntry} from './outboxEntry';
import {recordCompletion, recordFailure} from './recordAttempt';
import {classifySendError, getLoggableFields} from './sendError';

/** Longer than an attempt can take within the mailer's timeouts. */
export const LEASE_MS = 5 * MINUTE_MS;

export interface FailedAttempt {
  status: 'failed';
  /** The entry as it was claimed. */
  entry: OutboxEntry;
  failure: EmailFailure;
  /** `undefined` when the attempt failed before the e-mail was composed. */
  addresseeName: string | undefined;
  /** An open item that the e-mail is about. */
  itemId: string | undefined;
}

export type AttemptResult = FailedAttempt | {status: 'sent'} | {status: 'skipped'};

function claimEntry({database, getTime}: Dependencies, emailId: string): Promise<OutboxEntry | null> {
  return database.firestore.runTransaction(async transaction => {
    const reference = getOutbox(database).doc(emailId);
    const entry = (await transaction.get(reference)).data();
    const now = getTime();
    if (entry?.status !== 'pending' || entry.leaseEndsAt > now) return null;

    const lease = {attemptCount: entry.attemptCount + 1, leaseEndsAt: now + LEASE_MS, dueAt: now + LEASE_MS};
    transaction.update(reference, lease);
    return {...entry, ...lease};
  });
}

/** Claims the entry with a lease, sends it outside any transaction, and records the result. */
export async function attemptDelivery(dependencies: Dependencies, emailId: string): Promise<AttemptResult> {
  const {mailer, logger} = dependencies;
  const entry = await claimEntry(dependencies, emailId);
  if (!entry) return {status: 'skipped'};

  let items: Item[] = [];
  let addresseeName: string | undefined;
  try {
    items = await findEmailItems(dependencies, entry);
    // Imported on first use: React and the templates would otherwise slow the cold start of every function.
    const {composeMessage} = await import('./composeMessage');
    const message = await composeMessage(dependencies, entry, items);
    if (message) {
      addresseeName = message.to.name || message.to.address;
      await mailer.sendMail(message);
    }
  } catch (error) {
    const {kind} = entry.content;
    logger.error('E-mail delivery failed', {kind, attemptCount: entry.attemptCount, ...getLoggableFields(error)});
    const failure = await recordFailure(dependencies, entry, items, classifySendError(error));
    return failure ? {status: 'failed', entry, failure, addresseeName, itemId: items[0]?.id} : {status: 'skipped'};
  }

  const isSent = addresseeName !== undefined;
  await recordCompletion(dependencies, entry, items, isSent ? 'sent' : 'cancelled');
  return isSent ? {status: 'sent'} : {status: 'skipped'};
}
