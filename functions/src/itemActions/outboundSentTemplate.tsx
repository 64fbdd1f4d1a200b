import type {Item} from '@postnook/domain/items/item';
import {DetailsPanel, Paragraph, Title} from '../mail/components/elements';
import {ItemSummary} from '../mail/components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatDateTime, formatGreeting} from '../mail/format';
import {findThumbnail} from '../mail/images';

const SUBJECT = 'Your package has been sent';

export async function draftOutboundSentEmail(
  context: DraftContext,
  _content: unknown,
  [item]: Item[],
): Promise<Draft | null> {
  const {organisation} = context;
  if (!item?.recipientId || !item.closedAt) return null;

  const [sender, thumbnail] = await Promise.all([
    getRecipient(context, item.recipientId),
    findThumbnail(context, item),
  ]);
  const destination = [item.recipientNameRaw, item.businessNameRaw, item.destinationAddress].filter(Boolean).join('\n');
  const greeting = formatGreeting(sender, `your package has left ${organisation.name}.`);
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
