import type {ExportEntry} from '@postnook/domain/erasure/callables';
import {
  EVENT_PARAMETER_RULES,
  ITEM_RULES,
  PROOF_RULES,
  REQUEST_RULES,
  listMedia,
  type FieldRules,
} from '@postnook/domain/erasure/fieldRules';
import {isAddressedOnlyTo, type Subject} from '@postnook/domain/erasure/subject';
import type {Item} from '@postnook/domain/items/item';
import {isAssignmentEvent, type ItemEvent, type ItemEventKind} from '@postnook/domain/items/itemEvent';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {REQUEST_TYPE_LABELS, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {sortBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import {formatItemTitle} from '../mail/format';
import {addDeclinedRequestTypes, describeEvent} from '../records/recordHistory';
import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';
import {Details, Timeline, formatCodeAsWords, formatTime, listPersonalRows, type DetailRow} from './exportComponents';

interface ExportContext {
  dependencies: Dependencies;
  orgId: string;
  timeZone: string;
  subject: Subject;
}

/** The titles of the events that a package's record leaves out, and whose kinds do not read as a title. */
const STAFF_EVENT_TITLES: Partial<Record<ItemEventKind, string>> = {
  set_recipient: 'Matched to a recipient',
  change_recipient: 'Recipient changed',
  clear_recipient: 'Match undone',
  mark_sent: 'Sent',
  remove: 'Removed',
};

function loadFigures<Document>({dependencies, orgId}: ExportContext, document: Document, rules: FieldRules<Document>) {
  return Promise.all(
    listMedia(document, rules).map(async ({key, label}) => {
      const media = await dependencies.mediaStore.getMedia(orgId, key);
      if (!media) return null;
      return (
        <figure key={key}>
          <img src={`data:${media.mime};base64,${media.bytes.toString('base64')}`} alt={label ?? ''} loading="lazy" />
          <figcaption>
            <small>{label}</small>
          </figcaption>
        </figure>
      );
    }),
  );
}

function Entry({title, rows, children}: {title: string; rows: DetailRow[]; children: ReactNode}) {
  return (
    <article>
      <h3>{title}</h3>
      <Details rows={rows} />
      {children}
    </article>
  );
}

/** The events before the last assignment can be about someone else, so they show only their kind. */
function describeEvents(events: ItemEvent[], timeZone: string) {
  const sortedEvents = addDeclinedRequestTypes(sortBy(events, ['at', 'sequence']));
  const ownIndex = sortedEvents.map(isAssignmentEvent).lastIndexOf(true);
  return sortedEvents.map((event, index) => {
    const {at, kind, actorName, parameters} = event;
    const staffTitle = STAFF_EVENT_TITLES[kind] ?? formatCodeAsWords(kind);
    if (index < ownIndex) return {at, text: staffTitle};
    const values = listPersonalRows(parameters, EVENT_PARAMETER_RULES, timeZone).map(([, value]) => value);
    const parts = [describeEvent(event) ?? staffTitle, ...values, parameters.location, `by ${actorName}`];
    return {at, text: parts.filter(Boolean).join(' · ')};
  });
}

function listProofRows(proof: PickupProof, timeZone: string): DetailRow[] {
  return [
    ...listPersonalRows(proof, PROOF_RULES, timeZone),
    ['Handed over', `${formatTime(proof.at, timeZone)}, by ${proof.staffName}`],
    ['Proof', formatCodeAsWords(proof.method)],
  ];
}

async function buildItemEntry(context: ExportContext, item: Item): Promise<ReactNode> {
  const {dependencies, orgId, timeZone} = context;
  const {itemEvents, pickupProofs} = dependencies.database;
  const [eventSnapshots, proofSnapshot, figures] = await Promise.all([
    buildQuery(itemEvents, orgId).where('itemId', '==', item.id).get(),
    item.pickupProofId ? pickupProofs.doc(item.pickupProofId).get() : null,
    loadFigures(context, item, ITEM_RULES),
  ]);
  const proof = proofSnapshot?.data();
  const rows: DetailRow[] = [
    [item.direction === 'inbound' ? 'Arrived' : 'Left for sending', formatTime(item.receivedAt, timeZone)],
    ['Status', formatCodeAsWords(item.status)],
    ['Shelf', item.location],
    ...listPersonalRows(item, ITEM_RULES, timeZone),
    ...(proof ? listProofRows(proof, timeZone) : []),
  ];
  return (
    <Entry title={formatItemTitle(item)} rows={rows}>
      <Timeline lines={describeEvents(getReadableDocuments(eventSnapshots.docs), timeZone)} timeZone={timeZone} />
      {figures}
      {proof && (await loadFigures(context, proof, PROOF_RULES))}
    </Entry>
  );
}

async function buildPickupEntry(context: ExportContext, proof: PickupProof): Promise<ReactNode> {
  const rows: DetailRow[] = [['Packages', String(proof.itemIds.length)], ...listProofRows(proof, context.timeZone)];
  return (
    <Entry title="Collected for someone else" rows={rows}>
      {await loadFigures(context, proof, PROOF_RULES)}
    </Entry>
  );
}

async function buildRequestEntry(context: ExportContext, request: ActionRequest): Promise<ReactNode> {
  const {dependencies, timeZone, subject} = context;
  const item = (await dependencies.database.items.doc(request.itemId).get()).data();
  const isOwnItem = item && isAddressedOnlyTo(item, subject);
  const rows: DetailRow[] = [
    ['Package', isOwnItem && `${formatItemTitle(item)}, arrived ${formatTime(item.receivedAt, timeZone)}`],
    ['Asked', formatTime(request.createdAt, timeZone)],
    ['Status', formatCodeAsWords(request.status)],
    ['Answered', formatTime(request.resolvedAt, timeZone)],
    ['Answered by', request.resolvedByName],
    ...listPersonalRows(request, REQUEST_RULES, timeZone),
  ];
  return (
    <Entry title={`Request: ${REQUEST_TYPE_LABELS[request.type]}`} rows={rows}>
      {await loadFigures(context, request, REQUEST_RULES)}
    </Entry>
  );
}

/** Returns `null` for a document that is not the subject's, such as an item that was reassigned during the export. */
async function buildEntry(context: ExportContext, {kind, id}: ExportEntry): Promise<ReactNode> {
  const {dependencies, orgId, subject} = context;
  const {items, pickupProofs, actionRequests} = dependencies.database;
  switch (kind) {
    case 'item': {
      const item = getOwnedDocument(await items.doc(id).get(), orgId);
      return isAddressedOnlyTo(item, subject) ? buildItemEntry(context, item) : null;
    }
    case 'pickup': {
      const proof = getOwnedDocument(await pickupProofs.doc(id).get(), orgId);
      return subject.recordIds.includes(proof.collectedById ?? '') ? buildPickupEntry(context, proof) : null;
    }
    case 'request': {
      const request = getOwnedDocument(await actionRequests.doc(id).get(), orgId);
      return subject.recordIds.includes(request.recipientId) ? buildRequestEntry(context, request) : null;
    }
  }
}

export async function renderEntry(context: ExportContext, entry: ExportEntry): Promise<string> {
  return renderToStaticMarkup(await buildEntry(context, entry));
}
