import type {DeliveryState} from '@postnook/domain/emails/outboxEmail';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {Clock, MailCheck, MailWarning, QrCode} from 'lucide-react';
import {findWaitingItems} from '../../items/waitingItems';
import {replaceEmail} from '../../outbox/replaceEmail';
import {waitForDelivery} from '../../outbox/waitForDelivery';
import {newCodeEmail} from '../../pickups/newCodeEmail';
import type {Dependencies} from '../../shared/dependencies';
import {LINK_LIFETIME_DAYS} from '../../shared/pageLinks';
import {Form} from '../components/Form';
import {MISSING_ITEMS_PAGE, NO_ITEMS_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {getSubmissionId} from '../submission';
import {withRateLimit, type PageRateLimit} from '../withRateLimit';

const NEW_CODE_LIMIT: PageRateLimit = {name: 'new-pickup-code', maxCount: 3, windowMs: HOUR_MS};

const RENEW_INTENT = 'renew';

/** The form of a page that `offerNewCode` shows. */
export function NewCodeOffer() {
  return (
    <Form submitLabel="E-mail me a fresh link">
      <input type="hidden" name="intent" value={RENEW_INTENT} />
    </Form>
  );
}

const FORM_PAGE: Page = {
  title: 'Get a new pickup code',
  icon: QrCode,
  content: (
    <>
      <p>We’ll e-mail you a code that covers everything that’s waiting for you. It works once, within 24 hours.</p>
      <Form submitLabel="E-mail me a new code" />
    </>
  ),
};

const EXPIRED_LINK_PAGE: Page = {
  status: 410,
  title: 'This link has expired',
  icon: Clock,
  tone: 'warning',
  content: (
    <>
      <p>Links work for {LINK_LIFETIME_DAYS} days. We can send you a fresh e-mail, with new buttons and a new code.</p>
      <NewCodeOffer />
    </>
  ),
};

const NOT_DELIVERED_PAGE: Page = {
  status: 502,
  title: 'We couldn’t send your code',
  icon: MailWarning,
  tone: 'warning',
  content: <p>It may still arrive later. You can also collect without a code: the desk can take your signature.</p>,
};

const PAGES_BY_DELIVERY_STATE: Record<DeliveryState, Page> = {
  sent: {
    title: 'Your new code is on its way',
    icon: MailCheck,
    tone: 'success',
    content: <p>Check your inbox. The e-mail has fresh buttons too, and its code works for 24 hours.</p>,
  },
  queued: {
    title: 'We’re still sending your code',
    icon: Clock,
    content: <p>Our mail is slow just now. Reload this page to check, or collect without a code at the desk.</p>,
  },
  delayed: NOT_DELIVERED_PAGE,
  failed: NOT_DELIVERED_PAGE,
  cancelled: NOT_DELIVERED_PAGE,
};

/** Shows `formPage` for a GET, and mails a new code and new links for a POST. */
export async function handleNewCodeLink(
  dependencies: Dependencies,
  pageRequest: PageRequest,
  formPage = FORM_PAGE,
): Promise<Page> {
  const {token, recipient, form} = pageRequest;
  const items = await findWaitingItems(dependencies.database, recipient.orgId, recipient.id);
  if (items.length === 0) return NO_ITEMS_PAGE;
  if (items.every(item => item.isMissing)) return MISSING_ITEMS_PAGE;
  if (!form) return formPage;

  return withRateLimit(dependencies, NEW_CODE_LIMIT, pageRequest, async () => {
    const id = getSubmissionId(dependencies, token, form);
    const content = newCodeEmail.buildContent({recipientId: recipient.id});
    await replaceEmail(dependencies, {id, orgId: recipient.orgId, content});
    return PAGES_BY_DELIVERY_STATE[await waitForDelivery(dependencies, id)];
  });
}

/** Shows `offerPage` in place of a link that has ended. Only its own form mails a code, not the link's earlier one. */
export function offerNewCode(dependencies: Dependencies, pageRequest: PageRequest, offerPage: Page): Promise<Page> {
  const form = pageRequest.form?.intent === RENEW_INTENT ? pageRequest.form : null;
  return handleNewCodeLink(dependencies, {...pageRequest, form}, offerPage);
}

export function handleExpiredLink(dependencies: Dependencies, pageRequest: PageRequest): Promise<Page> {
  return offerNewCode(dependencies, pageRequest, EXPIRED_LINK_PAGE);
}
