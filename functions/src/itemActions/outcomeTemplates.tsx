import type {Item} from '@postnook/domain/items/item';
import {getItemNoun} from '@postnook/domain/notifications/template';
import type {ItemStatus} from '@postnook/domain/items/status';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import {uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {listCollectionPoints} from '../mail/collectionPoints';
import {CollectionPoints} from '../mail/components/CollectionPoints';
import {Caption, DetailsPanel, Paragraph, PrimaryButton, Title} from '../mail/components/elements';
import {ForwardingDetails} from '../mail/components/ForwardingDetails';
import {ItemList, loadItemSummaries} from '../mail/components/ItemList';
import {MAX_LISTED_ITEM_COUNT, type ItemSummaryData} from '../mail/components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatArrivalDate, formatDate, formatGreeting, formatList} from '../mail/format';
import {getReadableDocuments} from '../shared/collection';
import {createPageUrl} from '../shared/pageLinks';
import type {OutcomeContent} from './outcomeEmails';

const PARTICIPLES_BY_STATUS: Partial<Record<ItemStatus, string>> = {
  returned: 'returned to the sender',
  discarded: 'discarded',
  forwarded: 'forwarded',
};

/** Returns the sentence that answers the ended requests, or `null` when there are none. */
async function describeEndedRequests({dependencies: {database}}: DraftContext, requestIds: string[]) {
  const requests = getReadableDocuments(await Promise.all(requestIds.map(id => database.actionRequests.doc(id).get())));
  if (requests.length === 0) return null;
  const labels = formatList(uniq(requests.map(({type}) => REQUEST_TYPE_LABELS[type])));
  return `This also ends your ${labels} ${requests.length === 1 ? 'request' : 'requests'}.`;
}

interface OutcomeEmail {
  recipient: Recipient;
  subject: string;
  /** Follows the greeting. */
  sentence: string;
  /** Shows above the list of items. */
  details?: ReactNode;
  summaries: ItemSummaryData[];
  itemCount: number;
  /** Shows below the list of items. */
  closing: ReactNode;
}

async function draftOutcomeEmail(
  context: DraftContext,
  {requestIds}: OutcomeContent,
  {recipient, subject, sentence, details, summaries, itemCount, closing}: OutcomeEmail,
): Promise<Draft> {
  const greeting = formatGreeting(recipient, sentence);
  const requestSentence = await describeEndedRequests(context, requestIds);
  return {
    to: recipient,
    subject,
    preview: greeting,
    attachments: summaries.map(summary => summary.thumbnail),
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        {requestSentence && <Paragraph>{requestSentence}</Paragraph>}
        {details}
        <ItemList summaries={summaries} itemCount={itemCount} />
        {closing}
      </>
    ),
  };
}

/** `enqueueOutcomeEmails` groups `items` by status and forwarding address. */
export async function draftItemClosedEmail(
  context: DraftContext,
  content: OutcomeContent,
  items: Item[],
): Promise<Draft | null> {
  const [firstItem] = items;
  if (!firstItem) return null;
  const [recipient, summaries] = await Promise.all([
    getRecipient(context, content.recipientId),
    loadItemSummaries(context, items),
  ]);
  const isSingle = items.length === 1;
  const noun = getItemNoun(items);
  const participle = PARTICIPLES_BY_STATUS[firstItem.status] ?? 'taken off our list';

  return draftOutcomeEmail(context, content, {
    recipient,
    subject: `${isSingle ? `Your ${noun} has` : `${items.length} of your ${noun}s have`} been ${participle}`,
    sentence: `${isSingle ? `this ${noun} is` : `these ${noun}s are`} no longer waiting for you at ${context.organisation.name}.`,
    details: <ForwardingDetails forwarding={firstItem} />,
    summaries,
    itemCount: items.length,
    closing: <Caption>Not what you expected? Reply to this e-mail to reach the desk.</Caption>,
  });
}

/** The items are someone else's, so it names only their carrier and day, and shows no label. */
export async function draftItemReassignedEmail(context: DraftContext, content: OutcomeContent): Promise<Draft | null> {
  const {dependencies, organisation} = context;
  const [recipient, snapshots] = await Promise.all([
    getRecipient(context, content.recipientId),
    Promise.all(content.itemIds.map(id => dependencies.database.items.doc(id).get())),
  ]);
  const items = getReadableDocuments(snapshots).filter(item => item.recipientId !== recipient.id);
  if (items.length === 0) return null;
  const isSingle = items.length === 1;
  const noun = getItemNoun(items);

  return draftOutcomeEmail(context, content, {
    recipient,
    subject: `Correction: ${isSingle ? `that ${noun} isn’t` : `those ${noun}s aren’t`} yours`,
    sentence: `we told you about ${isSingle ? `this ${noun}` : `these ${noun}s`} by mistake. We’re sorry for the mix-up.`,
    summaries: items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => ({
      title: item.carrier ?? (item.isLetter ? 'Letter' : 'Package'),
      detail: formatArrivalDate(item, organisation.timeZone),
      thumbnail: null,
    })),
    itemCount: items.length,
    closing: <Caption>Were you expecting it? Reply to this e-mail to reach the desk.</Caption>,
  });
}

export async function draftHoldChangedEmail(
  context: DraftContext,
  content: OutcomeContent,
  items: Item[],
): Promise<Draft | null> {
  if (items.length === 0) return null;
  const {dependencies, organisation} = context;
  const [recipient, summaries] = await Promise.all([
    getRecipient(context, content.recipientId),
    loadItemSummaries(context, items),
  ]);
  const isSingle = items.length === 1;
  const noun = getItemNoun(items);
  const endDates = items.map(({holdUntil}) =>
    holdUntil === null ? `You collect ${isSingle ? 'it' : 'them'}` : formatDate(holdUntil, organisation.timeZone),
  );
  const itemsUrl = await createPageUrl(dependencies, recipient, {page: 'items'});

  return draftOutcomeEmail(context, content, {
    recipient,
    subject: `The hold on ${isSingle ? `your ${noun}` : `${items.length} of your ${noun}s`} has changed`,
    sentence: `we’ve changed how long we’ll hold ${isSingle ? 'it' : 'them'} for you.`,
    details: (
      <>
        <DetailsPanel details={[['Held until', formatList(uniq(endDates))]]} />
        <CollectionPoints points={listCollectionPoints(organisation, items)} />
      </>
    ),
    summaries,
    itemCount: items.length,
    closing: <PrimaryButton href={itemsUrl}>See what’s waiting</PrimaryButton>,
  });
}
