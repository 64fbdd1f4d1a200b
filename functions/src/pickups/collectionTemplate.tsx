import type {Item} from '@postnook/domain/items/item';
import {groupByMailroom} from '@postnook/domain/mailrooms/mailroomGroups';
import {fillTemplate, formatItemCount, getItemNoun, getTemplateValues} from '@postnook/domain/notifications/template';
import {listOfferedServices} from '@postnook/domain/organisations/organisation';
import {findAddressedBusiness, getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {getAwayUntil} from '@postnook/domain/recipients/recipientStatus';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import {differenceBy} from 'es-toolkit';
import {findAnnouncedItems} from '../items/waitingItems';
import {formatArrivalSubject} from '../mail/arrivalSubject';
import {formatGroupTitle, listCollectionPoints} from '../mail/collectionPoints';
import {CollectionNotice, type ListedItem} from '../mail/components/CollectionNotice';
import {loadDamageReport} from '../mail/components/DamageReport';
import {MAX_LISTED_ITEM_COUNT, loadItemSummary} from '../mail/components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatCode, formatDate, formatDateTime, formatList} from '../mail/format';
import {createQrCodeImage} from '../mail/images';
import {createPageUrl} from '../shared/pageLinks';
import {issuePickupCode} from './pickupCodes';

interface Content {
  recipientId: string;
}

interface Wording {
  subject: string;
  heading?: string;
  /** Its `{packages}` counts everything that waits. */
  template: string;
  /** Says which of the waiting items the e-mail is about. It shows only when there are others. */
  listTitle?: string;
}

async function loadListedItem(context: DraftContext, recipient: Recipient, item: Item): Promise<ListedItem> {
  const {id: itemId, recipientVersion, perishable} = item;
  const [summary, damage, actions] = await Promise.all([
    loadItemSummary(context, item, findAddressedBusiness(item, recipient)),
    loadDamageReport(context, item),
    Promise.all(
      listOfferedServices(context.organisation).map(async type => ({
        type,
        url: await createPageUrl(context.dependencies, recipient, {page: 'request', itemId, recipientVersion, type}),
      })),
    ),
  ]);
  return {summary: {...summary, isPerishable: perishable, damage}, actions};
}

/** Lists the first of `items` by mailroom, under headings when `hasHeadings` is true. */
async function loadListedItems(context: DraftContext, recipient: Recipient, items: Item[], hasHeadings: boolean) {
  const groups = groupByMailroom(context.organisation, items.slice(0, MAX_LISTED_ITEM_COUNT));
  return Promise.all(
    groups.flatMap(group =>
      group.items.map(async (item, index) => ({
        ...(await loadListedItem(context, recipient, item)),
        groupTitle: hasHeadings && index === 0 ? formatGroupTitle(group) : undefined,
      })),
    ),
  );
}

async function createRecipientUrls({dependencies, organisation}: DraftContext, recipient: Recipient) {
  // Being away holds packages. Without Hold, the link stays only for someone who has an absence to end.
  const hasAwayLink =
    organisation.offeredServices.includes('hold') || getAwayUntil(recipient, dependencies.getTime()) !== null;
  return {
    newCode: await createPageUrl(dependencies, recipient, {page: 'new_code'}),
    allItems: await createPageUrl(dependencies, recipient, {page: 'items'}),
    // Someone who has moved out can collect, but cannot name a pickup person.
    pickupPerson: recipient.archived ? null : await createPageUrl(dependencies, recipient, {page: 'pickup_person'}),
    away: recipient.archived || !hasAwayLink ? null : await createPageUrl(dependencies, recipient, {page: 'away'}),
  };
}

function getAwayText({dependencies, organisation}: DraftContext, recipient: Recipient, items: Item[]) {
  const awayUntil = getAwayUntil(recipient, dependencies.getTime());
  if (awayUntil === null) return undefined;
  const absence = `You’re away until ${formatDate(awayUntil, organisation.timeZone)}`;
  const labels = listOfferedServices(organisation)
    .filter(type => type === 'forward' || type === 'discard')
    .map(type => REQUEST_TYPE_LABELS[type]);
  const alternative = labels.length > 0 ? `, or tap ${labels.join(' or ')}` : '';
  return items.some(item => item.perishable)
    ? `${absence}, but we can’t hold anything perishable. Please have someone collect it${alternative}.`
    : `${absence}, so we’re holding new ${getItemNoun(items)}s until then.`;
}

/** Returns `null` when the recipient has no address, or nothing left to collect. */
async function draftCollectionEmail(
  context: DraftContext,
  {recipientId}: Content,
  items: Item[],
  getWording: (waitingItems: Item[], recipient: Recipient) => Wording,
): Promise<Draft | null> {
  const {dependencies, organisation, entry} = context;
  if (items.length === 0) return null;

  const recipient = await getRecipient(context, recipientId);
  if (!recipient.email) return null;
  const itemIds = items.map(item => item.id);
  const [announcedItems, urls, pickupPerson] = await Promise.all([
    findAnnouncedItems(dependencies.database, organisation.id, recipientId),
    createRecipientUrls(context, recipient),
    recipient.designatedPickupId ? getRecipient(context, recipient.designatedPickupId) : null,
  ]);
  const otherItems = differenceBy(announcedItems, items, item => item.id).filter(item => !item.isMissing);
  const otherItemIds = otherItems.map(item => item.id);
  const waitingItems = [...items, ...otherItems];
  const collectionPoints = listCollectionPoints(organisation, waitingItems);
  const listedItems = await loadListedItems(context, recipient, items, collectionPoints.length > 1);
  const {subject, heading, template, listTitle} = getWording(waitingItems, recipient);
  // Issued after the reads, so that a failed read leaves no code behind.
  const {
    id: codeId,
    code,
    expiresAt,
    revokeCode,
  } = await issuePickupCode(dependencies, recipient, {
    sourceId: entry.id,
    itemIds,
    otherItemIds,
  });
  const onMyWay = await createPageUrl(dependencies, recipient, {page: 'on_my_way', codeId});
  const qrCode = await createQrCodeImage({recipientId: recipient.id, code});

  return {
    to: recipient,
    subject,
    preview: `Show code ${formatCode(code)} at the desk.`,
    revokeCode,
    attachments: [
      qrCode,
      ...listedItems.flatMap(({summary}) => [summary.thumbnail, ...(summary.damage?.photos ?? [])]),
    ],
    body: (
      <CollectionNotice
        heading={heading}
        openingText={fillTemplate(
          template,
          getTemplateValues(getDisplayName(recipient), formatItemCount(waitingItems), organisation.name),
        )}
        collectionPoints={collectionPoints}
        code={code}
        qrCode={qrCode}
        validUntil={formatDateTime(expiresAt, organisation.timeZone)}
        listedItems={listedItems}
        listTitle={otherItemIds.length > 0 ? listTitle : undefined}
        totalCount={waitingItems.length > listedItems.length ? formatItemCount(waitingItems) : undefined}
        pickupPersonName={pickupPerson && !pickupPerson.archived ? getDisplayName(pickupPerson) : undefined}
        awayText={getAwayText(context, recipient, items)}
        urls={{...urls, onMyWay}}
      />
    ),
  };
}

export function draftArrivalEmail(context: DraftContext, content: Content, items: Item[]) {
  const isNew = items.every(item => item.status === 'awaiting_notification');
  return draftCollectionEmail(context, content, items, (waitingItems, recipient) => ({
    subject: formatArrivalSubject(items, waitingItems.length, recipient),
    template: context.organisation.templateText,
    listTitle: isNew ? formatItemCount(items, 'new') : undefined,
  }));
}

export function draftReminderEmail(context: DraftContext, content: Content, items: Item[]) {
  return draftCollectionEmail(context, content, items, waitingItems => ({
    subject: `Reminder: you still have ${formatItemCount(waitingItems)} waiting`,
    template: 'Hi {firstName}, you still have {packages} to collect at {organisation}. Here is a fresh code.',
    listTitle: `Waiting more than ${context.organisation.staleDays === 1 ? 'a day' : `${context.organisation.staleDays} days`}`,
  }));
}

/** Returns `null` once `collectBy` has passed, because a notice that late would warn nobody. */
export async function draftFinalNoticeEmail(
  context: DraftContext,
  content: Content & {collectBy: number},
  items: Item[],
) {
  if (content.collectBy < context.dependencies.getTime()) return null;
  const date = formatDate(content.collectBy, context.organisation.timeZone);
  const request = `collect ${formatItemCount(items)} by ${date}`;
  const pronoun = items.length === 1 ? 'it' : 'them';
  return draftCollectionEmail(context, content, items, () => ({
    subject: `Final notice: ${request}`,
    heading: 'Final notice',
    template: `Hi {firstName}, please come to {organisation} and ${request}. After that day we may return, forward or discard ${pronoun}.`,
    listTitle: `Collect by ${date}`,
  }));
}

export function draftHoldEndedEmail(context: DraftContext, content: Content, items: Item[]) {
  return draftCollectionEmail(context, content, items, () => ({
    subject: `The hold on ${items.length === 1 ? `your ${getItemNoun(items)}` : `${items.length} of your ${getItemNoun(items)}s`} has ended`,
    template: 'Hi {firstName}, your hold has ended. You have {packages} to collect at {organisation}.',
    listTitle: 'No longer on hold',
  }));
}

export function draftTransferArrivedEmail(context: DraftContext, content: Content, items: Item[]) {
  const noun = getItemNoun(items);
  const names = formatList(groupByMailroom(context.organisation, items).map(({mailroom}) => mailroom.name));
  return draftCollectionEmail(context, content, items, () => ({
    subject: `${items.length === 1 ? `Your ${noun} is` : `${items.length} of your ${noun}s are`} now at ${names}`,
    template: `Hi {firstName}, we’ve moved ${formatItemCount(items)} between our mailrooms. You have {packages} to collect at {organisation}.`,
    listTitle: 'Just moved',
  }));
}

export function draftNewCodeEmail(context: DraftContext, content: Content, items: Item[]) {
  return draftCollectionEmail(context, content, items, () => ({
    subject: 'Your new pickup code',
    template: 'Hi {firstName}, here is your new code. You have {packages} waiting at {organisation}.',
  }));
}
