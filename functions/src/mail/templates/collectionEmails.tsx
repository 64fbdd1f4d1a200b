import type {Item} from '@postnook/domain/items/item';
import {fillTemplate, formatPackageCount, getTemplateValues} from '@postnook/domain/notifications/template';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {requestTypeSchema} from '@postnook/domain/requests/actionRequest';
import {createPageUrl} from '../../pages/links';
import {issuePickupCode} from '../../pickups/pickupCodes';
import type {EmailContentOf} from '../emailContent';
import {CollectionNotice, type ListedItem} from './components/CollectionNotice';
import {MAX_LISTED_ITEM_COUNT, loadItemSummary} from './components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from './draft';
import {formatCode, formatDateTime} from './format';
import {createQrCodeImage} from './images';

type CollectionContent = EmailContentOf<'arrival' | 'reminder' | 'new_code'>;

export function formatArrivalSubject(itemCount: number): string {
  return `You have ${formatPackageCount(itemCount)} waiting`;
}

function getWording({organisation, items}: DraftContext, kind: CollectionContent['kind']) {
  switch (kind) {
    case 'arrival':
      return {subject: formatArrivalSubject(items.length), template: organisation.templateText};
    case 'reminder':
      return {
        subject: `Reminder: you still have ${formatPackageCount(items.length)} waiting`,
        template: 'Hi {firstName}, you still have {packages} to collect at {organisation}. Here is a fresh code.',
      };
    case 'new_code':
      return {
        subject: 'Your new pickup code',
        template: 'Hi {firstName}, here is your new code. You have {packages} waiting at {organisation}.',
      };
  }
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

/** The arrival, reminder and new-code e-mails. Returns `null` when the recipient has nothing left to collect. */
export async function draftCollectionEmail(context: DraftContext, content: CollectionContent): Promise<Draft | null> {
  const {dependencies, organisation, items} = context;
  if (items.length === 0) return null;

  const recipient = await getRecipient(context, content.recipientId);
  const itemIds = items.map(item => item.id);
  const [listedItems, urls, pickupPerson] = await Promise.all([
    Promise.all(items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => loadListedItem(context, recipient, item))),
    createRecipientUrls(context, recipient),
    recipient.designatedPickupId ? getRecipient(context, recipient.designatedPickupId) : null,
  ]);
  // Issued after the reads, so that a failed read leaves no code behind.
  const {code, expiresAt, revokeCode} = await issuePickupCode(dependencies, recipient, itemIds);
  const qrCode = await createQrCodeImage({recipientId: recipient.id, code});
  const {subject, template} = getWording(context, content.kind);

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
