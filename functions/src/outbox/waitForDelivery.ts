import {getDeliveryState, type DeliveryState} from '@postnook/domain/emails/outboxEmail';
import {SECOND_MS} from '@postnook/domain/shared/time';
import type {Dependencies} from '../shared/dependencies';
import {getOutbox} from './outboxEntry';

/** Covers a cold start of the trigger and one SMTP exchange. */
export const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Resolves to the e-mail's state once its attempt has ended, or to `queued` after `deliveryTimeoutMs`. It is for a
 * call whose only result is the e-mail; nothing at the counter waits for SMTP.
 */
export function waitForDelivery(dependencies: Dependencies, emailId: string): Promise<DeliveryState> {
  const {database, deliveryTimeoutMs, logger} = dependencies;
  return new Promise(resolve => {
    const timer = setTimeout(() => finishWaiting('queued'), deliveryTimeoutMs);
    const unsubscribe = getOutbox(database)
      .doc(emailId)
      .onSnapshot(
        snapshot => {
          const entry = snapshot.data();
          if (entry && getDeliveryState(entry) !== 'queued') finishWaiting(getDeliveryState(entry));
        },
        error => logger.error('Listening to an outbox entry failed', {emailId, error: String(error)}),
      );

    function finishWaiting(state: DeliveryState): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(state);
    }
  });
}
