import {getDisplayName} from '../recipients/displayName';
import type {Recipient} from '../recipients/recipient';
import {isOnRoster} from '../recipients/recipientStatus';
import {splitWords} from '../text/normalize';
import {areIdsDifferent, areLocationsDifferent, indexBy, stripLeadingZeros} from './identity';
import {matchRows, type MatchableRow} from './matchRows';
import {indexSurvivorIds} from './mergedRecipients';
import type {ParsedRoster} from './roster';
import {listKeys} from './uniqueKeys';

export interface AbsentRecipients {
  /** Their row has a status that says that they have left. */
  departed: Recipient[];
  /** No row can be theirs or a housemate's. */
  unlisted: Recipient[];
}

function listLooseKeys({email, externalId}: Pick<Recipient, 'email' | 'externalId'>): string[] {
  return listKeys({email, externalId: externalId && stripLeadingZeros(externalId)});
}

/** Returns the first and the last word in either order, so that a middle name or a swapped order hides nobody. */
function getLooseNameKey(name: string): string {
  const words = splitWords(name);
  return [words[0], words.at(-1)].sort().join(' ');
}

/** A namesake is someone else only with another id, or with both another address and another unit. */
function couldBeRecipient(row: MatchableRow, recipient: Recipient): boolean {
  if (areIdsDifferent(row.externalId, recipient.externalId)) return false;
  return row.email === null || !areLocationsDifferent(row, recipient);
}

function removeListedByName(recipients: Recipient[], rows: MatchableRow[]): Recipient[] {
  if (recipients.length === 0) return recipients;
  const namedRows = rows.flatMap(row => [row.name, ...(row.householdNames ?? [])].map(name => ({name, row})));
  const rowsByName = indexBy(namedRows, ({name}) => getLooseNameKey(name));
  const findRows = (name: string) => rowsByName.get(getLooseNameKey(name))?.map(({row}) => row) ?? [];

  return recipients.filter(recipient => {
    const ownRows = [recipient.name, getDisplayName(recipient), ...recipient.aliases].flatMap(findRows);
    // A housemate with an address of their own no longer depends on this recipient.
    const housemateRows = recipient.householdNames.flatMap(findRows).filter(row => row.email === null);
    return housemateRows.length === 0 && !ownRows.some(row => couldBeRecipient(row, recipient));
  });
}

/** Returns the current recipients whom the admin may archive. A row counts whether or not it is imported. */
export function findAbsentRecipients(
  {rows, skippedRows, otherSheetRows}: Pick<ParsedRoster, 'rows' | 'skippedRows' | 'otherSheetRows'>,
  allRecipients: readonly Recipient[],
): AbsentRecipients {
  const currentRows = [...rows, ...skippedRows.filter(({kind}) => kind !== 'departed'), ...otherSheetRows];
  const listedKeys = new Set(currentRows.flatMap(listLooseKeys));
  const survivorIds = indexSurvivorIds(allRecipients);
  const listedIds = new Set(currentRows.flatMap(listKeys).map(key => survivorIds.get(key)));

  const candidates = allRecipients
    .filter(isOnRoster)
    .filter(
      recipient =>
        !recipient.archived &&
        !listedIds.has(recipient.id) &&
        !listLooseKeys(recipient).some(key => listedKeys.has(key)),
    );
  const absent = removeListedByName(candidates, currentRows);
  const departedRows = skippedRows.filter(({kind}) => kind === 'departed');
  const departed = new Set(matchRows(departedRows, absent).values());
  return {departed: [...departed], unlisted: absent.filter(recipient => !departed.has(recipient))};
}
