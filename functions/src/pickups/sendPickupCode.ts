import {sendPickupCodeCallable} from '@postnook/domain/pickups/callables';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {findWaitingItems} from '../items/waitingItems';
import {replaceEmail} from '../outbox/replaceEmail';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit, type RateLimit} from '../shared/rateLimit';
import {newCodeEmail} from './newCodeEmail';

/** Each live code is one more value that a guess can match. */
const NEW_CODE_LIMIT: RateLimit = {name: 'staff_pickup_code', maxCount: 5, windowMs: HOUR_MS};

export const sendPickupCode = defineHandler(
  sendPickupCodeCallable,
  async (dependencies, {orgId}, {emailId, recipientId}) => {
    getOwnedDocument(await dependencies.database.recipients.doc(recipientId).get(), orgId);
    const items = await findWaitingItems(dependencies.database, orgId, recipientId);
    if (!items.some(item => !item.isMissing)) return {isQueued: false};

    await consumeRateLimit(dependencies, NEW_CODE_LIMIT, recipientId, emailId);
    const id = `new-code-${recipientId}-${emailId}`;
    await replaceEmail(dependencies, {id, orgId, content: newCodeEmail.buildContent({recipientId})});
    return {isQueued: true};
  },
);
