import type {Item} from '@postnook/domain/items/item';
import {formatItemCount} from '@postnook/domain/notifications/template';
import {isCollectedInPerson, type PickupProof} from '@postnook/domain/pickups/pickupProof';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {Caption, DetailsPanel, Paragraph, Title} from '../mail/components/elements';
import {ItemList, loadItemSummaries} from '../mail/components/ItemList';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatDateTime, formatGreeting} from '../mail/format';
import {getOwnedDocument} from '../shared/database';

function getWording(proof: PickupProof, recipient: Recipient, items: Item[]) {
  const packages = formatItemCount(items);
  if (isCollectedInPerson(proof, recipient)) {
    return {title: 'Your pickup receipt', subject: `You collected ${packages}`, sentence: `you collected ${packages}.`};
  }
  if (proof.collectedById === recipient.id) {
    const subject = `${proof.collectedByName} collected ${packages}`;
    return {title: 'Your household’s pickup receipt', subject, sentence: `${subject}.`};
  }
  const subject = `${proof.collectedByName} collected ${packages} for you`;
  return {title: 'Collected for you', subject, sentence: `${subject}.`};
}

export async function draftPickupReceiptEmail(
  context: DraftContext,
  {recipientId, proofId}: {recipientId: string; proofId: string},
  items: Item[],
): Promise<Draft | null> {
  if (items.length === 0) return null;
  const {dependencies, organisation} = context;
  const {database} = dependencies;
  const recipient = await getRecipient(context, recipientId);
  const proof = getOwnedDocument(await database.pickupProofs.doc(proofId).get(), organisation.id);
  const summaries = await loadItemSummaries(context, items);
  const {title, subject, sentence} = getWording(proof, recipient, items);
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
