import type {ExportFormat} from '@postnook/domain/analytics/exportFile';
import type {Mailroom} from '@postnook/domain/mailrooms/mailroom';
import {splitWords} from '@postnook/domain/text/normalize';
import {Mutex} from 'es-toolkit';
import Papa from 'papaparse';
import type {Cell as WorkbookCell} from 'write-excel-file/node';

/** A `Date` holds a local date and time in its UTC fields, as a spreadsheet has no time zones. */
type Cell = string | number | Date | null | undefined;

/** Each column's title, and the function that returns its cell. */
export type Columns<Source> = Record<string, (source: Source) => Cell>;

export interface Table {
  name: string;
  titles: string[];
  rows: Cell[][];
}

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
/** Papa Parse's default pattern does not match a value that spans several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Excel's Text format, under which a cell stays text even after it is edited. */
const TEXT_FORMAT = '@';
const DATE_FORMAT = 'yyyy-mm-dd hh:mm';
/** In characters. The padding leaves room for a title's filter button. */
const COLUMN_PADDING = 4;
const MAX_COLUMN_WIDTH = 40;

/** A large workbook takes half of the function's memory, so an instance writes one at a time. */
const workbookMutex = new Mutex();

export function buildRows<Source>(columns: Columns<Source>, sources: Source[]): Cell[][] {
  const cellGetters = Object.values(columns);
  return sources.map(source => cellGetters.map(getCell => getCell(source)));
}

/** A file name holds only the letters and digits of the mailroom's name. */
export function buildFileName(subject: string, mailroom: Mailroom | null, period: string, format: ExportFormat) {
  const mailroomWords = splitWords(mailroom?.name.slice(0, 40) ?? '');
  return `${['postnook', subject, ...mailroomWords, period].join('-')}.${format}`;
}

function formatCsvCell(cell: Cell) {
  return cell instanceof Date ? cell.toISOString().slice(0, DATE_FORMAT.length).replace('T', ' ') : cell;
}

function formatCsvLines(rows: Cell[][]): string {
  const lines = rows.map(row => row.map(formatCsvCell));
  return Papa.unparse(lines, {escapeFormulae: FORMULA_PATTERN, newline: LINE_ENDING}) + LINE_ENDING;
}

function writeCsv({titles, rows}: Table): Buffer {
  return Buffer.from(BYTE_ORDER_MARK + formatCsvLines([titles, ...rows]));
}

/** Returns the bytes that append the table's rows to a CSV file. */
export function writeCsvContinuation({rows}: Table): Buffer {
  return Buffer.from(formatCsvLines(rows));
}

function getColumnWidth({titles, rows}: Table, columnIndex: number): number {
  const getLength = (cell: Cell) => (cell instanceof Date ? DATE_FORMAT : String(cell ?? '')).length;
  const maxLength = rows.reduce(
    (max, row) => Math.max(max, getLength(row[columnIndex])),
    getLength(titles[columnIndex]),
  );
  return Math.min(maxLength + COLUMN_PADDING, MAX_COLUMN_WIDTH);
}

function buildWorkbookCell(cell: Cell): WorkbookCell {
  return typeof cell === 'string' ? {value: cell, type: String, format: TEXT_FORMAT} : cell;
}

async function writeWorkbook(tables: Table[]): Promise<Buffer> {
  // Imported on first use, to keep it out of every function's cold start.
  const {default: writeExcelFile} = await import('write-excel-file/node');
  const sheets = tables.map(table => ({
    sheet: table.name,
    data: [
      table.titles.map((value): WorkbookCell => ({value, fontWeight: 'bold'})),
      ...table.rows.map(row => row.map(buildWorkbookCell)),
    ],
    columns: table.titles.map((_title, index) => ({width: getColumnWidth(table, index)})),
    dateFormat: DATE_FORMAT,
    stickyRowsCount: 1,
    autoFilter: {from: {row: 1, column: 1}, to: {row: table.rows.length + 1, column: table.titles.length}},
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** A workbook has a sheet for each table. A CSV file holds the first table only. */
export async function writeSpreadsheet(format: ExportFormat, ...tables: [Table, ...Table[]]): Promise<Buffer> {
  if (format === 'csv') return writeCsv(tables[0]);
  await workbookMutex.acquire();
  return writeWorkbook(tables).finally(() => workbookMutex.release());
}
