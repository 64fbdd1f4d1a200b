import {verifyPickupCodeCallable} from '@postnook/domain/pickups/callables';
import {defineHandler} from '../shared/handler';
import {checkPickupCode} from './codeCheck';
import {readPickupParties} from './pickupParties';

export const verifyPickupCode = defineHandler(verifyPickupCodeCallable, (dependencies, caller, request) =>
  dependencies.database.firestore.runTransaction(async transaction => {
    const parties = await readPickupParties(dependencies, transaction, caller.orgId, request);
    const {code, mailroomId} = request;
    return checkPickupCode(dependencies, transaction, parties, {code, mailroomIds: mailroomId ? [mailroomId] : []});
  }),
);
