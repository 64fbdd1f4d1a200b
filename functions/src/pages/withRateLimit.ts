import {hasErrorCode} from '@postnook/domain/shared/errors';
import type {Dependencies} from '../shared/dependencies';
import {consumeRateLimit, type RateLimit} from '../shared/rateLimit';
import {buildRateLimitPage} from './noticePages';
import type {Page, PageRequest} from './page';
import {getSubmissionId} from './submission';

export interface PageRateLimit extends RateLimit {
  /** What to do instead of asking again. The default is for a form that sends an e-mail. */
  advice?: string;
}

/**
 * Runs `handleSubmission` unless the recipient has exceeded `limit`, in which case the page says how long to wait. A
 * reload counts once.
 */
export async function withRateLimit(
  dependencies: Dependencies,
  limit: PageRateLimit,
  {token, recipient, form}: PageRequest,
  handleSubmission: () => Promise<Page>,
): Promise<Page> {
  try {
    await consumeRateLimit(dependencies, limit, recipient.id, getSubmissionId(dependencies, token, form ?? {}));
  } catch (error) {
    if (hasErrorCode(error, 'rate_limited')) return buildRateLimitPage(Number(error.parameters.count), limit.advice);
    throw error;
  }
  return handleSubmission();
}
