import {MINUTE_MS} from '@postnook/domain/shared/time';
import {Mutex} from 'es-toolkit';
import {alertStaff} from '../alerts/alertStaff';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';
import {tryConsumeRateLimit, type RateLimit} from '../shared/rateLimit';
import {getOutbox, type OutboxEntry} from './outboxEntry';
import type {RecordedFailure} from './recordAttempt';
import {isOutage} from './sendError';

const OUTAGE_ALERT_LIMIT: RateLimit = {name: 'mail-outage-alert', maxCount: 1, windowMs: 5 * MINUTE_MS};
const EMAIL_ALERT_LIMIT: RateLimit = {name: 'mail-failure-alert', maxCount: 3, windowMs: 10 * MINUTE_MS};
const OVERFLOW_ALERT_LIMIT: RateLimit = {...EMAIL_ALERT_LIMIT, name: 'mail-overflow-alert', maxCount: 1};

/** Attempts tend to fail together, and their transactions would abort each other on the rate limit's one document. */
const rateLimitMutex = new Mutex();

async function claimAlert(dependencies: Dependencies, limit: RateLimit, orgId: string): Promise<boolean> {
  await rateLimitMutex.acquire();
  return tryConsumeRateLimit(dependencies, limit, orgId).finally(() => rateLimitMutex.release());
}

/**
 * An outage lasts while any e-mail of the organisation waits for the mail server. The rate limit admits one of the
 * attempts that fail in its first minutes; after them, the e-mails that are still failing show that staff were alerted.
 */
async function claimOutageAlert(dependencies: Dependencies, orgId: string): Promise<boolean> {
  const {database, getTime} = dependencies;
  const earlierFailures = await buildQuery(getOutbox(database), orgId)
    .where('failingSince', '<=', getTime() - OUTAGE_ALERT_LIMIT.windowMs)
    .limit(1)
    .get();
  return earlierFailures.empty && claimAlert(dependencies, OUTAGE_ALERT_LIMIT, orgId);
}

/**
 * Alerts staff once when an outage starts, and otherwise when an e-mail first fails and when its retries end. A burst
 * of failures gets a few alerts of their own, and then one that points to Needs attention. `entry` is as it was claimed.
 */
export async function alertAboutFailure(
  dependencies: Dependencies,
  entry: OutboxEntry,
  {failure, itemId}: RecordedFailure,
): Promise<void> {
  const {orgId} = entry;
  if (!orgId) return;
  const {kind, addressee, reason, serverReply, willRetry} = failure;
  const parameters = {kind, name: addressee?.name || addressee?.email || null, reason, serverReply};

  if (willRetry && isOutage(reason)) {
    if (entry.failingSince === null && (await claimOutageAlert(dependencies, orgId))) {
      await alertStaff(dependencies, orgId, {code: 'mail_outage', parameters, itemId});
    }
    return;
  }
  if (willRetry && entry.failure?.reason === reason) return;

  if (await claimAlert(dependencies, EMAIL_ALERT_LIMIT, orgId)) {
    await alertStaff(dependencies, orgId, {code: willRetry ? 'email_delayed' : 'email_failed', parameters, itemId});
  } else if (await claimAlert(dependencies, OVERFLOW_ALERT_LIMIT, orgId)) {
    await alertStaff(dependencies, orgId, {code: 'more_emails_failed', parameters: {}, itemId: null});
  }
}
