import type {Item} from '@postnook/domain/items/item';
import {formatPackageCount, getFirstName} from '@postnook/domain/notifications/template';
import {Fragment} from 'react';
import {Caption, DetailsPanel, Divider, Paragraph, Title} from '../mail/components/elements';
import {ItemSummary, MAX_LISTED_ITEM_COUNT, loadItemSummary} from '../mail/components/ItemSummary';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatDateTime} from '../mail/format';
import {getOwnedDocument} from '../shared/database';

export async function draftPickupReceiptEmail(
  context: DraftContext,
  {recipientId, proofId}: {recipientId: string; proofId: string},
  items: Item[],
): Promise<Draft> {
  const {dependencies, organisation} = context;
  const {database} = dependencies;
  const recipient = await getRecipient(context, recipientId);
  const proof = getOwnedDocument(await database.pickupProofs.doc(proofId).get(), organisation.id);
  const summaries = await Promise.all(
    items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => loadItemSummary(context, item)),
  );
  const unlistedCount = items.length - summaries.length;
  const subject = `${proof.collectedByName} collected ${formatPackageCount(items.length)} for you`;
  const collectedAt = formatDateTime(proof.at, organisation.timeZone);

  return {
    to: recipient,
    subject,
    preview: `Collected on ${collectedAt}.`,
    attachments: summaries.map(summary => summary.thumbnail),
    body: (
      <>
        <Title>Collected for you</Title>
        <Paragraph>{`Hi ${getFirstName(recipient.name)}, ${subject}.`}</Paragraph>
        <DetailsPanel
          details={[
            ['When', collectedAt],
            ['Handed over by', proof.staffName],
          ]}
        />
        {summaries.map((summary, index) => (
          <Fragment key={index}>
            <ItemSummary summary={summary} />
            <Divider />
          </Fragment>
        ))}
        {unlistedCount > 0 && <Paragraph>{`And ${unlistedCount} more.`}</Paragraph>}
        <Caption>Not what you expected? Reply to this e-mail to reach the desk.</Caption>
      </>
    ),
  };
}
