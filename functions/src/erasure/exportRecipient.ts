import {
  renderExportEntriesCallable,
  startRecipientExportCallable,
  type ExportEntry,
} from '@postnook/domain/erasure/callables';
import {buildSubject, isAddressedOnlyTo, type Subject} from '@postnook/domain/erasure/subject';
import {AppError} from '@postnook/domain/shared/errors';
import {chunk, sortBy} from 'es-toolkit';
import type {Query} from 'firebase-admin/firestore';
import {getOutbox} from '../outbox/outboxEntry';
import {readRecipient, readRecipientsByField} from '../recipients/recipientWriter';
import {getReadableDocuments} from '../shared/collection';
import {getOrganisation} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {MAX_IN_VALUE_COUNT, buildQuery} from '../shared/query';
import {readPersonRecords} from './personRecords';

/** A response ends with the entry that passes this length. */
const MAX_HTML_LENGTH = 4_000_000;

function readPerson(dependencies: Dependencies, orgId: string, recipientId: string) {
  return dependencies.database.firestore.runTransaction(
    async transaction => {
      const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
      if (recipient.erasedAt !== null) throw new AppError('not_found', `Recipient ${recipientId} was erased`);
      const {designatedPickupId} = recipient;
      const [records, pickupPerson, designators] = await Promise.all([
        readPersonRecords(dependencies, transaction, recipient),
        designatedPickupId ? readRecipient(dependencies, transaction, orgId, designatedPickupId) : null,
        readRecipientsByField(dependencies, transaction, orgId, 'designatedPickupId', recipientId),
      ]);
      // A label that names one of their guests is not theirs to see.
      const {names} = buildSubject(records.filter(record => !record.isGuest));
      return {recipient, records, pickupPerson, designators, subject: {...buildSubject(records), names}};
    },
    {readOnly: true},
  );
}

export type Person = Awaited<ReturnType<typeof readPerson>>;

async function findByRecordId<Document>(query: Query<Document>, field: string, {recordIds}: Subject) {
  const pages = await Promise.all(chunk(recordIds, MAX_IN_VALUE_COUNT).map(ids => query.where(field, 'in', ids).get()));
  return pages.flatMap(({docs}) => getReadableDocuments(docs));
}

/** Returns the subject's items and requests, and their pickups for other people, newest first. */
async function listEntries({database}: Dependencies, orgId: string, subject: Subject): Promise<ExportEntry[]> {
  const itemQuery = buildQuery(database.items, orgId);
  const [assignedItems, unassignedItems, proofs, requests] = await Promise.all([
    findByRecordId(itemQuery, 'recipientId', subject),
    itemQuery.where('recipientId', '==', null).get(),
    findByRecordId(buildQuery(database.pickupProofs, orgId), 'collectedById', subject),
    findByRecordId(buildQuery(database.actionRequests, orgId), 'recipientId', subject),
  ]);
  const items = [...assignedItems, ...getReadableDocuments(unassignedItems.docs)].filter(item =>
    isAddressedOnlyTo(item, subject),
  );
  const ownProofIds = new Set(items.map(item => item.pickupProofId));
  const entries = [
    ...items.map(({id, receivedAt: at}) => ({kind: 'item' as const, id, at})),
    ...proofs.filter(({id}) => !ownProofIds.has(id)).map(({id, at}) => ({kind: 'pickup' as const, id, at})),
    ...requests.map(({id, createdAt: at}) => ({kind: 'request' as const, id, at})),
  ];
  return sortBy(entries, [entry => -entry.at]).map(({kind, id}) => ({kind, id}));
}

/** Leaves out an e-mail about the subject to their pickup person, whose address its failure would show. */
async function listEmails({database}: Dependencies, orgId: string, subject: Subject) {
  const emails = await findByRecordId(buildQuery(getOutbox(database), orgId), 'content.recipientId', subject);
  return emails.filter(({content: {addresseeId, recipientId}}) => (addresseeId ?? recipientId) === recipientId);
}

// The templates are imported on first use, because React would otherwise slow the cold start of every function.

export const startRecipientExport = defineHandler(
  startRecipientExportCallable,
  async (dependencies, {orgId}, {recipientId}) => {
    const {database, getTime} = dependencies;
    const person = await readPerson(dependencies, orgId, recipientId);
    const {subject} = person;
    const [{renderExportFrame}, organisation, entries, emails] = await Promise.all([
      import('./exportFrame'),
      getOrganisation(database, orgId),
      listEntries(dependencies, orgId, subject),
      listEmails(dependencies, orgId, subject),
    ]);
    return {...renderExportFrame({organisation, person, emails, entryCount: entries.length, now: getTime()}), entries};
  },
);

export const renderExportEntries = defineHandler(
  renderExportEntriesCallable,
  async (dependencies, {orgId}, {recipientId, entries}) => {
    const [{renderEntry}, {timeZone}, {subject}] = await Promise.all([
      import('./exportEntries'),
      getOrganisation(dependencies.database, orgId),
      readPerson(dependencies, orgId, recipientId),
    ]);
    const context = {dependencies, orgId, timeZone, subject};

    let html = '';
    let renderedCount = 0;
    for (const entry of entries) {
      html += await renderEntry(context, entry);
      renderedCount++;
      if (html.length > MAX_HTML_LENGTH) break;
    }
    return {html, renderedCount};
  },
);
