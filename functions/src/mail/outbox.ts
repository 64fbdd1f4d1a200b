import {SECOND_MS} from '@postnook/domain/shared/time';
import type {Transaction} from 'firebase-admin/firestore';
import pMap from 'p-map';
import type {Dependencies} from '../shared/dependencies';
import {attemptDelivery, type AttemptResult} from './attemptDelivery';
import {alertAboutFailures} from './failureAlerts';
import {buildOutboxEntry, getOutbox, type Email} from './outboxEntry';

const DELIVERY_CONCURRENCY = 10;

/** No attempt starts later than this into a call, so that a slow server does not outlast the caller's timeout. */
export const DELIVERY_WINDOW_MS = 25 * SECOND_MS;

interface DeliverySummary {
  sentCount: number;
  failedCount: number;
}

/**
 * Adds `email` to the outbox in the transaction of the change that causes it, and returns its id for `deliverEmails`.
 * Without that call, the retry job sends it within two minutes. It only writes. The transaction fails when the id is
 * in use.
 */
export function enqueueEmail({database, getTime}: Dependencies, transaction: Transaction, email: Email): string {
  transaction.create(getOutbox(database).doc(email.id), buildOutboxEntry(email, getTime()));
  return email.id;
}

/**
 * Makes one attempt at each pending e-mail, whatever its backoff. An SMTP failure is recorded and counted, not thrown.
 * Neither count includes an e-mail that is finished, that another call is sending, or that is left to the retry job.
 */
export async function deliverEmails(dependencies: Dependencies, emailIds: string[]): Promise<DeliverySummary> {
  const {getTime, logger} = dependencies;
  const deadline = getTime() + DELIVERY_WINDOW_MS;

  async function deliverEmail(emailId: string): Promise<AttemptResult> {
    if (getTime() >= deadline) return {status: 'skipped'};
    try {
      return await attemptDelivery(dependencies, emailId);
    } catch (error) {
      // The entry is still pending, so the retry job takes it, and the other e-mails' failures are still reported.
      logger.error('Outbox entry could not be claimed or updated', {emailId, error: String(error)});
      return {status: 'skipped'};
    }
  }

  const results = await pMap(new Set(emailIds), deliverEmail, {concurrency: DELIVERY_CONCURRENCY});
  const failures = results.filter(result => result.status === 'failed');
  await alertAboutFailures(dependencies, failures);
  return {sentCount: results.filter(result => result.status === 'sent').length, failedCount: failures.length};
}

/** Enqueues and delivers one e-mail. A repeated id sends nothing more. */
export async function sendEmail(dependencies: Dependencies, email: Email): Promise<DeliverySummary> {
  const {database} = dependencies;
  await database.firestore.runTransaction(async transaction => {
    const {exists} = await transaction.get(getOutbox(database).doc(email.id));
    if (!exists) enqueueEmail(dependencies, transaction, email);
  });
  return deliverEmails(dependencies, [email.id]);
}
