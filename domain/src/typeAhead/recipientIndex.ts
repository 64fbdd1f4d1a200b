import {getDisplayName} from '../recipients/displayName';
import type {Recipient} from '../recipients/recipient';
import {isOnRoster} from '../recipients/recipientStatus';
import {splitWords} from '../text/normalize';
import {getExternalIdWords, getNameWords, getUnitKey, getUnitWords, parseSearchTerms} from '../text/searchWords';

interface IndexEntry {
  recipient: Recipient;
  /** Normalized words, name first, each behind a space: a word's prefix is then a substring. */
  searchText: string;
  unitKey: string;
}

type RecipientIndex = readonly IndexEntry[];

// A roster update replaces only the changed recipients, so the entries of the others are reused.
const entryCache = new WeakMap<Recipient, IndexEntry>();
const indexCache = new WeakMap<object, RecipientIndex>();

function getEntry(recipient: Recipient): IndexEntry {
  let entry = entryCache.get(recipient);
  if (!entry) {
    const {name, unit, building, businessName, aliases, householdNames, externalId} = recipient;
    const names = new Set([getDisplayName(recipient), name, ...aliases, ...householdNames]);
    const words = [
      ...[...names].flatMap(getNameWords),
      ...splitWords(businessName ?? ''),
      ...getUnitWords(unit),
      ...(building ? splitWords(building) : []),
      ...(externalId ? getExternalIdWords(externalId) : []),
    ];
    entry = {recipient, searchText: ['', ...words].join(' '), unitKey: getUnitKey(unit)};
    entryCache.set(recipient, entry);
  }
  return entry;
}

/** Returns the recipients who are on the roster, sorted by name and prepared for `searchRecipients`. */
export function getRecipientIndex(recipientsById: ReadonlyMap<string, Recipient>): RecipientIndex {
  let index = indexCache.get(recipientsById);
  if (!index) {
    const entries = [...recipientsById.values()].filter(isOnRoster).map(getEntry);
    index = entries.sort((left, right) => (left.searchText < right.searchText ? -1 : 1));
    indexCache.set(recipientsById, index);
  }
  return index;
}

function includesEveryTerm(searchText: string, prefixesByTerm: string[][]): boolean {
  return prefixesByTerm.every(prefixes => prefixes.some(prefix => searchText.includes(prefix)));
}

interface SearchOptions {
  includeArchived?: boolean;
  maxCount?: number;
}

/**
 * Returns the recipients whose names, household, id, unit, building or business have a word that starts with each word of `query`.
 * Those in exactly that unit come first, then those whose name starts with the query. A blank query matches everyone.
 */
export function searchRecipients(
  index: RecipientIndex,
  query: string,
  {includeArchived = false, maxCount = Infinity}: SearchOptions = {},
): Recipient[] {
  const terms = parseSearchTerms(query);
  const prefixesByTerm = terms.map(({spellings}) => spellings.map(spelling => ` ${spelling}`));
  const firstPrefix = prefixesByTerm[0]?.[0] ?? '';
  const unitKey = getUnitKey(query);
  const namePrefix = terms.map(({word}) => ` ${word}`).join('');
  const inUnit: Recipient[] = [];
  const byNameStart: Recipient[] = [];
  const others: Recipient[] = [];

  for (const {recipient, searchText, unitKey: entryUnitKey} of index) {
    // Every kind of match has a word that starts with the first one, and this check is the cheapest.
    if (!searchText.includes(firstPrefix)) continue;
    if (recipient.archived && !includeArchived) continue;
    if (unitKey && entryUnitKey === unitKey) inUnit.push(recipient);
    else if (byNameStart.length >= maxCount) continue;
    else if (searchText.startsWith(namePrefix)) byNameStart.push(recipient);
    else if (others.length < maxCount && includesEveryTerm(searchText, prefixesByTerm)) others.push(recipient);
  }
  return inUnit.concat(byNameStart, others).slice(0, maxCount);
}
