import {MINUTE_MS} from '@postnook/domain/shared/time';
import type {Query} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';
import {deliverEmails} from './outbox';
import {getOutbox, type OutboxEntry} from './outboxEntry';

const PAGE_SIZE = 200;

/** No page starts later than this, so that the function's timeout does not interrupt a send. */
const MAX_RUN_DURATION_MS = 5 * MINUTE_MS;

/** Attempts those of `entries` whose backoff or lease has ended, longest overdue first. */
export async function retryDueEmails(
  dependencies: Dependencies,
  entries: Query<OutboxEntry> = getOutbox(dependencies.database),
): Promise<void> {
  const {getTime} = dependencies;
  const startedAt = getTime();
  for await (const page of readPages(entries.where('dueAt', '<=', startedAt).orderBy('dueAt'), PAGE_SIZE)) {
    const emailIds = page.map(entry => entry.id);
    await deliverEmails(dependencies, emailIds);
    if (getTime() - startedAt > MAX_RUN_DURATION_MS) return;
  }
}
