import {MINUTE_MS} from '@postnook/domain/shared/time';
import type {AddressedDraft, Draft} from '../mail/draft';
import type {Dependencies} from '../shared/dependencies';
import {getEmailKind} from './emailKind';
import {alertAboutFailure} from './failureAlerts';
import {getOutbox, type OutboxEntry} from './outboxEntry';
import {recordCompletion, recordFailure, recordLostReply, type AttemptFailure} from './recordAttempt';
import {classifySendError, getLoggableFields, isReplyLost} from './sendError';

/** Longer than an attempt can take within the mailer's timeouts. */
export const LEASE_MS = 5 * MINUTE_MS;

type AttemptResult = {to?: Draft['to']} & (
  {status: 'sent'; documentIds: string[]} | {status: 'cancelled'} | {status: 'failed'; failure: AttemptFailure}
);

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

/**
 * Each live code is one more value that a guess can match. An error is only logged, so
 * that the caller still records the attempt.
 */
async function revokeUnsentCode({logger}: Dependencies, draft: Draft): Promise<void> {
  try {
    await draft.revokeCode?.();
  } catch (error) {
    logger.error('Revoking the code of an unsent e-mail failed', getLoggableFields(error));
  }
}

async function attemptDelivery(dependencies: Dependencies, entry: OutboxEntry): Promise<AttemptResult> {
  const {config, mailer, logger} = dependencies;
  let draft: AddressedDraft | undefined;
  let documentIds: string[] = [];
  let isComposed = false;
  try {
    const email = await getEmailKind(dependencies, entry).draftEmail(dependencies, entry);
    if (!email) return {status: 'cancelled'};
    ({draft, documentIds} = email);
    // Imported on first use, as the templates are.
    const {composeMessage} = await import('../mail/composeMessage');
    const message = await composeMessage(config, entry.id, email.sender, draft);
    isComposed = true;
    await mailer.sendMail(message);
    return {status: 'sent', documentIds, to: draft.to};
  } catch (error) {
    const {content, attemptCount} = entry;
    logger.error('E-mail delivery failed', {kind: content.kind, attemptCount, ...getLoggableFields(error)});
    if (isReplyLost(error)) await recordLostReply(dependencies, entry, documentIds);
    else if (draft) await revokeUnsentCode(dependencies, draft);
    const cause = isComposed ? classifySendError(error) : ({reason: 'internal', serverReply: null} as const);
    const addressee = draft ? {name: draft.to.name, email: draft.to.email} : null;
    return {status: 'failed', failure: {...cause, addressee}, to: draft?.to};
  }
}

/**
 * Claims the entry with a lease, sends it outside any transaction, and records the result. It does nothing to an entry
 * that is finished or that another attempt holds. After an exception the entry is still pending, for the retry job.
 */
export async function deliverEmail(dependencies: Dependencies, emailId: string): Promise<void> {
  const entry = await claimEntry(dependencies, emailId);
  if (!entry) return;

  const result = await attemptDelivery(dependencies, entry);
  if (result.status !== 'failed') return recordCompletion(dependencies, entry, result, result.to);
  const recordedFailure = await recordFailure(dependencies, entry, result.failure, result.to);
  if (recordedFailure) await alertAboutFailure(dependencies, entry, recordedFailure);
}
