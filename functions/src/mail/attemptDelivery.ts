import type {EmailFailure, Item} from '@postnook/domain/items/item';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {getOrganisation} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {findEmailItems} from './emailItems';
import {getOutbox, type OutboxEntry} from './outboxEntry';
import {recordCompletion, recordFailure} from './recordAttempt';
import {classifySendError, getLoggableFields, isReplyLost} from './sendError';
import type {Draft} from './templates/draft';

/** Longer than an attempt can take within the mailer's timeouts. */
export const LEASE_MS = 5 * MINUTE_MS;

export interface FailedAttempt {
  status: 'failed';
  /** The entry as it was claimed. */
  entry: OutboxEntry;
  failure: EmailFailure;
  /** `undefined` when the attempt failed before the e-mail was drafted. */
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

/**
 * Each attempt issues a code, and each live code is one more value that a guess can match. An error is only logged, so
 * that the caller still records the attempt.
 */
async function revokeUnsentCode({logger}: Dependencies, draft: Draft): Promise<void> {
  try {
    await draft.revokeCode?.();
  } catch (error) {
    logger.error('Revoking the code of an unsent e-mail failed', getLoggableFields(error));
  }
}

/** Claims the entry with a lease, sends it outside any transaction, and records the result. */
export async function attemptDelivery(dependencies: Dependencies, emailId: string): Promise<AttemptResult> {
  const {config, database, mailer, logger} = dependencies;
  const entry = await claimEntry(dependencies, emailId);
  if (!entry) return {status: 'skipped'};

  let items: Item[] = [];
  let draft: Draft | null = null;
  try {
    items = await findEmailItems(dependencies, entry);
    const organisation = entry.orgId ? await getOrganisation(database, entry.orgId) : null;
    // Imported on first use: React and the templates would otherwise slow the cold start of every function.
    const {composeMessage, draftEmail} = await import('./composeMessage');
    draft = await draftEmail(dependencies, organisation, items, entry.content);
    if (draft) await mailer.sendMail(await composeMessage(config, organisation, entry, draft));
  } catch (error) {
    const {kind} = entry.content;
    logger.error('E-mail delivery failed', {kind, attemptCount: entry.attemptCount, ...getLoggableFields(error)});
    if (draft && !isReplyLost(error)) await revokeUnsentCode(dependencies, draft);
    const failure = await recordFailure(dependencies, entry, items, classifySendError(error));
    const addresseeName = draft?.to.name || draft?.to.email;
    return failure ? {status: 'failed', entry, failure, addresseeName, itemId: items[0]?.id} : {status: 'skipped'};
  }

  await recordCompletion(dependencies, entry, items, draft ? 'sent' : 'cancelled');
  return draft ? {status: 'sent'} : {status: 'skipped'};
}
