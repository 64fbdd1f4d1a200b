import {sendPickupCodeCallable} from '@postnook/domain/pickups/callables';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {sendEmail} from '../mail/outbox';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit, type RateLimit} from '../shared/rateLimit';

/** Each live code is one more value that a guess can match. */
const NEW_CODE_LIMIT: RateLimit = {name: 'staff_pickup_code', maxCount: 5, windowMs: HOUR_MS};

export const sendPickupCode = defineHandler(
  sendPickupCodeCallable,
  async (dependencies, {orgId}, {emailId, recipientId}) => {
    getOwnedDocument(await dependencies.database.recipients.doc(recipientId).get(), orgId);
    await consumeRateLimit(dependencies, NEW_CODE_LIMIT, recipientId);
    const id = `new-code-${recipientId}-${emailId}`;
    return sendEmail(dependencies, {id, orgId, content: {kind: 'new_code', recipientId}});
  },
);
