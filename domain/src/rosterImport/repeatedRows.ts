import {getNameVariants} from '../matching/nicknames';
import {MAX_HOUSEHOLD_NAME_COUNT} from '../recipients/recipient';
import {splitWords} from '../text/normalize';
import {areLocationsDifferent, getNameAndUnitKey, indexBy, isSamePersonName} from './identity';
import type {RosterRow} from './roster';

function haveSameGivenName(left: RosterRow, right: RosterRow): boolean {
  const [[leftGiven = ''], [rightGiven = '']] = [splitWords(left.name), splitWords(right.name)];
  return leftGiven === rightGiven || getNameVariants(leftGiven).includes(rightGiven);
}

/** An id that several people have is a lease's or a family's, so it identifies none of them. */
function removeSharedIds<Row extends RosterRow>(rows: Row[]): Row[] {
  const rowsById = indexBy(rows, row => row.externalId);
  const sharedIds = new Set<string | null>();
  for (const [externalId, [firstRow, ...otherRows]] of rowsById) {
    if (firstRow && otherRows.some(row => !haveSameGivenName(firstRow, row))) sharedIds.add(externalId);
  }
  return rows.map(row => (sharedIds.has(row.externalId) ? {...row, externalId: null} : row));
}

function mergeRows<Row extends RosterRow>(earlier: Row, later: Row): Row {
  const filledFields = Object.entries(later).filter(([, value]) => value !== null);
  const householdNames = [...earlier.householdNames, ...later.householdNames];
  return {...earlier, ...Object.fromEntries(filledFields), householdNames};
}

/** Merges each row into the first earlier one that has its key and is the same person. */
function mergeByKey<Row extends RosterRow>(
  rows: Row[],
  getKey: (row: Row) => string | null,
  isSamePerson: (earlier: Row, later: Row) => boolean,
): Row[] {
  const people: {row: Row}[] = [];
  const peopleByKey = new Map<string | null, {row: Row}[]>();
  for (const row of rows) {
    const key = getKey(row);
    const candidates = peopleByKey.get(key) ?? [];
    const match = candidates.find(candidate => isSamePerson(candidate.row, row));
    if (match) {
      match.row = mergeRows(match.row, row);
      continue;
    }
    const person = {row};
    people.push(person);
    // The bound keeps the search linear when thousands of rows have one address.
    if (key !== null && candidates.length <= MAX_HOUSEHOLD_NAME_COUNT) peopleByKey.set(key, [...candidates, person]);
  }
  return people.map(person => person.row);
}

/** Returns one row for each person, in the order of their first rows. A later row wins wherever it has a value. */
export function mergeRepeatedRows<Row extends RosterRow>(rows: Row[]): Row[] {
  const uniqueById = mergeByKey(
    removeSharedIds(rows),
    row => row.externalId,
    () => true,
  );
  const uniqueByEmail = mergeByKey(
    uniqueById,
    row => row.email,
    (earlier, later) => isSamePersonName(earlier.name, later.name),
  );
  return mergeByKey(
    uniqueByEmail,
    row => (row.email === null && row.externalId === null ? getNameAndUnitKey(row) : null),
    (earlier, later) => !areLocationsDifferent(earlier, later),
  );
}
