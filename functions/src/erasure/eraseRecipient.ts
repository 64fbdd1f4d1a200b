import {eraseRecipientCallable} from '@postnook/domain/erasure/callables';
import {SECOND_MS} from '@postnook/domain/shared/time';
import {defineHandler} from '../shared/handler';
import {continueErasure} from './continueErasure';
import {startErasure} from './startErasure';

/** The app shows progress after each call. */
const CALL_DURATION_MS = 2 * SECOND_MS;

export const eraseRecipient = defineHandler(eraseRecipientCallable, async (dependencies, {orgId}, request) => {
  await startErasure(dependencies, orgId, request);
  return continueErasure(dependencies, request.recipientId, CALL_DURATION_MS);
});
