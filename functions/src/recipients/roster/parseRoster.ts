import {mergeRepeatedRows} from '@postnook/domain/rosterImport/repeatedRows';
import {
  MAX_ROSTER_ROW_COUNT,
  getMappingProblem,
  getRowIdentity,
  type ColumnMapping,
  type ParsedRoster,
} from '@postnook/domain/rosterImport/roster';
import {truncateText} from '@postnook/domain/text/truncate';
import {maxBy, sumBy} from 'es-toolkit';
import {detectMapping} from './detectMapping';
import {isSurnameFirstColumn} from './names';
import {parseRow} from './parseRow';
import {readTables, type NamedTable} from './readTables';
import {createRosterError} from './rosterError';
import {isDepartureText} from './status';
import {hasEmail, type Table} from './table';

const MAX_COLUMN_TEXT_LENGTH = 80;
const EXAMPLE_SEARCH_ROW_COUNT = 50;

/** What the admin chose. The parser detects whatever is missing. */
interface ParseOptions {
  sheetIndex?: number | null;
  mapping?: ColumnMapping | null;
}

interface Sheet {
  table: NamedTable;
  mapping: ColumnMapping;
}

function describeColumns({headers, rows}: Table): ParsedRoster['columns'] {
  const topRows = rows.slice(0, EXAMPLE_SEARCH_ROW_COUNT);
  const columnCount = headers.length || Math.max(...topRows.map(row => row.cells.length));
  return Array.from({length: columnCount}, (_, index) => ({
    header: truncateText(headers[index] ?? '', MAX_COLUMN_TEXT_LENGTH),
    example: truncateText(topRows.find(row => row.cells[index])?.cells[index] ?? '', MAX_COLUMN_TEXT_LENGTH),
  }));
}

function parseRows({table: {headers, rows}, mapping}: Sheet) {
  if (getMappingProblem(mapping)) return [];
  const nameCells = rows.map(row => row.cells[mapping.name ?? -1] ?? '');
  const layout = {headers, mapping, isSurnameFirstColumn: isSurnameFirstColumn(nameCells)};
  return rows.map(row => parseRow(row, layout));
}

/** A sheet of "Former residents" or "Alumni" is not. */
function isCurrentSheet({table}: Sheet): boolean {
  return !isDepartureText(table.sheetName ?? '');
}

/** Ranks a list of current people above any other list, and that above notes. Of equals, the longest is best. */
function scoreSheet(sheet: Sheet): number {
  const rank = getMappingProblem(sheet.mapping) ? 0 : 1 + Number(isCurrentSheet(sheet));
  return rank * MAX_ROSTER_ROW_COUNT + sheet.table.rows.filter(hasEmail).length;
}

/** Reads a CSV or .xlsx roster. Throws `invalid_roster` for a file that no mapping could make readable. */
export async function parseRoster(bytes: Buffer, options: ParseOptions = {}): Promise<ParsedRoster> {
  const {tables, isEncodingGuessed} = await readTables(bytes);
  if (sumBy(tables, table => table.rows.length) > MAX_ROSTER_ROW_COUNT) {
    throw createRosterError('This file has more than 50,000 rows. Split it into several files and import each one.');
  }
  const sheets = tables.filter(table => table.rows.length > 0).map(table => ({table, mapping: detectMapping(table)}));
  const sheet = sheets[options.sheetIndex ?? -1] ?? maxBy(sheets, scoreSheet);
  if (!sheet) {
    throw createRosterError('This file has no people in it. Choose a file with a name and an e-mail on each row.');
  }

  const mapping = options.mapping ?? sheet.mapping;
  const results = parseRows({table: sheet.table, mapping});
  const otherResults = sheets.filter(other => other !== sheet && isCurrentSheet(other)).flatMap(parseRows);
  return {
    sheetNames: sheets.flatMap(({table}) => table.sheetName ?? []),
    sheetIndex: sheets.indexOf(sheet),
    isEncodingGuessed,
    columns: describeColumns(sheet.table),
    mapping,
    rows: mergeRepeatedRows(results.filter(result => 'householdNames' in result)),
    skippedRows: results.filter(result => 'reason' in result),
    otherSheetRows: otherResults
      .filter(result => !('kind' in result && result.kind === 'departed'))
      .map(getRowIdentity),
  };
}
