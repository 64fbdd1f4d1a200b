import {
  getMappingProblem,
  type ColumnMapping,
  type ParsedRoster,
  type RosterRow,
} from '@postnook/domain/recipients/roster';
import {splitWords} from '@postnook/domain/text/normalize';
import {truncateText} from '@postnook/domain/text/truncate';
import {detectMapping} from './detectMapping';
import {parseRow} from './parseRow';
import {readTable, type Table} from './readTable';

const MAX_COLUMN_TEXT_LENGTH = 80;
const EXAMPLE_SEARCH_ROW_COUNT = 50;

function describeColumns({headers, rows}: Table): ParsedRoster['columns'] {
  const topRows = rows.slice(0, EXAMPLE_SEARCH_ROW_COUNT);
  const columnCount = headers.length || Math.max(...topRows.map(row => row.cells.length));
  return Array.from({length: columnCount}, (_, index) => ({
    header: truncateText(headers[index] ?? '', MAX_COLUMN_TEXT_LENGTH),
    example: truncateText(topRows.find(row => row.cells[index])?.cells[index] ?? '', MAX_COLUMN_TEXT_LENGTH),
  }));
}

function areNamesDifferent(left: string, right: string): boolean {
  return splitWords(left).join('') !== splitWords(right).join('');
}

/** Of the rows that share an e-mail address, keeps the last. */
function deduplicateRows(rows: RosterRow[]): Pick<ParsedRoster, 'recipients' | 'nameConflicts'> {
  const rowsByEmail = new Map(rows.map(row => [row.email, row]));
  const nameConflicts = rows.flatMap(row => {
    const importedRow = rowsByEmail.get(row.email) ?? row;
    return importedRow !== row && areNamesDifferent(row.name, importedRow.name)
      ? [{replacedRow: row, importedRow}]
      : [];
  });
  return {recipients: [...rowsByEmail.values()], nameConflicts};
}

/**
 * Reads a CSV roster with `chosenMapping`, or else with the columns that its headers name. Throws `invalid_roster` for
 * a file that no mapping could make readable.
 */
export function parseRoster(bytes: Buffer, chosenMapping: ColumnMapping | null = null): ParsedRoster {
  const table = readTable(bytes);
  const mapping = chosenMapping ?? detectMapping(table);
  const results = getMappingProblem(mapping) ? [] : table.rows.map(row => parseRow(row, mapping, table.headers.length));
  return {
    columns: describeColumns(table),
    mapping,
    skippedRows: results.filter(result => 'reason' in result),
    ...deduplicateRows(results.filter(result => 'name' in result)),
  };
}
