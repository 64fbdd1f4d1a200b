import {areNamesEqual, hasName} from '../recipients/household';
import type {Recipient} from '../recipients/recipient';
import {isOnRoster} from '../recipients/recipientStatus';
import {isChanged} from './applyRow';
import {areLocationsDifferent, getNameAndUnitKey, indexBy} from './identity';
import {matchRows} from './matchRows';
import {indexSurvivorIds} from './mergedRecipients';
import {planChanges, skipRow, type PlannedChange} from './planChanges';
import type {ParsedRoster, RosterRow, SkippedRow} from './roster';
import {getEmailKey, getIdKey} from './uniqueKeys';

export interface PlannedUpdate extends PlannedChange {
  stored: Recipient;
}

export interface ImportPlan {
  additions: PlannedChange[];
  updates: PlannedUpdate[];
  unchangedCount: number;
  /** In the order of the file. */
  skippedRows: SkippedRow[];
}

/** The admin's ticks, by row number. A new person without an address is unticked by default, and any other ticked. */
export type RowSelection = ReadonlyMap<number, boolean>;

/** Matches the rows, and gives a row of a merged record to its survivor, whose own address and id stay. */
function matchRoster(fileRows: RosterRow[], allRecipients: readonly Recipient[]) {
  const recipients = allRecipients.filter(isOnRoster);
  const recipientsById = new Map(recipients.map(recipient => [recipient.id, recipient]));
  const survivorIds = indexSurvivorIds(allRecipients);
  const survivorsByRow = new Map<RosterRow, Recipient>();
  const rows = fileRows.map(fileRow => {
    const emailOwnerId = survivorIds.get(getEmailKey(fileRow) ?? '');
    const idOwnerId = survivorIds.get(getIdKey(fileRow) ?? '');
    const survivor = recipientsById.get(idOwnerId ?? emailOwnerId ?? '');
    if (!survivor) return fileRow;
    const row = {
      ...fileRow,
      email: emailOwnerId ? null : fileRow.email,
      externalId: idOwnerId ? null : fileRow.externalId,
    };
    survivorsByRow.set(row, survivor);
    return row;
  });

  const matches = matchRows(
    rows.filter(row => !survivorsByRow.has(row)),
    recipients,
  );
  const matchedRecipients = new Set(matches.values());
  for (const [row, survivor] of survivorsByRow) {
    if (matchedRecipients.has(survivor) || !hasName({...survivor, householdNames: []}, row.name)) continue;
    matches.set(row, survivor);
    matchedRecipients.add(survivor);
  }
  return {rows, recipients, matches, survivorsByRow};
}

/** A housemate whom the file now gives an address of their own would otherwise be two candidates for one label. */
function removeIndependentHousemates(changes: PlannedChange[]): PlannedChange[] {
  if (!changes.some(({stored}) => stored?.householdNames.length)) return changes;
  const changesByKey = indexBy(changes, ({updated}) => (updated.unit ? getNameAndUnitKey(updated) : null));
  const hasOwnRecord = (name: string, household: Recipient) =>
    changesByKey
      .get(getNameAndUnitKey({name, unit: household.unit}))
      ?.some(({updated}) => !areLocationsDifferent(updated, household));
  return changes.map(change => {
    const {updated, ownRow, housemateRows} = change;
    if (updated.householdNames.length === 0) return change;
    const listedNames = [ownRow ?? [], housemateRows].flat().flatMap(row => [row.name, ...row.householdNames]);
    const householdNames = updated.householdNames.filter(
      name => listedNames.some(listedName => areNamesEqual(listedName, name)) || !hasOwnRecord(name, updated),
    );
    return {...change, updated: {...updated, householdNames}};
  });
}

/** Returns what importing `roster` would do to the organisation's recipients. It archives nobody. */
export function planImport(
  roster: Pick<ParsedRoster, 'rows' | 'skippedRows'>,
  allRecipients: readonly Recipient[],
  selection: RowSelection = new Map(),
): ImportPlan {
  const {rows, recipients, matches, survivorsByRow} = matchRoster(roster.rows, allRecipients);

  function findSkip(row: RosterRow): SkippedRow | null {
    const isTicked = selection.get(row.rowNumber);
    const survivor = survivorsByRow.get(row);
    if (survivor && !matches.has(row)) return skipRow(row, `Their record was merged into ${survivor.name}`);
    const emailProblem = row.invalidEmail && `“${row.invalidEmail}” is not an e-mail address`;
    if (row.email === null && !matches.has(row)) {
      return isTicked ? null : skipRow(row, emailProblem ?? 'No e-mail address', 'no_email');
    }
    if (row.email === null && emailProblem) return skipRow(row, emailProblem);
    return isTicked === false ? skipRow(row, 'Left out') : null;
  }

  const skips = rows.map(findSkip);
  const plan = planChanges(
    rows.filter((_, index) => skips[index] === null),
    matches,
    recipients,
  );
  const changes = removeIndependentHousemates(plan.changes);
  const additions = changes.filter(change => change.stored === null);
  const updates = changes.filter(
    (change): change is PlannedUpdate => change.stored !== null && isChanged(change.stored, change.updated),
  );
  return {
    additions,
    updates,
    unchangedCount: changes.length - additions.length - updates.length,
    skippedRows: [...roster.skippedRows, ...skips.filter(skip => skip !== null), ...plan.skippedRows].sort(
      (left, right) => left.rowNumber - right.rowNumber,
    ),
  };
}
