import {getFirstName} from '@postnook/domain/notifications/template';
import {getOwnedDocument} from '../../shared/database';
import type {EmailContentOf} from '../emailContent';
import {DetailsPanel, Paragraph, Title} from './components/elements';
import {ItemSummary} from './components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from './draft';
import {formatDateTime} from './format';
import {findThumbnail} from './images';

const SUBJECT = 'Your package has been sent';

export async function draftOutboundSentEmail(
  context: DraftContext,
  {itemId}: EmailContentOf<'outbound_sent'>,
): Promise<Draft | null> {
  const {dependencies, organisation} = context;
  const item = getOwnedDocument(await dependencies.database.items.doc(itemId).get(), organisation.id);
  if (!item.recipientId || !item.closedAt) return null;

  const [sender, thumbnail] = await Promise.all([
    getRecipient(context, item.recipientId),
    findThumbnail(context, item),
  ]);
  const destination = [item.recipientNameRaw, item.businessNameRaw, item.destinationAddress].filter(Boolean).join('\n');
  const greeting = `Hi ${getFirstName(sender.name)}, your package has left ${organisation.name}.`;
  const detail = `Sent ${formatDateTime(item.closedAt, organisation.timeZone)}`;

  return {
    to: sender,
    subject: SUBJECT,
    preview: greeting,
    attachments: [thumbnail],
    body: (
      <>
        <Title>{SUBJECT}</Title>
        <Paragraph>{greeting}</Paragraph>
        {(destination || item.trackingNumber) && (
          <DetailsPanel
            details={[
              ['To', destination],
              ['Tracking number', item.trackingNumber],
            ]}
          />
        )}
        <ItemSummary summary={{title: item.carrier ?? 'Package', detail, thumbnail}} />
      </>
    ),
  };
}
