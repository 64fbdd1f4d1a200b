import {setTimeout} from 'node:timers/promises';
import {getDeliveryState, type DeliveryState} from '@postnook/domain/emails/outboxEmail';
import {SECOND_MS} from '@postnook/domain/shared/time';
import type {Dependencies} from '../shared/dependencies';
import {getOutbox} from './outboxEntry';

/** Covers a cold start of the trigger and one SMTP exchange. */
export const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;
const POLL_INTERVAL_MS = 200;

/**
 * Resolves to the e-mail's state once its attempt has ended, or to `queued` after `deliveryTimeoutMs`. It is for a
 * call whose only result is the e-mail; nothing at the counter waits for SMTP. It polls, because a listener on the
 * Firestore emulator can miss the update.
 */
export async function waitForDelivery(dependencies: Dependencies, emailId: string): Promise<DeliveryState> {
  const reference = getOutbox(dependencies.database).doc(emailId);
  const timeoutSignal = AbortSignal.timeout(dependencies.deliveryTimeoutMs);
  while (true) {
    const entry = (await reference.get()).data();
    const state = entry ? getDeliveryState(entry) : 'queued';
    if (state !== 'queued' || timeoutSignal.aborted) return state;
    await setTimeout(POLL_INTERVAL_MS);
  }
}
