import {recipientDetailsSchema} from '@postnook/domain/recipients/recipientFields';
import type {ColumnMapping, RosterField, RosterRow, SkippedRow} from '@postnook/domain/recipients/roster';
import {MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH, emailSchema} from '@postnook/domain/shared/fields';
import {truncateText} from '@postnook/domain/text/truncate';
import type {z} from 'zod';
import {formatFullName, getFirstEmail} from './cells';
import type {TableRow} from './readTable';

const MAX_QUOTED_LENGTH = 60;

function describeIssue(issue: z.core.$ZodIssue | undefined, name: string, email: string): string {
  if (issue?.code === 'custom') return 'The row has a broken character';
  switch (issue?.path[0]) {
    case 'name':
      return name ? `The name is longer than ${MAX_NAME_LENGTH} characters` : 'No name';
    case 'email':
      return email ? `“${truncateText(email, MAX_QUOTED_LENGTH)}” is not an e-mail address` : 'No e-mail address';
    case 'unit':
      return `The unit is longer than ${MAX_SHORT_TEXT_LENGTH} characters`;
    default:
      return `The business name is longer than ${MAX_NAME_LENGTH} characters`;
  }
}

/** `headerCount` is 0 for a file without a header row. */
export function parseRow(
  {rowNumber, cells}: TableRow,
  mapping: ColumnMapping,
  headerCount: number,
): RosterRow | SkippedRow {
  const getCell = (field: RosterField) => cells[mapping[field] ?? -1] ?? '';
  const name = formatFullName(getCell('name')) || `${getCell('givenName')} ${getCell('surname')}`.trim();
  const email = getFirstEmail(getCell('email'));
  const skipRow = (reason: string) => ({rowNumber, reason, email: emailSchema.safeParse(email).data ?? null});

  // An unquoted separator has moved the row's values into the wrong columns.
  if (headerCount > 0 && cells.slice(headerCount).some(Boolean)) return skipRow('More values than there are columns');

  const result = recipientDetailsSchema.safeParse({
    name,
    email,
    unit: getCell('unit'),
    businessName: getCell('businessName'),
  });
  if (result.success) return {rowNumber, ...result.data};
  return skipRow(describeIssue(result.error.issues[0], name, email));
}
