import {getItemNoun} from '@postnook/domain/notifications/template';
import {REQUEST_TYPE_LABELS, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {Check, Inbox, PackageCheck, UserRoundX} from 'lucide-react';
import {formatDate} from '../../mail/format';
import {ItemSummary, type ItemSummaryProps} from '../components/ItemSummary';
import type {Page} from '../page';

export const CLOSED_ITEM_PAGE: Page = {
  title: 'This item is already handled',
  icon: PackageCheck,
  tone: 'success',
  content: <p>It has left the mailroom, so there’s nothing more to do. If that surprises you, contact the mailroom.</p>,
};

export const REASSIGNED_ITEM_PAGE: Page = {
  status: 410,
  title: 'This link no longer applies',
  icon: UserRoundX,
  tone: 'warning',
  content: <p>We corrected who this is for after we wrote to you. If it’s yours, you’ll get a new e-mail.</p>,
};

function RequestDetails({request, timeZone}: {request: ActionRequest; timeZone: string}) {
  return (
    <dl>
      <dt>Request</dt>
      <dd>{REQUEST_TYPE_LABELS[request.type]}</dd>
      {request.type === 'hold' && (
        <>
          <dt>Until</dt>
          <dd>{request.holdUntil ? formatDate(request.holdUntil, timeZone) : 'You collect it'}</dd>
        </>
      )}
      {request.forwardAddress && (
        <>
          <dt>To</dt>
          <dd>{request.forwardAddress}</dd>
        </>
      )}
      <dt>Status</dt>
      <dd>{request.status === 'accepted' ? 'Accepted, in progress' : 'Waiting for the mailroom'}</dd>
    </dl>
  );
}

export function buildRequestSentPage(request: ActionRequest, summary: ItemSummaryProps): Page {
  return {
    title: 'Request sent',
    icon: Check,
    tone: 'success',
    content: (
      <>
        <p>The mailroom has it, and will e-mail you the answer. You can close this page.</p>
        <ItemSummary {...summary} />
        <RequestDetails request={request} timeZone={summary.timeZone} />
      </>
    ),
  };
}

export function buildAlreadyRequestedPage(request: ActionRequest, summary: ItemSummaryProps): Page {
  return {
    title: 'We already have your request',
    icon: Inbox,
    content: (
      <>
        <p>A {getItemNoun([summary.item])} can have one request at a time. To change this one, contact the mailroom.</p>
        <ItemSummary {...summary} />
        <RequestDetails request={request} timeZone={summary.timeZone} />
      </>
    ),
  };
}
