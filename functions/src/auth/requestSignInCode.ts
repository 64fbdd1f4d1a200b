import {requestSignInCodeCallable} from '@postnook/domain/auth/callables';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import {enqueueEmailOnce} from '../outbox/enqueueEmail';
import {defineHandler} from '../shared/handler';
import {consumeRateLimit, type RateLimit} from '../shared/rateLimit';
import {padResponseTime} from '../shared/responseTime';
import {findCodeSignInAccount} from './findCodeSignInAccount';
import {signInCodeEmail} from './signInCodeEmail';

const BURST_LIMIT: RateLimit = {name: 'signInCodeBurst', maxCount: 4, windowMs: 15 * MINUTE_MS};
const DAILY_LIMIT: RateLimit = {name: 'signInCodeDaily', maxCount: 12, windowMs: DAY_MS};

export const requestSignInCode = defineHandler(
  requestSignInCodeCallable,
  async (dependencies, _caller, {emailId, email}) => {
    // The limits also count unknown addresses, so that a refusal does not show which addresses have an account.
    await consumeRateLimit(dependencies, BURST_LIMIT, email, emailId);
    await consumeRateLimit(dependencies, DAILY_LIMIT, email, emailId);

    const startedAt = dependencies.getTime();
    const account = await findCodeSignInAccount(dependencies, email);
    if (account) {
      await enqueueEmailOnce(dependencies, {
        id: `sign-in-code-${account.uid}-${emailId}`,
        orgId: account.staffUser?.orgId ?? null,
        content: signInCodeEmail.buildContent({uid: account.uid}),
      });
    }
    await padResponseTime(dependencies, startedAt);
    return {};
  },
);
