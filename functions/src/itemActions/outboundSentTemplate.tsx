import type {Item} from '@postnook/domain/items/item';
import {formatItemCount, getItemNoun} from '@postnook/domain/notifications/template';
import {Fragment} from 'react';
import {Section} from 'react-email';
import {DetailsPanel, Paragraph, Title} from '../mail/components/elements';
import {ItemSummary, MAX_LISTED_ITEM_COUNT} from '../mail/components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatDateTime, formatGreeting} from '../mail/format';
import {findThumbnail} from '../mail/images';

function ShipmentDetails({item}: {item: Item}) {
  const destination = [item.recipientNameRaw, item.businessNameRaw, item.destinationAddress].filter(Boolean).join('\n');
  if (!destination && !item.trackingNumber) return null;
  return (
    <DetailsPanel
      details={[
        ['To', destination],
        ['Tracking number', item.trackingNumber],
      ]}
    />
  );
}

function formatShipmentLine({recipientNameRaw, trackingNumber}: Item): string {
  return [recipientNameRaw, trackingNumber].filter(Boolean).join(' · ') || 'Package';
}

export async function draftOutboundSentEmail(
  context: DraftContext,
  _content: unknown,
  items: Item[],
): Promise<Draft | null> {
  const {organisation} = context;
  const [firstItem] = items;
  if (!firstItem?.recipientId || !firstItem.closedAt) return null;

  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT);
  const [sender, thumbnails] = await Promise.all([
    getRecipient(context, firstItem.recipientId),
    Promise.all(listedItems.map(item => findThumbnail(context, item))),
  ]);
  const packages = items.length === 1 ? `${getItemNoun(items)} has` : `${formatItemCount(items)} have`;
  const subject = `Your ${packages} been sent`;
  const greeting = formatGreeting(sender, `your ${packages} left ${organisation.name}.`);
  const detail = `Sent ${formatDateTime(firstItem.closedAt, organisation.timeZone)}`;
  const otherItems = items.slice(MAX_LISTED_ITEM_COUNT);

  return {
    to: sender,
    subject,
    preview: greeting,
    attachments: thumbnails,
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        {listedItems.map((item, index) => (
          <Fragment key={item.id}>
            <ItemSummary summary={{title: item.carrier ?? 'Package', detail, thumbnail: thumbnails[index] ?? null}} />
            <Section style={{paddingTop: 12}}>
              <ShipmentDetails item={item} />
            </Section>
          </Fragment>
        ))}
        {otherItems.length > 0 && (
          <DetailsPanel details={[[`And ${otherItems.length} more`, otherItems.map(formatShipmentLine).join('\n')]]} />
        )}
      </>
    ),
  };
}
