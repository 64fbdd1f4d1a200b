import {sortBy} from 'es-toolkit/array';
import {z} from 'zod';
import {MAX_RECIPIENT_BATCH_SIZE} from '../recipients/callables';
import type {Recipient} from '../recipients/recipient';
import {RECIPIENT_FIELD_SCHEMAS} from '../recipients/recipientFields';
import {isOnRoster} from '../recipients/recipientStatus';
import {idSchema} from '../shared/fields';
import {IMPORTED_TEXT_FIELDS, isChanged} from './applyRow';
import type {ImportPlan} from './importPlan';
import {KEY_RULES, matchRows} from './matchRows';
import {indexSurvivorIds} from './mergedRecipients';
import {planChanges, type PlannedChange} from './planChanges';
import {mergeRepeatedRows} from './repeatedRows';
import {listKeys} from './uniqueKeys';

const fields = RECIPIENT_FIELD_SCHEMAS;

/** The fields of a row of a file. `null` keeps the stored value. */
export const rowFieldsSchema = z.object({
  name: fields.name,
  email: fields.email,
  building: fields.building.default(null),
  unit: fields.unit.default(null),
  businessName: fields.businessName.default(null),
  externalId: fields.externalId.default(null),
  preferredName: fields.preferredName.default(null),
  phone: fields.phone.default(null),
  /** Are added to the stored ones. */
  householdNames: fields.householdNames.default([]),
});

export const importedRowSchema = rowFieldsSchema.extend({
  /** The recipient to update, or the id for a new one. It makes a repeated call harmless. */
  recipientId: idSchema.optional(),
  removedHouseholdNames: fields.householdNames.default([]),
});

export type ImportedRow = z.output<typeof importedRowSchema>;

/** Sends only what differs, so that a field that an admin changes in the meantime is kept. */
function buildImportedRow({stored, updated}: PlannedChange, recipientId: string): ImportedRow {
  const getChange = (field: (typeof IMPORTED_TEXT_FIELDS)[number]) =>
    updated[field] === stored?.[field] ? null : updated[field];
  const storedNames = stored?.householdNames ?? [];
  return {
    recipientId,
    name: updated.name,
    email: updated.email,
    building: getChange('building'),
    unit: getChange('unit'),
    businessName: getChange('businessName'),
    externalId: getChange('externalId'),
    preferredName: getChange('preferredName'),
    phone: getChange('phone'),
    householdNames: updated.householdNames.filter(name => !storedNames.includes(name)),
    removedHouseholdNames: storedNames.filter(name => !updated.householdNames.includes(name)),
  };
}

/**
 * The server checks a batch's new addresses and external ids by reading the range of each. One order cannot keep both
 * ranges short, so more new ids than fit a batch are saved in a second pass, in their own order.
 */
function orderByKeys(rows: ImportedRow[]): ImportedRow[] {
  const rowsByEmail = sortBy(rows, [row => row.email ?? '']);
  const idRows = rows.filter(row => row.externalId !== null);
  if (idRows.length <= MAX_RECIPIENT_BATCH_SIZE) return rowsByEmail;
  return [...rowsByEmail.map(row => ({...row, externalId: null})), ...sortBy(idRows, ['externalId'])];
}

/**
 * Returns the plan as rows for `importRecipients`, in which a recipient can occur twice. Those that pass an address or
 * an id to another come first, so that they share a batch.
 */
export function listImportedRows({additions, updates}: ImportPlan, importId: string): ImportedRow[] {
  const changes = [...updates, ...additions];
  const listReleasedKeys = ({stored, updated}: PlannedChange) =>
    stored ? listKeys(stored).filter(key => !listKeys(updated).includes(key)) : [];
  const releasedKeys = new Set(updates.flatMap(listReleasedKeys));
  const usedKeys = new Set(changes.flatMap(({updated}) => listKeys(updated)));
  const isTransfer = (change: PlannedChange) =>
    listReleasedKeys(change).some(key => usedKeys.has(key)) ||
    listKeys(change.updated).some(key => releasedKeys.has(key));

  const buildRow = (change: PlannedChange) =>
    buildImportedRow(change, change.stored?.id ?? `${importId}-${change.ownRow?.rowNumber}`);
  const otherRows = changes.filter(change => !isTransfer(change)).map(buildRow);
  return [...changes.filter(isTransfer).map(buildRow), ...orderByKeys(otherRows)];
}

/**
 * Returns what the server writes for `importedRows`, and the indexes of those that it rejects. `storedRecipients` are
 * all who have the id, the address or the external id of a row.
 */
export function planWrites(importedRows: ImportedRow[], storedRecipients: Recipient[]) {
  const excludedIds = new Set(storedRecipients.flatMap(recipient => (isOnRoster(recipient) ? [] : recipient.id)));
  const mergedKeys = indexSurvivorIds(storedRecipients);
  const numberedRows = importedRows.map((row, rowNumber) => ({...row, rowNumber, invalidEmail: null}));
  const isExcluded = (row: ImportedRow) =>
    excludedIds.has(row.recipientId ?? '') || listKeys(row).some(key => mergedKeys.has(key));

  // The app has told its rows apart already, from the whole roster.
  const currentRows = numberedRows.filter(row => !isExcluded(row));
  const rows = [
    ...currentRows.filter(row => row.recipientId),
    ...mergeRepeatedRows(currentRows.filter(row => !row.recipientId)),
  ];
  const recipients = storedRecipients.filter(isOnRoster);
  const {changes, skippedRows} = planChanges(rows, matchRows(rows, recipients, KEY_RULES), recipients);

  return {
    writes: changes.flatMap(({stored, updated, ownRow}) => {
      const householdNames = updated.householdNames.filter(name => !ownRow?.removedHouseholdNames.includes(name));
      const recipient = {...updated, householdNames};
      return stored && !isChanged(stored, recipient) ? [] : [{stored, recipient, requestedId: ownRow?.recipientId}];
    }),
    rejectedIndexes: [...numberedRows.filter(isExcluded), ...skippedRows].map(row => row.rowNumber),
  };
}
