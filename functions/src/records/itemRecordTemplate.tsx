import type {Item} from '@postnook/domain/items/item';
import {getItemNoun} from '@postnook/domain/notifications/template';
import type {ItemStatus} from '@postnook/domain/items/status';
import type {PickupProof, ProofMethod} from '@postnook/domain/pickups/pickupProof';
import {findAddressedBusiness} from '@postnook/domain/recipients/displayName';
import {formatInTimeZone} from 'date-fns-tz';
import {Section, Text} from 'react-email';
import {DamageReport} from '../mail/components/DamageReport';
import {Caption, DetailsPanel, Footnote, Paragraph, Title} from '../mail/components/elements';
import {ForwardingDetails} from '../mail/components/ForwardingDetails';
import {Photo} from '../mail/components/Photo';
import {COLORS, TEXT_STYLES} from '../mail/components/theme';
import {getRecipient, type Draft, type DraftContext} from '../mail/draft';
import {formatGreeting, formatItemTitle, formatList} from '../mail/format';
import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument} from '../shared/database';
import {buildQuery} from '../shared/query';
import {buildRecordHistory} from './recordHistory';
import {loadRecordPhotos} from './recordPhotos';

/** Keeps the HTML under the 100 KB at which Gmail clips it. */
const MAX_EVENT_COUNT = 100;

const OUTCOMES: Partial<Record<ItemStatus, string>> = {
  picked_up: 'It was collected.',
  forwarded: 'It was forwarded.',
  discarded: 'It was discarded.',
  returned: 'It was returned to the sender.',
  voided: 'It was logged by mistake.',
};

const PROOF_TEXTS: Record<ProofMethod, string> = {
  code: 'The pickup code was shown',
  photo: 'A photo was taken at the desk',
  signature: 'It was signed for',
  attestation: 'Our staff confirmed the collector’s identity',
};

async function readNewestEvents({dependencies}: DraftContext, {id, orgId}: Item) {
  const query = buildQuery(dependencies.database.itemEvents, orgId).where('itemId', '==', id);
  return getReadableDocuments((await query.orderBy('at', 'desc').limit(MAX_EVENT_COUNT).get()).docs);
}

async function findProof({dependencies}: DraftContext, {pickupProofId, orgId}: Item): Promise<PickupProof | null> {
  return pickupProofId
    ? getOwnedDocument(await dependencies.database.pickupProofs.doc(pickupProofId).get(), orgId)
    : null;
}

/** Whether staff have logged `item` again, which they do when it was closed by mistake or has come back. */
async function hasCopy({dependencies}: DraftContext, {id, orgId}: Item): Promise<boolean> {
  const {docs} = await buildQuery(dependencies.database.items, orgId).where('previousItemId', '==', id).get();
  return getReadableDocuments(docs).some(({status}) => status !== 'voided');
}

function describeOutcome({status, isMissing}: Item, isLoggedAgain: boolean): string {
  if (isLoggedAgain) return 'This entry was closed, and we have since logged it again under a new one.';
  if (isMissing) return 'It has not been collected, and we could not find it when we last checked its shelf.';
  return OUTCOMES[status] ?? 'It has not been collected yet.';
}

function SectionTitle({children}: {children: string}) {
  return <Text style={{...TEXT_STYLES.title, margin: '8px 0'}}>{children}</Text>;
}

/** It names each field that it shows, so that `notes`, the shelf and the person's name on the label stay out. */
export async function draftItemRecordEmail(
  context: DraftContext,
  _content: unknown,
  [item]: Item[],
): Promise<Draft | null> {
  if (!item?.recipientId) return null;
  const [recipient, events, proof, isLoggedAgain] = await Promise.all([
    getRecipient(context, item.recipientId),
    readNewestEvents(context, item),
    findProof(context, item),
    hasCopy(context, item),
  ]);
  const {label, evidence, damage, expiredNames} = await loadRecordPhotos(context, item, proof, events);
  const arrival = {at: item.receivedAt, text: item.previousItemId ? 'Logged again' : 'Arrived'};
  const history = [arrival, ...buildRecordHistory(events)];
  const formatTime = (time: number) => formatInTimeZone(time, context.organisation.timeZone, 'EEE d MMM yyyy, H:mm');
  const noun = getItemNoun([item]);
  const subject = `The record of your ${noun}`;
  const outcome = describeOutcome(item, isLoggedAgain);
  const greeting = formatGreeting(recipient, `here is what we have on record for this ${noun}. ${outcome}`);

  return {
    to: recipient,
    subject,
    preview: greeting,
    attachments: [evidence, label, ...(damage?.photos ?? [])],
    body: (
      <>
        <Title>{subject}</Title>
        <Paragraph>{greeting}</Paragraph>
        <DetailsPanel
          details={[
            ['Delivery', formatItemTitle(item)],
            ['Addressed to', item.householdName ?? findAddressedBusiness(item, recipient)],
            ['Tracking number on arrival', item.trackingNumber],
          ]}
        />
        <ForwardingDetails forwarding={item} />
        {proof && (
          <>
            <SectionTitle>Proof of pickup</SectionTitle>
            <DetailsPanel
              details={[
                ['Collected by', proof.collectedByName],
                ['When', formatTime(proof.at)],
                ['Handed over by', proof.staffName],
                ['Proof', PROOF_TEXTS[proof.method]],
              ]}
            />
            {evidence && <Photo image={evidence} alt={proof.method === 'signature' ? 'The signature' : 'The pickup'} />}
          </>
        )}
        <SectionTitle>History</SectionTitle>
        {history.map(({at, text}, index) => (
          <Text key={index} style={{...TEXT_STYLES.caption, margin: '0 0 8px'}}>
            {formatTime(at)}
            <br />
            <span style={{...TEXT_STYLES.body, color: COLORS.text}}>{text}</span>
          </Text>
        ))}
        {events.length === MAX_EVENT_COUNT && <Caption>Some early entries may be left out.</Caption>}
        {(label || damage || expiredNames.length > 0) && <SectionTitle>Photos</SectionTitle>}
        {label && <Photo image={label} alt="The label" />}
        {damage && <DamageReport damage={damage} />}
        {expiredNames.length > 0 && (
          <Section>
            <Caption>{`At the end of our retention period, we deleted ${formatList(expiredNames)}.`}</Caption>
          </Section>
        )}
        <Footnote>Not what you expected? Reply to this e-mail to reach the desk.</Footnote>
      </>
    ),
  };
}
