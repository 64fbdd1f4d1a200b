import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {getItemNoun} from '@postnook/domain/notifications/template';
import {REQUEST_TYPE_LABELS, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {Section} from 'react-email';
import {resolveMergedRecipient} from '../items/mergedRecipient';
import {listCollectionPoints} from '../mail/collectionPoints';
import {CollectionPoints} from '../mail/components/CollectionPoints';
import {DetailsPanel, Paragraph, PrimaryButton, Title} from '../mail/components/elements';
import {ForwardingDetails} from '../mail/components/ForwardingDetails';
import {ItemSummary, loadItemSummary} from '../mail/components/ItemSummary';
import {Photo} from '../mail/components/Photo';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatDate, formatGreeting} from '../mail/format';
import {getOwnedDocument} from '../shared/database';
import {createPageUrl} from '../shared/pageLinks';
import {loadScan} from './loadScan';

function getScanWording(pageCount: number, noun: string, isAttached: boolean) {
  if (!isAttached) {
    return {
      subject: 'Your scan is no longer available',
      sentence: `we scanned your ${noun}, but the pages were deleted at the end of our retention period, before this e-mail could reach you.`,
    };
  }
  return {
    subject: 'Here is the scan you asked for',
    sentence: `we scanned your ${noun}. The attached PDF has ${pageCount === 1 ? '1 page' : `${pageCount} pages`}.`,
  };
}

function getWording(request: ActionRequest, noun: string, timeZone: string, hasScan: boolean) {
  const {status, type, holdUntil, pageCount} = request;
  if (status === 'declined') {
    return {
      subject: `Your ${REQUEST_TYPE_LABELS[type]} request was declined`,
      sentence: `we had to decline your ${REQUEST_TYPE_LABELS[type]} request for this ${noun}.`,
    };
  }
  if (status === 'cancelled') {
    return {
      subject: `A ${REQUEST_TYPE_LABELS[type]} request was cancelled`,
      sentence:
        'we corrected your e-mail address, and cancelled this request because it came from the old one. If it was yours, please ask again.',
    };
  }
  switch (type) {
    case 'hold':
      return {
        subject: `Your ${noun} is on hold`,
        sentence: `we will keep this ${noun} ${holdUntil ? `until ${formatDate(holdUntil, timeZone)}` : 'until you collect it'}.`,
      };
    case 'forward':
      return {subject: `Your ${noun} has been forwarded`, sentence: `this ${noun} is on its way to you.`};
    case 'discard':
      return {subject: `Your ${noun} has been discarded`, sentence: `we have discarded this ${noun}, as you asked.`};
    case 'snap_send':
      return getScanWording(pageCount, noun, hasScan);
  }
}

export async function draftRequestResolvedEmail(
  context: DraftContext,
  {requestId}: {requestId: string},
  [item]: Item[],
): Promise<Draft | null> {
  const {dependencies, organisation} = context;
  const snapshot = await dependencies.database.actionRequests.doc(requestId).get();
  const request = await resolveMergedRecipient(dependencies, getOwnedDocument(snapshot, organisation.id));
  // Staff have since found that the item is someone else's, so its photos must not go to the earlier recipient.
  if (item?.recipientId !== request.recipientId) return null;

  const [recipient, summary, scan] = await Promise.all([
    getRecipient(context, request.recipientId),
    loadItemSummary(context, item),
    loadScan(context, request),
  ]);
  const itemsUrl = await createPageUrl(dependencies, recipient, {page: 'items'});
  const {subject, sentence} = getWording(request, getItemNoun([item]), organisation.timeZone, scan !== null);
  const greeting = formatGreeting(recipient, sentence);
  const isForwarded = request.status === 'completed' && request.type === 'forward';

  return {
    to: recipient,
    subject,
    preview: greeting,
    attachments: [summary.thumbnail, ...(scan ? [scan.firstPage, scan.pdf] : [])],
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        {request.reason && <DetailsPanel details={[['Reason', request.reason]]} />}
        {isForwarded && <ForwardingDetails forwarding={request} />}
        {scan && <Photo image={scan.firstPage} alt="The first page" />}
        <ItemSummary summary={summary} />
        {!isClosedStatus(item.status) && (
          <Section style={{marginTop: 16}}>
            <CollectionPoints points={listCollectionPoints(organisation, [item])} />
            <PrimaryButton href={itemsUrl}>See what’s waiting</PrimaryButton>
          </Section>
        )}
      </>
    ),
  };
}
