import {computeHmac} from '../shared/codes';
import type {Dependencies} from '../shared/dependencies';
import type {PageToken} from '../shared/pageLinks';

export const SUBMISSION_ID_FIELD = 'submissionId';

/**
 * Returns the outbox id for the e-mail that a form asks for. Each rendering of a form has its own submission id, so a
 * double press or a reload sends one e-mail.
 */
export function getSubmissionEmailId({config}: Dependencies, token: PageToken, form: Record<string, string>): string {
  return computeHmac(config, 'page-submission', token.id, JSON.stringify(form));
}
