import {z} from 'zod';

export const MAX_ROSTER_BYTES = 10 * 1024 * 1024;
export const MAX_ROSTER_ROW_COUNT = 50_000;
export const MAX_ROSTER_COLUMN_COUNT = 500;
export const ROSTER_TOO_LARGE_MESSAGE =
  'This file is larger than 10 MB. Delete the columns you don’t need, or split it into several files.';

export const ROSTER_FIELDS = [
  'name',
  'givenName',
  'surname',
  'email',
  'unit',
  'building',
  'businessName',
  'externalId',
  'preferredName',
  'phone',
  'status',
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

/** The index of the column that holds each field. A field that the file lacks is absent. */
export const columnMappingSchema = z.partialRecord(
  z.enum(ROSTER_FIELDS),
  z.number().int().nonnegative().lt(MAX_ROSTER_COLUMN_COUNT),
);

export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** What a row says about who it is for, even when it cannot be imported. */
const rowIdentitySchema = z.object({
  /** The row as a spreadsheet shows it, from 1. */
  rowNumber: z.number(),
  name: z.string(),
  email: z.string().nullable(),
  externalId: z.string().nullable(),
  building: z.string().nullable(),
  unit: z.string().nullable(),
});

export type RowIdentity = z.infer<typeof rowIdentitySchema>;

const rosterRowSchema = rowIdentitySchema.extend({
  preferredName: z.string().nullable(),
  phone: z.string().nullable(),
  businessName: z.string().nullable(),
  /** The other people in the row's name cell. */
  householdNames: z.array(z.string()),
  /** The text of an e-mail cell that is not an address. */
  invalidEmail: z.string().nullable(),
});

export type RosterRow = z.infer<typeof rosterRowSchema>;

const skippedRowSchema = rowIdentitySchema.extend({
  /** The admin can add a `no_email` row all the same. `departed` has a status such as "Past". */
  kind: z.enum(['invalid', 'departed', 'no_email']),
  reason: z.string(),
});

export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const parsedRosterSchema = z.object({
  /** Empty for a CSV file. */
  sheetNames: z.array(z.string()),
  sheetIndex: z.number(),
  /** True when the text was decoded from a legacy encoding, which can only be guessed. */
  isEncodingGuessed: z.boolean(),
  /** `header` is empty for a column without one; `example` is the column's first value. */
  columns: z.array(z.object({header: z.string(), example: z.string()})),
  mapping: columnMappingSchema,
  /** One for each person, with or without an address. Empty while `getMappingProblem` reports a problem. */
  rows: z.array(rosterRowSchema),
  skippedRows: z.array(skippedRowSchema),
  /** The current people on the workbook's other sheets, who are neither imported nor archived. */
  otherSheetRows: z.array(rowIdentitySchema),
});

export type ParsedRoster = z.infer<typeof parsedRosterSchema>;

export function getRowIdentity({rowNumber, name, email, externalId, building, unit}: RowIdentity): RowIdentity {
  return {rowNumber, name, email, externalId, building, unit};
}

/** Returns what the admin must fix before a file can be read with `mapping`, or `null`. */
export function getMappingProblem({name, givenName, surname, email}: ColumnMapping): string | null {
  if (email === undefined) {
    return 'No e-mail column was found. Choose one, or add a column headed “Email” to the file.';
  }
  if (name === undefined && (givenName === undefined || surname === undefined)) {
    return 'No name column was found. Choose a full name column, or both a first and a last name column.';
  }
  return null;
}

/** Returns `mapping` with `field` read from `columnIndex`, or from no column. A column holds one field at most. */
export function assignColumn(mapping: ColumnMapping, field: RosterField, columnIndex: number | undefined) {
  const updatedMapping: ColumnMapping = {};
  for (const otherField of ROSTER_FIELDS) {
    const index = mapping[otherField];
    if (otherField !== field && index !== undefined && index !== columnIndex) updatedMapping[otherField] = index;
  }
  if (columnIndex === undefined) return updatedMapping;
  // The parser prefers the full name, which would override the column just chosen.
  if (field === 'givenName' || field === 'surname') delete updatedMapping.name;
  updatedMapping[field] = columnIndex;
  return updatedMapping;
}
