import {ROSTER_FIELDS, type ColumnMapping, type RosterField} from '@postnook/domain/rosterImport/roster';
import {emailSchema} from '@postnook/domain/shared/fields';
import {uniq} from 'es-toolkit';
import {getFirstEmail} from './cells';
import {findHeaderIndexes} from './headers';
import {isDepartureStatus} from './status';
import type {Table, TableRow} from './table';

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

/** A bare "ID" that counts the rows would name other people in next week's file. */
function isRowCounter(header: string, cells: string[]): boolean {
  return /^id$/i.test(header) && cells.every((cell, index) => Number(cell) === index + 1);
}

/** A "Property" that is the same on every row is the mailroom's own name, not one of its buildings. */
function isSoleProperty(header: string, cells: string[]): boolean {
  return /^(?:property|community|site)/i.test(header) && new Set(cells.filter(Boolean)).size <= 1;
}

function chooseColumn({headers, rows}: Table, field: RosterField, usedIndexes: number[]): number | undefined {
  const columns = findHeaderIndexes(headers, field)
    .filter(index => !usedIndexes.includes(index))
    .map(index => ({index, header: headers[index] ?? '', cells: getCells(rows, index)}))
    .filter(({header, cells}) => !isRowCounter(header, cells) && !isSoleProperty(header, cells));
  const departureColumn =
    field === 'status'
      ? columns.find(({header, cells}) => uniq(cells).some(cell => isDepartureStatus(header, cell)))
      : undefined;
  return (departureColumn ?? columns.find(({cells}) => cells.some(Boolean)) ?? columns[0])?.index;
}

/** Chooses a column for each field by its header, preferring one that has values. */
export function detectMapping(table: Table): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of ROSTER_FIELDS) {
    const columnIndex = chooseColumn(table, field, Object.values(mapping));
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const email = mapping.email ?? findEmailColumnByContent(table.headers, sampleRows);
  return resolveNameColumn(email === undefined ? mapping : {...mapping, email}, sampleRows);
}
