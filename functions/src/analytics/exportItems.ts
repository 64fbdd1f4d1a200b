import {exportItemsCallable} from '@postnook/domain/analytics/callables';
import {resolvePeriod} from '@postnook/domain/analytics/period';
import type {Item} from '@postnook/domain/items/item';
import {AppError} from '@postnook/domain/shared/errors';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument, type Database} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';
import {countExportItems, readExportPage} from './exportQueries';
import {getItemColumns, type ItemRow} from './itemsTable';
import {readDocumentsById} from './readDocumentsById';
import {readScope} from './readScope';
import {buildFileName, buildRows, writeCsvContinuation, writeSpreadsheet, type Table} from './spreadsheet';

/** A workbook is built in memory, which limits its size. */
const MAX_WORKBOOK_ROW_COUNT = 40_000;
const PAGE_SIZE = 1000;

async function readItemRows(database: Database, orgId: string, items: Item[]): Promise<ItemRow[]> {
  const recipientIds = items.map(item => item.recipientId);
  const proofIds = items.map(item => item.pickupProofId);
  const [recipients, proofs] = await Promise.all([
    readDocumentsById(database.recipients, orgId, recipientIds),
    readDocumentsById(database.pickupProofs, orgId, proofIds),
  ]);
  return items.map(item => ({
    item,
    recipient: recipients.get(item.recipientId ?? ''),
    proof: proofs.get(item.pickupProofId ?? ''),
  }));
}

/** Throws `not_found` unless the item belongs to `orgId`. */
async function readItemSnapshot(database: Database, orgId: string, itemId: string): Promise<DocumentSnapshot<Item>> {
  const snapshot = await database.items.doc(itemId).get();
  getOwnedDocument(snapshot, orgId);
  return snapshot;
}

/** Tests pass smaller limits. */
export function createExportItems({maxWorkbookRowCount = MAX_WORKBOOK_ROW_COUNT, pageSize = PAGE_SIZE} = {}) {
  return defineHandler(exportItemsCallable, async ({database, getTime}, {orgId}, request) => {
    const {period, mailroomId, format, cursor} = request;
    const {organisation, mailroom} = await readScope(database, orgId, mailroomId);
    const startedAt = cursor?.startedAt ?? getTime();
    const {dates, range} = resolvePeriod(period, startedAt, organisation.timeZone);
    const items = buildQuery(database.items, orgId);
    const totalCount = cursor?.totalCount ?? (await countExportItems(items, range));
    if (format === 'xlsx' && totalCount > maxWorkbookRowCount) {
      const message = `Period ${period} has ${totalCount} items, and a workbook holds ${maxWorkbookRowCount}`;
      throw new AppError('export_too_large', message, {count: maxWorkbookRowCount});
    }

    // The mailroom is filtered here, since a rare export does not justify two more indexes on every item.
    const isExported = (item: Item) => item.status !== 'voided' && (!mailroom || item.mailroomId === mailroom.id);
    const columns = getItemColumns(organisation, format);
    const table: Table = {name: 'Packages', titles: Object.keys(columns), rows: []};
    let last = cursor ? await readItemSnapshot(database, orgId, cursor.lastItemId) : undefined;
    do {
      const snapshots = await readExportPage(items, range, last, pageSize);
      const itemRows = await readItemRows(database, orgId, getReadableDocuments(snapshots).filter(isExported));
      table.rows.push(...buildRows(columns, itemRows));
      last = snapshots[pageSize - 1];
    } while (last && format === 'xlsx');

    const hasRows = table.rows.length > 0;
    const completedCount = Math.min((cursor?.completedCount ?? 0) + pageSize, totalCount);
    const hasHeader = hasRows || (cursor?.hasHeader ?? false);
    const nextCursor = last ? {startedAt, lastItemId: last.id, completedCount, totalCount, hasHeader} : null;
    if (!hasRows) return {file: null, nextCursor};

    const periodName = typeof period === 'number' ? `${dates[0]}-to-${dates.at(-1)}` : period;
    const name = buildFileName('packages', mailroom, periodName, format);
    const bytes = cursor?.hasHeader ? writeCsvContinuation(table) : await writeSpreadsheet(format, table);
    return {file: {name, base64: bytes.toString('base64')}, nextCursor};
  });
}

export const exportItems = createExportItems();
