import {MINUTE_MS} from '@postnook/domain/shared/time';
import type {Query} from 'firebase-admin/firestore';
import pMap from 'p-map';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {deliverEmail} from './deliverEmail';
import {getOutbox, type OutboxEntry} from './outboxEntry';

const PAGE_SIZE = 200;
const DELIVERY_CONCURRENCY = 10;

/** No attempt starts later than this into a run, so that the function's timeout does not interrupt a send. */
export const MAX_RUN_DURATION_MS = 5 * MINUTE_MS;

/** Attempts those of `entries` whose backoff or lease has ended, longest overdue first. */
export async function retryDueEmails(
  dependencies: Dependencies,
  entries: Query<OutboxEntry> = getOutbox(dependencies.database),
): Promise<void> {
  const {getTime, logger} = dependencies;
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

  for await (const page of readPages(entries.where('dueAt', '<=', startedAt).orderBy('dueAt'), PAGE_SIZE)) {
    await pMap(page, retryEmail, {concurrency: DELIVERY_CONCURRENCY});
    if (isTimedOut()) return;
  }
}
