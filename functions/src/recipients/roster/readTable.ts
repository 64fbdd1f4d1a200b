import {
  MAX_ROSTER_BYTES,
  MAX_ROSTER_COLUMN_COUNT,
  MAX_ROSTER_ROW_COUNT,
  ROSTER_TOO_LARGE_MESSAGE,
} from '@postnook/domain/recipients/roster';
import chardet from 'chardet';
import {maxBy} from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {cleanCell} from './cells';
import {countKnownHeaders} from './headers';
import {createRosterError} from './rosterError';

const DELIMITERS = [',', ';', '\t', '|'];
/** How many rows at the top of a file may be titles and notes. */
const HEADER_SEARCH_ROW_COUNT = 50;
/** The first bytes of a ZIP archive (.xlsx, .ods, .numbers) and of an .xls file. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
/** The first bytes of a PDF, a PNG and a JPEG file. */
const DOCUMENT_SIGNATURES = ['25504446', '89504e47', 'ffd8ff'];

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

function decodeText(bytes: Buffer): string {
  if (bytes.length > MAX_ROSTER_BYTES) throw createRosterError(ROSTER_TOO_LARGE_MESSAGE);
  const hasSignature = (signature: string) => bytes.toString('hex', 0, 4).startsWith(signature);
  if (DOCUMENT_SIGNATURES.some(hasSignature)) {
    throw createRosterError('This file is a PDF or a picture. Export your list as CSV, and choose that file instead.');
  }
  if (WORKBOOK_SIGNATURES.some(hasSignature)) {
    throw createRosterError('This file is a workbook. Open it, save it as CSV, and choose that file instead.');
  }
  const encoding = chardet.detect(bytes) ?? 'utf8';
  if (!iconv.encodingExists(encoding)) {
    throw createRosterError('This file can’t be read as text. Save it as “CSV UTF-8” and choose that file instead.');
  }
  return iconv.decode(bytes, encoding);
}

function countFilledCells({cells}: TableRow): number {
  return cells.filter(Boolean).length;
}

function hasEmail({cells}: TableRow): boolean {
  return cells.some(cell => /\S@\S/.test(cell));
}

/** Returns up to `maxRowCount` rows that are not blank, and the number of the first one with a misplaced quote. */
function parseRows(text: string, delimiter: string, maxRowCount: number) {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let unclosedQuoteRowNumber: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({data, errors}, parser) {
      rowNumber += 1;
      // After a stray quote the parser joins lines up to the next one, which would hide the people on them.
      if (errors.length > 0 && data.some(cell => cell.includes('\n'))) unclosedQuoteRowNumber ??= rowNumber;
      const row = {rowNumber, cells: data.slice(0, MAX_ROSTER_COLUMN_COUNT).map(cleanCell)};
      if (countFilledCells(row) > 0) rows.push(row);
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return {rows, unclosedQuoteRowNumber};
}

/** Ranks a row as the header: by its known column names, and then by its width. */
function scoreHeader(row: TableRow): number {
  return hasEmail(row) ? 0 : countKnownHeaders(row.cells) * MAX_ROSTER_COLUMN_COUNT + countFilledCells(row);
}

/** Papa Parse's own guess compares the widths of the first rows, which title rows mislead. */
function detectDelimiter(text: string): string | undefined {
  return maxBy(DELIMITERS, delimiter => {
    const {rows} = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    return Math.max(0, ...rows.map(row => Math.max(scoreHeader(row), countFilledCells(row))));
  });
}

function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const bestRow = maxBy(topRows, scoreHeader);
  if (bestRow && !hasEmail(bestRow) && countKnownHeaders(bestRow.cells) >= 2) return bestRow;
  // Headers in other words can only be told from data by standing above the first e-mail address.
  const firstEmailIndex = topRows.findIndex(hasEmail);
  return maxBy(firstEmailIndex < 0 ? topRows : topRows.slice(0, firstEmailIndex), scoreHeader);
}

export function readTable(bytes: Buffer): Table {
  // Excel does not show a "sep=;" line as a row.
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=."?\n/i, '');
  const maxRowCount = HEADER_SEARCH_ROW_COUNT + MAX_ROSTER_ROW_COUNT + 1;
  const {rows, unclosedQuoteRowNumber} = parseRows(text, detectDelimiter(text) ?? ',', maxRowCount);
  if (unclosedQuoteRowNumber) {
    throw createRosterError(
      `Row ${unclosedQuoteRowNumber} has a quotation mark that isn’t closed. Fix it and try again.`,
    );
  }

  const headerRow = findHeaderRow(rows);
  const dataRows = rows.filter(row => row.rowNumber > (headerRow?.rowNumber ?? 0));
  if (dataRows.length === 0) {
    throw createRosterError('This file has no people in it. Choose a CSV file with a name and an e-mail on each row.');
  }
  if (dataRows.length > MAX_ROSTER_ROW_COUNT) {
    throw createRosterError('This file has more than 50,000 rows. Split it into several files and import each one.');
  }
  return {headers: headerRow?.cells ?? [], rows: dataRows};
}
