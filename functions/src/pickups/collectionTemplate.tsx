import type {Item} from '@postnook/domain/items/item';
import {fillTemplate, formatPackageCount, getTemplateValues} from '@postnook/domain/notifications/template';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {requestTypeSchema} from '@postnook/domain/requests/actionRequest';
import {CollectionNotice, type ListedItem} from '../mail/components/CollectionNotice';
import {MAX_LISTED_ITEM_COUNT, loadItemSummary} from '../mail/components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatArrivalSubject, formatCode, formatDateTime} from '../mail/format';
import {createQrCodeImage} from '../mail/images';
import {createPageUrl} from '../shared/pageLinks';
import {issuePickupCode} from './pickupCodes';

interface Content {
  recipientId: string;
}

interface Wording {
  subject: string;
  template: string;
}

async function loadListedItem(context: DraftContext, recipient: Recipient, item: Item): Promise<ListedItem> {
  const {id: itemId, recipientVersion, perishable} = item;
  const [summary, actions] = await Promise.all([
    loadItemSummary(context, item),
    Promise.all(
      requestTypeSchema.options.map(async type => ({
        type,
        url: await createPageUrl(context.dependencies, recipient, {page: 'request', itemId, recipientVersion, type}),
      })),
    ),
  ]);
  return {summary: {...summary, isPerishable: perishable}, actions};
}

async function createRecipientUrls({dependencies}: DraftContext, recipient: Recipient) {
  return {
    newCode: await createPageUrl(dependencies, recipient, {page: 'new_code'}),
    allItems: await createPageUrl(dependencies, recipient, {page: 'items'}),
    pickupPerson: await createPageUrl(dependencies, recipient, {page: 'pickup_person'}),
  };
}

/** Returns `null` when the recipient has nothing left to collect. */
async function draftCollectionEmail(
  context: DraftContext,
  {recipientId}: Content,
  items: Item[],
  {subject, template}: Wording,
): Promise<Draft | null> {
  const {dependencies, organisation} = context;
  if (items.length === 0) return null;

  const recipient = await getRecipient(context, recipientId);
  const itemIds = items.map(item => item.id);
  const [listedItems, urls, pickupPerson] = await Promise.all([
    Promise.all(items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => loadListedItem(context, recipient, item))),
    createRecipientUrls(context, recipient),
    recipient.designatedPickupId ? getRecipient(context, recipient.designatedPickupId) : null,
  ]);
  // Issued after the reads, so that a failed read leaves no code behind.
  const {code, expiresAt, revokeCode} = await issuePickupCode(dependencies, recipient, itemIds);
  const qrCode = await createQrCodeImage({recipientId: recipient.id, code});

  return {
    to: recipient,
    subject,
    preview: `Show code ${formatCode(code)} at the desk.`,
    revokeCode,
    attachments: [qrCode, ...listedItems.map(({summary}) => summary.thumbnail)],
    body: (
      <CollectionNotice
        openingText={fillTemplate(template, getTemplateValues(recipient.name, items.length, organisation.name))}
        code={code}
        qrCode={qrCode}
        validUntil={formatDateTime(expiresAt, organisation.timeZone)}
        listedItems={listedItems}
        itemCount={items.length}
        pickupPersonName={pickupPerson?.archived ? undefined : pickupPerson?.name}
        urls={urls}
      />
    ),
  };
}

export function draftArrivalEmail(context: DraftContext, content: Content, items: Item[]) {
  return draftCollectionEmail(context, content, items, {
    subject: formatArrivalSubject(items.length),
    template: context.organisation.templateText,
  });
}

export function draftReminderEmail(context: DraftContext, content: Content, items: Item[]) {
  return draftCollectionEmail(context, content, items, {
    subject: `Reminder: you still have ${formatPackageCount(items.length)} waiting`,
    template: 'Hi {firstName}, you still have {packages} to collect at {organisation}. Here is a fresh code.',
  });
}

export function draftNewCodeEmail(context: DraftContext, content: Content, items: Item[]) {
  return draftCollectionEmail(context, content, items, {
    subject: 'Your new pickup code',
    template: 'Hi {firstName}, here is your new code. You have {packages} waiting at {organisation}.',
  });
}
