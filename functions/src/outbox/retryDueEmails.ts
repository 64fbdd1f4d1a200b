import {MINUTE_MS} from '@postnook/domain/shared/time';
import pMap from 'p-map';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {deliverEmail} from './deliverEmail';
import {getOutbox, type OutboxEntry} from './outboxEntry';

const PAGE_SIZE = 200;
const DELIVERY_CONCURRENCY = 10;

/** No attempt starts later than this into a run, so that the function's timeout does not interrupt a send. */
export const MAX_RUN_DURATION_MS = 5 * MINUTE_MS;

/** Attempts the entries whose backoff or lease has ended, longest overdue first. */
export async function retryDueEmails(dependencies: Dependencies): Promise<void> {
  const {database, getTime, logger} = dependencies;
  const startedAt = getTime();
  const isTimedOut = () => getTime() - startedAt >= MAX_RUN_DURATION_MS;

  async function retryEmail({id: emailId}: OutboxEntry): Promise<void> {
    if (isTimedOut()) return;
    try {
      await deliverEmail(dependencies, emailId);
    } catch (error) {
      logger.error('Outbox entry could not be claimed or updated', {emailId, error: String(error)});
    }
  }

  const dueEntries = getOutbox(database).where('dueAt', '<=', startedAt).orderBy('dueAt');
  for await (const page of readPages(dueEntries, PAGE_SIZE)) {
    await pMap(page, retryEmail, {concurrency: DELIVERY_CONCURRENCY});
    if (isTimedOut()) return;
  }
}
