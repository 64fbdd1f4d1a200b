import {HOUR_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {alertStaff, type Alert} from '../alerts/alertStaff';
import type {Dependencies} from '../shared/dependencies';
import {tryConsumeRateLimit, type RateLimit} from '../shared/rateLimit';
import type {FailedAttempt} from './attemptDelivery';
import type {EmailKind} from './emailContent';
import {getOutbox} from './outboxEntry';
import {isMailboxRefusal} from './sendError';

const OUTAGE_ALERT_LIMIT: RateLimit = {name: 'mail-outage-alert', maxCount: 1, windowMs: 5 * MINUTE_MS};
const SAME_REPLY_ALERT_LIMIT: RateLimit = {name: 'mail-refusal-alert', maxCount: 1, windowMs: HOUR_MS};
const MAX_LISTED_EMAIL_COUNT = 5;

const EMAIL_LABELS: Record<EmailKind, string> = {
  arrival: 'arrival notice',
  reminder: 'reminder',
  new_code: 'new pickup code',
  request_resolved: 'answer to a request',
  pickup_receipt: 'pickup receipt',
  outbound_sent: 'outbound confirmation',
  pickup_person_confirmation: 'pickup person confirmation',
  pickup_person_changed: 'pickup person notice',
  invitation: 'invitation',
  sign_in_code: 'sign-in code',
  support_request: 'support request',
  branding_test: 'test e-mail',
};

function listEmails(attempts: FailedAttempt[]): string {
  const descriptions = attempts
    .slice(0, MAX_LISTED_EMAIL_COUNT)
    .map(({entry, addresseeName}) => `the ${EMAIL_LABELS[entry.content.kind]} to ${addresseeName ?? 'a recipient'}`);
  const unlistedCount = attempts.length - descriptions.length;
  if (unlistedCount > 0) descriptions.push(`${unlistedCount} more`);
  return new Intl.ListFormat('en-GB').format(descriptions);
}

/** The reply tells a wrong address from a fault in the mail server's set-up. */
function quoteServerReply(attempts: FailedAttempt[]): string {
  const serverReply = attempts[0]?.failure.serverReply;
  return serverReply ? ` (“${serverReply}”)` : '';
}

function findItemId(attempts: FailedAttempt[]): string | undefined {
  return attempts.find(attempt => attempt.itemId)?.itemId;
}

function buildFinalFailureAlert(attempts: FailedAttempt[]): Alert {
  const isRejected = attempts.every(({failure}) => failure.reason === 'rejected');
  const problem = isRejected ? 'The mail server refused' : 'Postnook has stopped trying to send';
  return {
    title: attempts.length === 1 ? 'An e-mail was not delivered' : `${attempts.length} e-mails were not delivered`,
    body: `${problem} ${listEmails(attempts)}${quoteServerReply(attempts)}. Send it again or tell them in person.`,
    itemId: findItemId(attempts),
  };
}

function buildOutageAlert(attempts: FailedAttempt[]): Alert {
  return {
    title: 'E-mails are delayed',
    body: `The mail server has not accepted ${listEmails(attempts)}${quoteServerReply(attempts)}. Postnook will keep trying.`,
    itemId: findItemId(attempts),
  };
}

/**
 * An outage lasts while any e-mail of the organisation waits for a retry. The rate limit admits one of the calls that
 * fail in its first minutes; after them, the e-mails that are still failing show that staff were alerted.
 */
async function claimOutageAlert(dependencies: Dependencies, orgId: string): Promise<boolean> {
  const {database, getTime} = dependencies;
  const earlierFailures = await getOutbox(database)
    .where('orgId', '==', orgId)
    .where('failingSince', '<=', getTime() - OUTAGE_ALERT_LIMIT.windowMs)
    .limit(1)
    .get();
  return earlierFailures.empty && tryConsumeRateLimit(dependencies, OUTAGE_ALERT_LIMIT, orgId);
}

/** A server that refuses every e-mail gives each the same reply, which staff need to hear once. */
async function claimFinalFailureAlert(dependencies: Dependencies, orgId: string, attempts: FailedAttempt[]) {
  const [reply, ...otherReplies] = new Set(attempts.map(({failure}) => failure.serverReply));
  if (!reply || otherReplies.length > 0 || isMailboxRefusal(reply)) return true;
  return tryConsumeRateLimit(dependencies, SAME_REPLY_ALERT_LIMIT, `${orgId} ${reply}`);
}

/** Raises for each organisation one alert for all the final failures in `attempts`, and one when an outage starts. */
export async function alertAboutFailures(dependencies: Dependencies, attempts: FailedAttempt[]): Promise<void> {
  for (const orgId of new Set(attempts.flatMap(({entry}) => entry.orgId ?? []))) {
    const ownAttempts = attempts.filter(({entry}) => entry.orgId === orgId);
    const finalAttempts = ownAttempts.filter(({failure}) => !failure.willRetry);
    const newlyDelayedAttempts = ownAttempts.filter(({entry, failure}) => failure.willRetry && !entry.failingSince);

    if (finalAttempts.length > 0 && (await claimFinalFailureAlert(dependencies, orgId, finalAttempts))) {
      await alertStaff(dependencies, orgId, buildFinalFailureAlert(finalAttempts));
    }
    if (newlyDelayedAttempts.length > 0 && (await claimOutageAlert(dependencies, orgId))) {
      await alertStaff(dependencies, orgId, buildOutageAlert(newlyDelayedAttempts));
    }
  }
}
