import {sendBrandingTestCallable} from '@postnook/domain/organisations/callables';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {sendEmail} from '../mail/outbox';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit} from '../shared/rateLimit';

const TEST_EMAIL_LIMIT = {name: 'brandingTest', maxCount: 20, windowMs: HOUR_MS};

export const sendBrandingTest = defineHandler(sendBrandingTestCallable, async (dependencies, caller, {emailId}) => {
  await consumeRateLimit(dependencies, TEST_EMAIL_LIMIT, caller.id);
  const {failedCount} = await sendEmail(dependencies, {
    id: `branding-test-${caller.id}-${emailId}`,
    orgId: caller.orgId,
    content: {kind: 'branding_test', staffId: caller.id},
  });
  return {hasFailed: failedCount > 0};
});
