import {ROSTER_FIELDS, type ColumnMapping} from '@postnook/domain/recipients/roster';
import {emailSchema} from '@postnook/domain/shared/fields';
import {getFirstEmail} from './cells';
import {findHeaderIndexes} from './headers';
import type {Table, TableRow} from './readTable';

const SAMPLE_ROW_COUNT = 200;
/** A column of these holds addresses, but not the recipients' own. */
const OTHER_PERSON_PATTERN = /manager|supervisor|parent|guardian|emergency|guarantor|owner|agent|assistant|created/i;

function getCells(rows: TableRow[], columnIndex: number): string[] {
  return rows.map(row => row.cells[columnIndex] ?? '');
}

/** Returns the index of the only column that holds e-mail addresses. */
function findEmailColumnByContent(headers: string[], rows: TableRow[]): number | undefined {
  const indexes = new Set(
    rows.flatMap(({cells}) =>
      cells.flatMap((cell, index) =>
        cell.includes('@') && emailSchema.safeParse(getFirstEmail(cell)).success ? [index] : [],
      ),
    ),
  );
  const ownIndexes = [...indexes].filter(index => !OTHER_PERSON_PATTERN.test(headers[index] ?? ''));
  return ownIndexes.length === 1 ? ownIndexes[0] : undefined;
}

/** Beside "Surname", a column headed "Name" may hold the given name; beside "Vorname", the surname. */
function resolveNameColumn(mapping: ColumnMapping, rows: TableRow[]): ColumnMapping {
  const {name, givenName, surname, ...otherFields} = mapping;
  const halfIndex = givenName ?? surname;
  if (name === undefined || halfIndex === undefined || (givenName !== undefined && surname !== undefined)) {
    return mapping;
  }
  const fullNameRows = rows.filter(({cells}) => cells[name]?.includes(cells[halfIndex] ?? ''));
  if (fullNameRows.length > rows.length / 2) return {...otherFields, name};
  return {...otherFields, givenName: givenName ?? name, surname: surname ?? name};
}

/** Chooses a column for each field by its header, preferring one that has values. */
export function detectMapping({headers, rows}: Table): ColumnMapping {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const mapping: ColumnMapping = {};
  for (const field of ROSTER_FIELDS) {
    const indexes = findHeaderIndexes(headers, field);
    const columnIndex = indexes.find(index => getCells(sampleRows, index).some(Boolean)) ?? indexes[0];
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  const email = mapping.email ?? findEmailColumnByContent(headers, sampleRows);
  return resolveNameColumn(email === undefined ? mapping : {...mapping, email}, sampleRows);
}
