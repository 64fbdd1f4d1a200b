import {exportItemsCallable} from '@postnook/domain/analytics/callables';
import {getDateSpanRange} from '@postnook/domain/analytics/period';
import {FieldPath, type CollectionReference} from 'firebase-admin/firestore';
import {getReadableDocuments} from '../shared/collection';
import {getOrganisation} from '../shared/database';
import {defineHandler} from '../shared/handler';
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

export const exportItems = defineHandler(
  exportItemsCallable,
  async ({database}, {orgId}, {firstDate, lastDate, cursor}) => {
    const {timeZone} = await getOrganisation(database, orgId);
    const {start, end} = getDateSpanRange(firstDate, lastDate, timeZone);
    const query = database.items
      .where('orgId', '==', orgId)
      .where('receivedAt', '>=', start)
      .where('receivedAt', '<', end)
      .orderBy('receivedAt')
      .orderBy(FieldPath.documentId())
      .limit(PAGE_SIZE);
    const {docs} = await (cursor ? query.startAfter(cursor.receivedAt, cursor.itemId) : query).get();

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

    const lastItemOfFullPage = docs[PAGE_SIZE - 1];
    return {
      csv: (cursor ? '' : formatCsvHeader()) + formatCsvRows(rows, timeZone),
      rowCount: rows.length,
      nextCursor: lastItemOfFullPage
        ? {receivedAt: lastItemOfFullPage.get('receivedAt'), itemId: lastItemOfFullPage.id}
        : null,
    };
  },
);
