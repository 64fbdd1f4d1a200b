import {areNamesEqual, hasName} from '../recipients/household';
import type {Recipient} from '../recipients/recipient';
import {
  areIdsDifferent,
  areLocationsDifferent,
  getNameAndUnitKey,
  indexBy,
  isSamePersonName,
  stripLeadingZeros,
} from './identity';
import type {RowIdentity} from './roster';

export interface MatchableRow extends RowIdentity {
  householdNames?: string[];
  /** The recipient whom the row was matched to earlier. */
  recipientId?: string;
}

interface MatchRule {
  getKey(person: Pick<RowIdentity, 'name' | 'email' | 'externalId' | 'unit'>): string | null;
  isMatch(row: MatchableRow, recipient: Recipient): boolean;
}

function isHousemate(row: MatchableRow, recipient: Recipient): boolean {
  return (
    recipient.householdNames.some(name => areNamesEqual(name, row.name)) ||
    (row.householdNames ?? []).some(name => areNamesEqual(name, recipient.name))
  );
}

function hasOwnName(row: MatchableRow, recipient: Recipient): boolean {
  if (row.name === recipient.name || areNamesEqual(row.name, recipient.name)) return true;
  return hasName(recipient, row.name) && !isHousemate(row, recipient);
}

function hasNameVariant(row: MatchableRow, recipient: Recipient): boolean {
  return isSamePersonName(row.name, recipient.name) && !isHousemate(row, recipient);
}

/** Without a unit, a name is too little to give someone another address, but enough when there is none to change. */
function isSameResident(row: MatchableRow, recipient: Recipient): boolean {
  if (areIdsDifferent(row.externalId, recipient.externalId) || areLocationsDifferent(row, recipient)) return false;
  return row.unit !== null || row.email === null || recipient.email === null;
}

/** The strongest evidence first. */
export const KEY_RULES: MatchRule[] = [
  {
    getKey: ({externalId}) => externalId && stripLeadingZeros(externalId),
    isMatch: (row, recipient) => hasOwnName(row, recipient) || hasNameVariant(row, recipient),
  },
  {getKey: ({email}) => email, isMatch: (row, {name}) => row.name === name},
  {getKey: ({email}) => email, isMatch: hasOwnName},
  {getKey: ({email}) => email, isMatch: hasNameVariant},
  {getKey: ({externalId}) => externalId, isMatch: (row, recipient) => !isHousemate(row, recipient)},
];

/** Only the whole file and the whole roster show that a name and a unit are nobody else's. */
const ALL_RULES: MatchRule[] = [
  ...KEY_RULES,
  {getKey: person => (person.email === null ? getNameAndUnitKey(person) : null), isMatch: isSameResident},
  {getKey: getNameAndUnitKey, isMatch: isSameResident},
];

/** Returns the recipient that each row is for, if any. No recipient gets two rows, and a housemate's row gets none. */
export function matchRows<Row extends MatchableRow>(
  rows: Row[],
  recipients: Recipient[],
  rules = ALL_RULES,
): Map<Row, Recipient> {
  const matches = new Map<Row, Recipient>();
  const unmatchedRecipients = new Map(recipients.map(recipient => [recipient.id, recipient]));

  function addMatch(row: Row, recipient: Recipient | undefined): void {
    if (recipient && unmatchedRecipients.delete(recipient.id)) matches.set(row, recipient);
  }

  for (const row of rows) addMatch(row, unmatchedRecipients.get(row.recipientId ?? ''));
  for (const {getKey, isMatch} of rules) {
    const unmatchedRows = rows.filter(row => !matches.has(row));
    if (unmatchedRows.length === 0 || unmatchedRecipients.size === 0) break;
    const index = indexBy(unmatchedRecipients.values(), getKey);
    for (const row of unmatchedRows) {
      const candidates = (index.get(getKey(row) ?? '') ?? []).filter(recipient => isMatch(row, recipient));
      // Of a current and an archived namesake, the row is the current one's. Two current ones are ambiguous.
      const finalists = candidates.length > 1 ? candidates.filter(({archived}) => !archived) : candidates;
      if (finalists.length === 1) addMatch(row, finalists[0]);
    }
  }
  return matches;
}
