import {MAX_HOUSEHOLD_NAME_COUNT, buildRecipient, type Recipient} from '../recipients/recipient';
import {addHouseholdNames, applyHousemateRow, applyOwnRow} from './applyRow';
import {getRowIdentity, type RosterRow, type SkippedRow} from './roster';
import {findKeyConflicts, getEmailKey, getIdKey, listKeys, type KeyConflict} from './uniqueKeys';

/** What the rows of one person or household make of one recipient. */
export interface PlannedChange<Row extends RosterRow = RosterRow> {
  /** `null` for a new recipient, whose `updated` has no `id` or `orgId` yet. */
  stored: Recipient | null;
  updated: Recipient;
  /** `null` when the file has only the recipient's housemates. */
  ownRow: Row | null;
  housemateRows: Row[];
}

const FULL_HOUSEHOLD_REASON = `More than ${MAX_HOUSEHOLD_NAME_COUNT + 1} people would share one e-mail address`;

function describeConflict({field, owner}: KeyConflict): string {
  const subject = field === 'email' ? 'This e-mail address' : 'This ID';
  return `${subject} is also ${owner.name}’s${owner.archived ? ', who is archived' : ''}`;
}

export function skipRow(row: RosterRow, reason: string, kind: SkippedRow['kind'] = 'invalid'): SkippedRow {
  return {...getRowIdentity(row), kind, reason};
}

function isHouseholdTooLarge({householdNames}: Recipient): boolean {
  return householdNames.length > MAX_HOUSEHOLD_NAME_COUNT;
}

/**
 * Applies each matched row to its recipient. Any other row joins the household of whoever then has its address, or
 * becomes a new recipient. The changes include those that leave a recipient as they are.
 */
export function planChanges<Row extends RosterRow>(rows: Row[], matches: Map<Row, Recipient>, recipients: Recipient[]) {
  const skippedRows: SkippedRow[] = [];
  const changesById = new Map<string, PlannedChange<Row>>();
  for (const row of rows) {
    const stored = matches.get(row);
    if (!stored) continue;
    const updated = addHouseholdNames(applyOwnRow(stored, row), row.householdNames);
    if (isHouseholdTooLarge(updated)) skippedRows.push(skipRow(row, FULL_HOUSEHOLD_REASON));
    else changesById.set(stored.id, {stored, updated, ownRow: row, housemateRows: []});
  }

  const updatesById = new Map([...changesById].map(([id, {updated}]) => [id, updated]));
  const conflicts = findKeyConflicts(recipients, updatesById);
  for (const [recipientId, conflict] of conflicts) {
    const row = changesById.get(recipientId)?.ownRow;
    if (row) skippedRows.push(skipRow(row, describeConflict(conflict)));
    changesById.delete(recipientId);
  }

  const changes = recipients.map(
    (stored): PlannedChange<Row> =>
      changesById.get(stored.id) ?? {stored, updated: stored, ownRow: null, housemateRows: []},
  );
  const changesByKey = new Map(changes.flatMap(change => listKeys(change.updated).map(key => [key, change])));

  const listedNames = new Set(rows.map(row => row.name));

  /** Returns why the row is skipped, or `null`. */
  function joinHousehold(row: Row, change: PlannedChange<Row>): string | null {
    if (change.updated.archived || conflicts.has(change.updated.id))
      return describeConflict({field: 'email', owner: change.updated});
    const updated = addHouseholdNames(change.updated, [row.name, ...row.householdNames]);
    if (isHouseholdTooLarge(updated)) return FULL_HOUSEHOLD_REASON;
    // The first housemate says where the household lives, unless a row may be the recipient's own.
    const isOnlyRow = !change.ownRow && change.housemateRows.length === 0 && !listedNames.has(updated.name);
    change.updated = isOnlyRow ? applyHousemateRow(updated, row) : updated;
    change.housemateRows.push(row);
    return null;
  }

  /** Returns why the row is skipped, or `null`. */
  function addRecipient(row: Row): string | null {
    // The id's owner did not match this row, so they are a housemate or have a row of their own.
    const externalId = changesByKey.has(getIdKey(row) ?? '') ? null : row.externalId;
    const blank = buildRecipient({id: '', orgId: '', name: row.name, email: null, updatedAt: 0});
    const updated = addHouseholdNames(applyOwnRow(blank, {...row, externalId}), row.householdNames);
    if (isHouseholdTooLarge(updated)) return FULL_HOUSEHOLD_REASON;
    const change = {stored: null, updated, ownRow: row, housemateRows: []};
    changes.push(change);
    for (const key of listKeys(updated)) changesByKey.set(key, change);
    return null;
  }

  for (const row of rows) {
    if (matches.has(row)) continue;
    const household = changesByKey.get(getEmailKey(row) ?? '');
    const reason = household ? joinHousehold(row, household) : addRecipient(row);
    if (reason) skippedRows.push(skipRow(row, reason));
  }
  return {changes: changes.filter(change => change.ownRow || change.housemateRows.length > 0), skippedRows};
}
