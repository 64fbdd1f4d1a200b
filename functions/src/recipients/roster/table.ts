import {MAX_ROSTER_COLUMN_COUNT, MAX_ROSTER_ROW_COUNT} from '@postnook/domain/rosterImport/roster';
import {maxBy} from 'es-toolkit';
import {cleanCell} from './cells';
import {countKnownHeaders} from './headers';

/** How many rows at the top of a file may be titles and notes. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Reading this many rows is enough to tell that a file has too many. */
export const MAX_READ_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_ROSTER_ROW_COUNT + 1;

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** Empty when the file has no header row. */
  headers: string[];
  /** The rows under the header that are not blank. */
  rows: TableRow[];
}

export function buildTableRow(rowNumber: number, cells: string[]): TableRow {
  return {rowNumber, cells: cells.slice(0, MAX_ROSTER_COLUMN_COUNT).map(cleanCell)};
}

export function countFilledCells({cells}: TableRow): number {
  return cells.filter(Boolean).length;
}

export function hasEmail({cells}: TableRow): boolean {
  return cells.some(cell => /\S@\S/.test(cell));
}

/** Ranks a row as the header: by its known column names, and then by its width. */
export function scoreHeader(row: TableRow): number {
  return hasEmail(row) ? 0 : countKnownHeaders(row.cells) * MAX_ROSTER_COLUMN_COUNT + countFilledCells(row);
}

function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const bestRow = maxBy(topRows, scoreHeader);
  if (bestRow && !hasEmail(bestRow) && countKnownHeaders(bestRow.cells) >= 2) return bestRow;
  // Headers in other words can only be told from data by standing above the first e-mail address.
  const firstEmailIndex = topRows.findIndex(hasEmail);
  return maxBy(firstEmailIndex < 0 ? topRows : topRows.slice(0, firstEmailIndex), scoreHeader);
}

/** Leaves out the rows above the header, and the header where a paged report repeats it. */
export function buildTable(rows: TableRow[]): Table {
  const headerRow = findHeaderRow(rows);
  if (!headerRow) return {headers: [], rows};
  const headers = headerRow.cells;
  const isHeader = ({cells}: TableRow) => headers.every((header, index) => header === (cells[index] ?? ''));
  return {headers, rows: rows.filter(row => row.rowNumber > headerRow.rowNumber && !isHeader(row))};
}
