import {exportItemsCallable} from '@postnook/domain/analytics/callables';
import {resolvePeriod} from '@postnook/domain/analytics/period';
import type {Item} from '@postnook/domain/items/item';
import {AppError} from '@postnook/domain/shared/errors';
import type {TimeRange} from '@postnook/domain/shared/time';
import {sum} from 'es-toolkit';
import type {Database} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {readPages} from '../shared/paging';
import {buildQuery} from '../shared/query';
import {countItems, filterByRange, type ItemQuery} from './analyticsQueries';
import {getItemColumns, type ItemRow} from './itemsTable';
import {readDocumentsById} from './readDocumentsById';
import {readScope} from './readScope';
import {buildFileName, buildRows, writeSpreadsheet, type Table} from './spreadsheet';

/** The file is built in memory, and one of this size takes about half of the function's. */
const MAX_ROW_COUNT = 40_000;
const PAGE_SIZE = 1000;

/** The earlier items that were picked up or forwarded in `range`, then those logged in it: all that the reports count. */
function buildExportQueries(items: ItemQuery, range: TimeRange): ItemQuery[] {
  const earlierItems = filterByRange(items.where('status', 'in', ['picked_up', 'forwarded']), 'closedAt', range)
    .where('receivedAt', '<', range.start)
    .orderBy('closedAt')
    .orderBy('receivedAt');
  return [earlierItems, filterByRange(items, 'receivedAt', range).orderBy('receivedAt')];
}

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

/** Tests pass smaller limits. */
export function createExportItems({maxRowCount = MAX_ROW_COUNT, pageSize = PAGE_SIZE} = {}) {
  return defineHandler(exportItemsCallable, async ({database, getTime}, {orgId}, {period, mailroomId, format}) => {
    const {organisation, mailroom} = await readScope(database, orgId, mailroomId);
    const {dates, range} = resolvePeriod(period, getTime(), organisation.timeZone);
    const queries = buildExportQueries(buildQuery(database.items, orgId), range);
    const rowCount = sum(await Promise.all(queries.map(countItems)));
    if (rowCount > maxRowCount) {
      const message = `Period ${period} has ${rowCount} items, and the limit is ${maxRowCount}`;
      throw new AppError('export_too_large', message, {count: maxRowCount});
    }

    // The mailroom is filtered here, since a rare export does not justify two more indexes on every item.
    const isExported = (item: Item) => item.status !== 'voided' && (!mailroom || item.mailroomId === mailroom.id);
    const columns = getItemColumns(organisation, format);
    const table: Table = {name: 'Packages', titles: Object.keys(columns), rows: []};
    for (const query of queries) {
      for await (const items of readPages(query, pageSize)) {
        table.rows.push(...buildRows(columns, await readItemRows(database, orgId, items.filter(isExported))));
      }
    }
    if (table.rows.length === 0) return {file: null};

    const periodName = typeof period === 'number' ? `${dates[0]}-to-${dates.at(-1)}` : period;
    const bytes = await writeSpreadsheet(format, table);
    return {file: {name: buildFileName('packages', mailroom, periodName, format), base64: bytes.toString('base64')}};
  });
}

export const exportItems = createExportItems();
