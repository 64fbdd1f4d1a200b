import {sendBrandingTestCallable} from '@postnook/domain/organisations/callables';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {replaceEmail} from '../outbox/replaceEmail';
import {waitForDelivery} from '../outbox/waitForDelivery';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit} from '../shared/rateLimit';
import {brandingTestEmail} from './brandingTestEmail';

const TEST_EMAIL_LIMIT = {name: 'brandingTest', maxCount: 20, windowMs: HOUR_MS};

export const sendBrandingTest = defineHandler(sendBrandingTestCallable, async (dependencies, caller, {emailId}) => {
  await consumeRateLimit(dependencies, TEST_EMAIL_LIMIT, caller.id, emailId);
  const id = `branding-test-${caller.id}-${emailId}`;
  const content = brandingTestEmail.buildContent({staffId: caller.id});
  await replaceEmail(dependencies, {id, orgId: caller.orgId, content});
  return {delivery: await waitForDelivery(dependencies, id)};
});
