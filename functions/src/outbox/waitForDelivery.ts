import {setTimeout} from 'node:timers/promises';
import {getDeliveryState, type DeliveryState} from '@postnook/domain/emails/outboxEmail';
import {SECOND_MS} from '@postnook/domain/shared/time';
import type {Dependencies} from '../shared/dependencies';
import {getOutbox} from './outboxEntry';

/** Covers a cold start of the trigger and one SMTP exchange. */
export const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;
const POLL_INTERVAL_MS = 200;

/** A failed read counts as `queued`: the e-mail is already in the outbox, so the call must not fail. */
async function readDeliveryState({database, logger}: Dependencies, emailId: string): Promise<DeliveryState> {
  try {
    const entry = (await getOutbox(database).doc(emailId).get()).data();
    return entry ? getDeliveryState(entry) : 'queued';
  } catch (error) {
    logger.error('Reading an outbox entry failed', {emailId, error: String(error)});
    return 'queued';
  }
}

/**
 * Resolves to the e-mail's state once its attempt has ended, or to `queued` after `deliveryTimeoutMs`. It is for a
 * call whose only result is the e-mail; nothing at the counter waits for SMTP. It polls, because a listener on the
 * Firestore emulator can miss the update.
 */
export async function waitForDelivery(dependencies: Dependencies, emailId: string): Promise<DeliveryState> {
  const timeoutSignal = AbortSignal.timeout(dependencies.deliveryTimeoutMs);
  while (true) {
    const state = await readDeliveryState(dependencies, emailId);
    if (state !== 'queued' || timeoutSignal.aborted) return state;
    await setTimeout(POLL_INTERVAL_MS);
  }
}
