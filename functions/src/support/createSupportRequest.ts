import {AppError} from '@postnook/domain/shared/errors';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {createSupportRequestCallable} from '@postnook/domain/support/callables';
import {supportRequestSchema, type SupportRequest} from '@postnook/domain/support/supportRequest';
import {enqueueEmail} from '../outbox/enqueueEmail';
import {requeueEmail} from '../outbox/undeliveredEmails';
import {waitForDelivery} from '../outbox/waitForDelivery';
import {findStaffCaller, type StaffCaller} from '../shared/caller';
import {computeHmac} from '../shared/codes';
import {getCollection} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit, type RateLimit} from '../shared/rateLimit';
import {supportRequestEmail} from './supportRequestEmail';

const STAFF_LIMIT: RateLimit = {name: 'supportRequestsByStaff', maxCount: 5, windowMs: HOUR_MS};
const ADDRESS_LIMIT: RateLimit = {name: 'supportRequestsByAddress', maxCount: 5, windowMs: HOUR_MS};
/** Anyone can type a new address for each request, so all senders without an organisation also share one limit. */
const UNVERIFIED_LIMIT: RateLimit = {name: 'supportRequestsUnverified', maxCount: 200, windowMs: HOUR_MS};

const REFERENCE_LENGTH = 8;

async function consumeRateLimits(
  dependencies: Dependencies,
  staffCaller: StaffCaller | undefined,
  {id, email}: SupportRequest,
) {
  if (staffCaller) return consumeRateLimit(dependencies, STAFF_LIMIT, staffCaller.id, id);
  await consumeRateLimit(dependencies, ADDRESS_LIMIT, email, id);
  await consumeRateLimit(dependencies, UNVERIFIED_LIMIT, 'all', id);
}

export const createSupportRequest = defineHandler(
  createSupportRequestCallable,
  async (dependencies, identity, {supportRequestId: id, ...form}) => {
    const {database, config, getTime} = dependencies;
    const staffCaller = identity && (await findStaffCaller(database, identity));
    const supportRequest: SupportRequest = {
      ...form,
      id,
      orgId: staffCaller?.orgId ?? null,
      email: staffCaller?.email ?? form.email,
      reference: `PN-${computeHmac(config, 'supportReference', id).slice(0, REFERENCE_LENGTH).toUpperCase()}`,
      createdAt: getTime(),
    };
    await consumeRateLimits(dependencies, staffCaller, supportRequest);

    const documentReference = getCollection(database.firestore, 'supportRequests', supportRequestSchema).doc(id);
    const emailId = `support-${id}`;
    const isRepeat = await database.firestore.runTransaction(async transaction => {
      const existing = (await transaction.get(documentReference)).data();
      if (existing) {
        if (existing.email === supportRequest.email) return true;
        throw new AppError('not_found', `Support request ${id} belongs to another sender`);
      }
      transaction.create(documentReference, supportRequest);
      const content = supportRequestEmail.buildContent({supportRequestId: id});
      enqueueEmail(dependencies, transaction, {id: emailId, orgId: supportRequest.orgId, content});
      return false;
    });

    if (isRepeat) await requeueEmail(dependencies, emailId);
    return {reference: supportRequest.reference, delivery: await waitForDelivery(dependencies, emailId)};
  },
);
