import type {Item} from '@postnook/domain/items/item';
import {formatItemCount} from '@postnook/domain/notifications/template';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {Caption, DetailsPanel, Paragraph, Title} from '../mail/components/elements';
import {ItemList, loadItemSummaries} from '../mail/components/ItemList';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatDateTime, formatGreeting} from '../mail/format';
import {getOwnedDocument} from '../shared/database';

function getWording(proof: PickupProof, recipientId: string, items: Item[]) {
  const packages = formatItemCount(items);
  if (proof.collectedById === recipientId) {
    return {title: 'Your pickup receipt', subject: `You collected ${packages}`, sentence: `you collected ${packages}.`};
  }
  const subject = `${proof.collectedByName} collected ${packages} for you`;
  return {title: 'Collected for you', subject, sentence: `${subject}.`};
}

export async function draftPickupReceiptEmail(
  context: DraftContext,
  {recipientId, proofId}: {recipientId: string; proofId: string},
  items: Item[],
): Promise<Draft> {
  const {dependencies, organisation} = context;
  const {database} = dependencies;
  const recipient = await getRecipient(context, recipientId);
  const proof = getOwnedDocument(await database.pickupProofs.doc(proofId).get(), organisation.id);
  const summaries = await loadItemSummaries(context, items);
  const {title, subject, sentence} = getWording(proof, recipientId, items);
  const collectedAt = formatDateTime(proof.at, organisation.timeZone);

  return {
    to: recipient,
    subject,
    preview: `Collected on ${collectedAt}.`,
    attachments: summaries.map(summary => summary.thumbnail),
    body: (
      <>
        <Title>{title}</Title>
        <Paragraph>{formatGreeting(recipient, sentence)}</Paragraph>
        <DetailsPanel
          details={[
            ['When', collectedAt],
            ['Handed over by', proof.staffName],
          ]}
        />
        <ItemList summaries={summaries} itemCount={items.length} />
        <Caption>Not what you expected? Reply to this e-mail to reach the desk.</Caption>
      </>
    ),
  };
}
