import type {DeliveryState} from '@postnook/domain/emails/outboxEmail';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {MailCheck, MailWarning, QrCode} from 'lucide-react';
import {buildWaitingItemsQuery} from '../../items/waitingItems';
import {enqueueEmailOnce} from '../../outbox/enqueueEmail';
import {waitForDelivery} from '../../outbox/waitForDelivery';
import {newCodeEmail} from '../../pickups/newCodeEmail';
import type {Dependencies} from '../../shared/dependencies';
import type {RateLimit} from '../../shared/rateLimit';
import {Form} from '../components/Form';
import {NO_ITEMS_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {getSubmissionEmailId} from '../submission';
import {withRateLimit} from '../withRateLimit';

const NEW_CODE_LIMIT: RateLimit = {name: 'new-pickup-code', maxCount: 3, windowMs: HOUR_MS};

const FORM_PAGE: Page = {
  title: 'Get a new pickup code',
  icon: QrCode,
  content: (
    <>
      <p>We’ll e-mail you a code that covers all your waiting packages. It works once, within 24 hours.</p>
      <Form submitLabel="E-mail me a new code" />
    </>
  ),
};

const SENT_PAGE: Page = {
  title: 'Your new code is on its way',
  icon: MailCheck,
  tone: 'success',
  content: <p>Check your inbox, and show the code at the desk within 24 hours.</p>,
};

const NOT_DELIVERED_PAGE: Page = {
  status: 502,
  title: 'We couldn’t send your code',
  icon: MailWarning,
  tone: 'warning',
  content: <p>It may still arrive later. You can also collect without a code: the desk can take your signature.</p>,
};

const PAGES_BY_DELIVERY_STATE: Record<DeliveryState, Page> = {
  queued: SENT_PAGE,
  sent: SENT_PAGE,
  delayed: NOT_DELIVERED_PAGE,
  failed: NOT_DELIVERED_PAGE,
  cancelled: NO_ITEMS_PAGE,
};

/** The code goes to the recipient's address and never onto the page, because arrival e-mails get forwarded. */
export async function handleNewCodeLink(dependencies: Dependencies, pageRequest: PageRequest): Promise<Page> {
  const {token, recipient, form} = pageRequest;
  const waitingItems = await buildWaitingItemsQuery(dependencies.database, recipient.orgId, recipient.id)
    .limit(1)
    .get();
  if (waitingItems.empty) return NO_ITEMS_PAGE;
  if (!form) return FORM_PAGE;

  return withRateLimit(dependencies, NEW_CODE_LIMIT, recipient.id, async () => {
    const id = getSubmissionEmailId(dependencies, token, form);
    const content = newCodeEmail.buildContent({recipientId: recipient.id});
    await enqueueEmailOnce(dependencies, {id, orgId: recipient.orgId, content});
    return PAGES_BY_DELIVERY_STATE[await waitForDelivery(dependencies, id)];
  });
}
