import {HOUR_MS} from '@postnook/domain/shared/time';
import {MailCheck} from 'lucide-react';
import type {EmailContent} from '../outbox/outboxEntry';
import {replaceEmail} from '../outbox/replaceEmail';
import type {Dependencies} from '../shared/dependencies';
import type {Page, PageRequest} from './page';
import {getSubmissionId} from './submission';
import {withRateLimit, type PageRateLimit} from './withRateLimit';

const CONFIRMATION_LIMIT: PageRateLimit = {name: 'confirmation', maxCount: 5, windowMs: HOUR_MS};

const CONFIRMATION_SENT_PAGE: Page = {
  title: 'Check your inbox to confirm',
  icon: MailCheck,
  tone: 'success',
  content: <p>We’ve sent you a link. Nothing changes until you confirm it.</p>,
};

/** Mails the recipient the link that confirms a submitted form. A reload sends nothing more. */
export function requestConfirmation(
  dependencies: Dependencies,
  pageRequest: PageRequest,
  content: EmailContent,
): Promise<Page> {
  const {token, recipient, form} = pageRequest;
  return withRateLimit(dependencies, CONFIRMATION_LIMIT, pageRequest, async () => {
    const id = getSubmissionId(dependencies, token, form ?? {});
    await replaceEmail(dependencies, {id, orgId: recipient.orgId, content});
    return CONFIRMATION_SENT_PAGE;
  });
}
