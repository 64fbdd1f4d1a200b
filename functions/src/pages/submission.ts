import {computeHmac} from '../shared/codes';
import type {Dependencies} from '../shared/dependencies';
import type {PageToken} from '../shared/pageLinks';

export const SUBMISSION_ID_FIELD = 'submissionId';

/**
 * Returns the id for what a form creates, such as an e-mail or a request. Each rendering of a form has its own random
 * field, so a double press or a reload has the same id.
 */
export function getSubmissionId({config}: Dependencies, token: PageToken, form: Record<string, string>): string {
  return computeHmac(config, 'page-submission', token.id, JSON.stringify(form));
}
