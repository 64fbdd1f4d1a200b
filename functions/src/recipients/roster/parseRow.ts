import {rowFieldsSchema} from '@postnook/domain/rosterImport/importedRows';
import type {ColumnMapping, RosterField, RosterRow, SkippedRow} from '@postnook/domain/rosterImport/roster';
import {emailSchema} from '@postnook/domain/shared/fields';
import {truncateText} from '@postnook/domain/text/truncate';
import type {z} from 'zod';
import {getFirstEmail, getFirstPhone, isDate, isRoundedNumber} from './cells';
import {joinNames, splitNames} from './names';
import {isDepartureStatus} from './status';
import type {TableRow} from './table';

const MAX_QUOTED_LENGTH = 60;
/** What a report writes in the name column of an empty unit or a sum. */
const NON_PERSON_PATTERN =
  /^\W*(?:vacant|vacancy|empty|unassigned|model|down|(?:grand |sub)?totals?)(?: unit| bed)?[\W\d]*$/i;

const FIELD_LABELS: Record<string, string> = {
  name: 'name',
  building: 'building',
  unit: 'unit',
  businessName: 'business name',
  externalId: 'ID',
  preferredName: 'preferred name',
  householdNames: 'list of names',
};

export interface RowLayout {
  /** Empty for a file without a header row. */
  headers: string[];
  mapping: ColumnMapping;
  isSurnameFirstColumn: boolean;
}

function describeIssue(issue: z.core.$ZodIssue | undefined): string {
  if (issue?.code === 'too_small') return 'No name';
  if (issue?.code !== 'too_big') return 'The row has a broken character';
  const label = FIELD_LABELS[String(issue.path[0])];
  return issue.origin === 'array'
    ? `The ${label} is too long`
    : `The ${label} is longer than ${issue.maximum} characters`;
}

function parseEmail(cell: string): string | null {
  return cell.includes('@') ? (emailSchema.safeParse(getFirstEmail(cell)).data ?? null) : null;
}

export function parseRow({rowNumber, cells}: TableRow, layout: RowLayout): RosterRow | SkippedRow {
  const {headers, mapping, isSurnameFirstColumn} = layout;
  const getCell = (field: RosterField) => cells[mapping[field] ?? -1] ?? '';
  const email = parseEmail(getCell('email'));
  const [name = '', ...householdNames] = getCell('name')
    ? splitNames(getCell('name'), {isSurnameFirstColumn, email})
    : joinNames(getCell('givenName'), getCell('surname'));
  const identity = {
    rowNumber,
    name,
    email,
    externalId: isRoundedNumber(getCell('externalId')) ? null : getCell('externalId') || null,
    building: getCell('building') || null,
    unit: getCell('unit') || null,
  };
  const skipRow = (reason: string): SkippedRow => ({...identity, kind: 'invalid', reason});

  // An unquoted separator has moved the row's values into the wrong columns, so only its address can be trusted.
  if (headers.length > 0 && cells.slice(headers.length).some(Boolean)) {
    const movedEmail = email ?? cells.map(parseEmail).find(Boolean) ?? null;
    return {
      ...skipRow('More values than there are columns'),
      email: movedEmail,
      externalId: null,
      building: null,
      unit: null,
    };
  }
  const statusHeader = headers[mapping.status ?? -1] ?? '';
  if (getCell('status') && isDepartureStatus(statusHeader, getCell('status'))) {
    return {...skipRow(`Has left (${statusHeader || 'Status'}: ${getCell('status')})`), kind: 'departed'};
  }
  if (email === null && NON_PERSON_PATTERN.test(name)) return skipRow('Not a person');
  if (isDate(getCell('unit'))) {
    return skipRow(`The unit has become the date “${getCell('unit')}”. Format its column as text and type it again.`);
  }

  const result = rowFieldsSchema.safeParse({
    ...identity,
    email: null,
    householdNames,
    businessName: getCell('businessName'),
    preferredName: getCell('preferredName'),
  });
  if (!result.success) return skipRow(describeIssue(result.error.issues[0]));
  const invalidEmail = email === null ? truncateText(getFirstEmail(getCell('email')), MAX_QUOTED_LENGTH) || null : null;
  return {...result.data, rowNumber, email, invalidEmail, phone: getFirstPhone(getCell('phone'))};
}
