import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {getItemNoun} from '@postnook/domain/notifications/template';
import {REQUEST_TYPE_LABELS, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {Img, Section} from 'react-email';
import {DetailsPanel, Paragraph, PrimaryButton, Title} from '../mail/components/elements';
import {ItemSummary, loadItemSummary} from '../mail/components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatDate, formatGreeting} from '../mail/format';
import {findPhoto, getImageSource} from '../mail/images';
import {getOwnedDocument} from '../shared/database';
import {createPageUrl} from '../shared/pageLinks';

/** The width of the layout's content, for mail clients that ignore a percentage. */
const PHOTO_WIDTH = 488;

function getWording({status, type, holdUntil}: ActionRequest, noun: string, timeZone: string) {
  if (status === 'declined') {
    return {
      subject: `Your ${REQUEST_TYPE_LABELS[type]} request was declined`,
      sentence: `we could not do what you asked for this ${noun}.`,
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
      return {subject: 'Here is the photo you asked for', sentence: `we took this photo of your ${noun}.`};
  }
}

export async function draftRequestResolvedEmail(
  context: DraftContext,
  {requestId}: {requestId: string},
  [item]: Item[],
): Promise<Draft | null> {
  const {dependencies, organisation} = context;
  const request = getOwnedDocument(await dependencies.database.actionRequests.doc(requestId).get(), organisation.id);
  // Staff have since found that the item is someone else's, so its photos must not go to the earlier recipient.
  if (item?.recipientId !== request.recipientId) return null;

  const [recipient, summary, photo] = await Promise.all([
    getRecipient(context, request.recipientId),
    loadItemSummary(context, item),
    findPhoto(context, 'photo', request.resultPhotoKey),
  ]);
  const itemsUrl = await createPageUrl(dependencies, recipient, {page: 'items'});
  const {subject, sentence} = getWording(request, getItemNoun([item]), organisation.timeZone);
  const greeting = formatGreeting(recipient, sentence);
  const isForwarded = request.status === 'completed' && request.type === 'forward';

  return {
    to: recipient,
    subject,
    preview: greeting,
    attachments: [photo, summary.thumbnail],
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        {request.reason && <DetailsPanel details={[['Reason', request.reason]]} />}
        {isForwarded && <DetailsPanel details={[['Forwarded to', request.forwardAddress]]} />}
        {photo && (
          <Img
            src={getImageSource(photo)}
            alt={`Photo of your ${getItemNoun([item])}`}
            width={PHOTO_WIDTH}
            style={{width: '100%', marginBottom: 16, borderRadius: 12}}
          />
        )}
        <ItemSummary summary={summary} />
        {!isClosedStatus(item.status) && (
          <Section style={{marginTop: 16}}>
            <PrimaryButton href={itemsUrl}>See what’s waiting</PrimaryButton>
          </Section>
        )}
      </>
    ),
  };
}
