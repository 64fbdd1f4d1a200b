import type {Item} from '@postnook/domain/items/item';
import {getItemNoun} from '@postnook/domain/notifications/template';
import type {ItemStatus} from '@postnook/domain/items/status';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import {uniq} from 'es-toolkit';
import {Caption, DetailsPanel, Paragraph, PrimaryButton, Title} from '../mail/components/elements';
import {ItemList, loadItemSummaries} from '../mail/components/ItemList';
import {MAX_LISTED_ITEM_COUNT} from '../mail/components/ItemSummary';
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

/** `enqueueOutcomeEmails` groups `items` by status and forwarding address. */
export async function draftItemClosedEmail(
  context: DraftContext,
  {recipientId, requestIds}: OutcomeContent,
  items: Item[],
): Promise<Draft | null> {
  const [firstItem] = items;
  if (!firstItem) return null;
  const [recipient, summaries, requestSentence] = await Promise.all([
    getRecipient(context, recipientId),
    loadItemSummaries(context, items),
    describeEndedRequests(context, requestIds),
  ]);
  const isSingle = items.length === 1;
  const noun = getItemNoun(items);
  const participle = PARTICIPLES_BY_STATUS[firstItem.status] ?? 'taken off our list';
  const subject = `${isSingle ? `Your ${noun} has` : `${items.length} of your ${noun}s have`} been ${participle}`;
  const greeting = formatGreeting(
    recipient,
    `${isSingle ? `this ${noun} is` : `these ${noun}s are`} no longer waiting for you at ${context.organisation.name}.`,
  );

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
        {firstItem.forwardAddress && <DetailsPanel details={[['Forwarded to', firstItem.forwardAddress]]} />}
        <ItemList summaries={summaries} itemCount={items.length} />
        <Caption>Not what you expected? Reply to this e-mail to reach the desk.</Caption>
      </>
    ),
  };
}

/** The items are someone else's, so it names only their carrier and day, and shows no label. */
export async function draftItemReassignedEmail(
  context: DraftContext,
  {recipientId, itemIds, requestIds}: OutcomeContent,
): Promise<Draft | null> {
  const {dependencies, organisation} = context;
  const [recipient, snapshots, requestSentence] = await Promise.all([
    getRecipient(context, recipientId),
    Promise.all(itemIds.map(id => dependencies.database.items.doc(id).get())),
    describeEndedRequests(context, requestIds),
  ]);
  // A merged record and the kept one are the same person.
  const currentRecipientId = recipient.mergedIntoId ?? recipientId;
  const items = getReadableDocuments(snapshots).filter(item => item.recipientId !== currentRecipientId);
  if (items.length === 0) return null;

  const summaries = items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => ({
    title: item.carrier ?? (item.isLetter ? 'Letter' : 'Package'),
    detail: formatArrivalDate(item, organisation.timeZone),
    thumbnail: null,
  }));
  const isSingle = items.length === 1;
  const noun = getItemNoun(items);
  const subject = `Correction: ${isSingle ? `that ${noun} isn’t` : `those ${noun}s aren’t`} yours`;
  const greeting = formatGreeting(
    recipient,
    `we told you about ${isSingle ? `this ${noun}` : `these ${noun}s`} by mistake. We’re sorry for the mix-up.`,
  );

  return {
    to: recipient,
    subject,
    preview: greeting,
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        {requestSentence && <Paragraph>{requestSentence}</Paragraph>}
        <ItemList summaries={summaries} itemCount={items.length} />
        <Caption>Were you expecting it? Reply to this e-mail to reach the desk.</Caption>
      </>
    ),
  };
}

export async function draftHoldChangedEmail(
  context: DraftContext,
  {recipientId}: OutcomeContent,
  items: Item[],
): Promise<Draft | null> {
  if (items.length === 0) return null;
  const {dependencies, organisation} = context;
  const [recipient, summaries] = await Promise.all([
    getRecipient(context, recipientId),
    loadItemSummaries(context, items),
  ]);
  const isSingle = items.length === 1;
  const noun = getItemNoun(items);
  const subject = `The hold on ${isSingle ? `your ${noun}` : `${items.length} of your ${noun}s`} has changed`;
  const greeting = formatGreeting(recipient, `we’ve changed how long we’ll hold ${isSingle ? 'it' : 'them'} for you.`);
  const endDates = items.map(({holdUntil}) =>
    holdUntil === null ? `You collect ${isSingle ? 'it' : 'them'}` : formatDate(holdUntil, organisation.timeZone),
  );
  const itemsUrl = await createPageUrl(dependencies, recipient, {page: 'items'});

  return {
    to: recipient,
    subject,
    preview: greeting,
    attachments: summaries.map(summary => summary.thumbnail),
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        <DetailsPanel details={[['Held until', formatList(uniq(endDates))]]} />
        <ItemList summaries={summaries} itemCount={items.length} />
        <PrimaryButton href={itemsUrl}>See what’s waiting</PrimaryButton>
      </>
    ),
  };
}
