import {exportItemsCallable, type ExportCursor} from '@postnook/domain/analytics/callables';
import {getDateSpanRange} from '@postnook/domain/analytics/period';
import type {TimeRange} from '@postnook/domain/shared/time';
import {FieldPath, type CollectionReference, type QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {getReadableDocuments} from '../shared/collection';
import {getOrganisation} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {filterByRange, selectPickedUpItems, type ItemQuery} from './analyticsQueries';
import {formatCsvHeader, formatCsvRows} from './itemsCsv';

const PAGE_SIZE = 1000;

async function readDocumentsById<Document extends {id: string; orgId: string}>(
  collection: CollectionReference<Document, Document>,
  orgId: string,
  ids: (string | null)[],
): Promise<Map<string | null, Document | undefined>> {
  const references = [...new Set(ids)].filter(id => id !== null).map(id => collection.doc(id));
  if (references.length === 0) return new Map();
  // Firestore.getAll does not keep the collection's document type; Transaction.getAll does.
  const snapshots = await collection.firestore.runTransaction(transaction => transaction.getAll(...references), {
    readOnly: true,
  });
  const documents = getReadableDocuments(snapshots).filter(document => document.orgId === orgId);
  return new Map(documents.map(document => [document.id, document]));
}

/** The items that were picked up in `range` and received before it. */
async function fetchEarlierItems(items: ItemQuery, range: TimeRange, cursor: ExportCursor | null) {
  const query = selectPickedUpItems(items, range)
    .where('receivedAt', '<', range.start)
    .orderBy('closedAt')
    .orderBy('receivedAt')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  return (await (cursor ? query.startAfter(cursor.closedAt, cursor.receivedAt, cursor.itemId) : query).get()).docs;
}

async function fetchReceivedItems(items: ItemQuery, range: TimeRange, cursor: ExportCursor | null) {
  const query = filterByRange(items, 'receivedAt', range)
    .orderBy('receivedAt')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  return (await (cursor ? query.startAfter(cursor.receivedAt, cursor.itemId) : query).get()).docs;
}

function getCursor(snapshot: QueryDocumentSnapshot): ExportCursor {
  return {receivedAt: snapshot.get('receivedAt'), itemId: snapshot.id};
}

/** Pages through the earlier items and then the received ones, which together are what Analytics counts. */
async function fetchPage(items: ItemQuery, range: TimeRange, cursor: ExportCursor | null) {
  const receivedCursor = cursor?.closedAt === undefined ? cursor : null;
  const earlierDocs = receivedCursor ? [] : await fetchEarlierItems(items, range, cursor);
  const lastEarlierDoc = earlierDocs[PAGE_SIZE - 1];
  if (lastEarlierDoc) {
    return {docs: earlierDocs, nextCursor: {...getCursor(lastEarlierDoc), closedAt: lastEarlierDoc.get('closedAt')}};
  }

  const receivedDocs = await fetchReceivedItems(items, range, receivedCursor);
  const lastReceivedDoc = receivedDocs[PAGE_SIZE - 1];
  return {docs: [...earlierDocs, ...receivedDocs], nextCursor: lastReceivedDoc ? getCursor(lastReceivedDoc) : null};
}

export const exportItems = defineHandler(
  exportItemsCallable,
  async ({database}, {orgId}, {firstDate, lastDate, cursor}) => {
    const {timeZone} = await getOrganisation(database, orgId);
    const range = getDateSpanRange(firstDate, lastDate, timeZone);
    const {docs, nextCursor} = await fetchPage(buildQuery(database.items, orgId), range, cursor);

    const items = getReadableDocuments(docs).filter(item => item.status !== 'voided');
    const recipientIds = items.map(item => item.recipientId);
    const proofIds = items.map(item => item.pickupProofId);
    const [recipients, proofs] = await Promise.all([
      readDocumentsById(database.recipients, orgId, recipientIds),
      readDocumentsById(database.pickupProofs, orgId, proofIds),
    ]);
    const rows = items.map(item => ({
      item,
      recipient: recipients.get(item.recipientId),
      proof: proofs.get(item.pickupProofId),
    }));

    return {csv: (cursor ? '' : formatCsvHeader()) + formatCsvRows(rows, timeZone), rowCount: rows.length, nextCursor};
  },
);
