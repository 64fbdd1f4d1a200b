import type {Item} from '../items/item';
import {
  MIN_TRACKING_SUFFIX_LENGTH,
  TOKEN_FIELDS,
  TRACKING_FIELDS,
  getFieldWords,
  joinWords,
  type TokenField,
} from '../items/searchTokens';
import {getOpenPackageNumber} from '../packageNumbers/packageNumber';
import type {Recipient} from '../recipients/recipient';
import {splitWords} from '../text/normalize';
import {
  getExternalIdWords,
  getNameWords,
  getUnitKey,
  getUnitWords,
  parseSearchTerms,
  type SearchTerm,
} from '../text/searchWords';

export const SEARCH_MODES = [
  'all',
  'recipient',
  'unit',
  'trackingNumber',
  'carrier',
  'retailer',
  'sender',
  'senderAddress',
  'shelf',
] as const;

export type SearchMode = (typeof SEARCH_MODES)[number];

export interface SearchQuery {
  text: string;
  mode: SearchMode;
  includeVoided: boolean;
}

const PERSON_FIELDS = ['name', 'preferredName', 'aliases', 'householdNames', 'externalId'] as const;
const ROSTER_FIELDS = [...PERSON_FIELDS, 'unit', 'building', 'businessName'] as const;
type RosterField = (typeof ROSTER_FIELDS)[number];

/** What one mode looks at. */
interface SearchScope {
  itemFields: readonly TokenField[];
  /** The fields of the item's recipient, as the roster has them now. */
  rosterFields: readonly RosterField[];
  hasTrackingNumber?: true;
  /** The roster counts only for outbound items, whose `recipientId` is the sender. */
  isRosterOutboundOnly?: true;
  /** Set when the text is one code, in which spaces and hyphens mean nothing. */
  normalizeCode?: (text: string) => string;
}

export const SEARCH_SCOPES: Record<SearchMode, SearchScope> = {
  all: {itemFields: TOKEN_FIELDS, rosterFields: ROSTER_FIELDS, hasTrackingNumber: true},
  recipient: {itemFields: ['recipientNameRaw', 'businessNameRaw'], rosterFields: [...PERSON_FIELDS, 'businessName']},
  unit: {itemFields: ['unitRaw'], rosterFields: ['unit'], normalizeCode: getUnitKey},
  trackingNumber: {itemFields: [], rosterFields: [], hasTrackingNumber: true, normalizeCode: joinWords},
  carrier: {itemFields: ['carrier'], rosterFields: []},
  retailer: {itemFields: ['retailer'], rosterFields: []},
  sender: {itemFields: ['senderName'], rosterFields: PERSON_FIELDS, isRosterOutboundOnly: true},
  senderAddress: {itemFields: ['senderAddress'], rosterFields: []},
  shelf: {itemFields: ['location'], rosterFields: []},
};

/** A stored value, with the words that it is found by. */
export interface SearchableValue {
  field: RosterField | TokenField | (typeof TRACKING_FIELDS)[number] | 'packageNumber';
  text: string;
  words: string[];
}

/** "Shelf A3" names the shelf "A3". */
const SHELF_DESIGNATOR_PATTERN = /^\s*shelf\s+(?=\S)/i;

/** Returns the terms that an item must all match. It is empty when the text is too short to search for. */
export function getSearchTerms({text, mode}: SearchQuery): SearchTerm[] {
  const {normalizeCode, itemFields} = SEARCH_SCOPES[mode];
  const words = itemFields.includes('location') ? text.replace(SHELF_DESIGNATOR_PATTERN, '') : text;
  const minLength = mode === 'trackingNumber' ? MIN_TRACKING_SUFFIX_LENGTH : 1;
  return parseSearchTerms(normalizeCode ? normalizeCode(words) : words).filter(({word}) => word.length >= minLength);
}

/** Returns true when the text looks like the end of a tracking number, but is too short to be matched as one. */
export function isTrackingSuffixTooShort({text, mode}: SearchQuery): boolean {
  const suffix = joinWords(text);
  if (mode === 'trackingNumber') return suffix.length > 0 && suffix.length < MIN_TRACKING_SUFFIX_LENGTH;
  return mode === 'all' && suffix.length === MIN_TRACKING_SUFFIX_LENGTH - 1 && /^\d+$/.test(suffix);
}

/** Normalizing a whole roster is the slow part of a search, so each recipient's words are computed once. */
const rosterValuesCache = new WeakMap<Recipient, Record<RosterField, SearchableValue[]>>();

function createValues(field: RosterField, texts: (string | null)[], getWords: (text: string) => string[]) {
  return texts.flatMap((text): SearchableValue[] => (text ? [{field, text, words: getWords(text)}] : []));
}

function getRosterValues(recipient: Recipient, {rosterFields}: SearchScope): SearchableValue[] {
  const values = rosterValuesCache.get(recipient) ?? {
    name: createValues('name', [recipient.name], getNameWords),
    preferredName: createValues('preferredName', [recipient.preferredName], getNameWords),
    aliases: createValues('aliases', recipient.aliases, getNameWords),
    householdNames: createValues('householdNames', recipient.householdNames, getNameWords),
    externalId: createValues('externalId', [recipient.externalId], getExternalIdWords),
    unit: createValues('unit', [recipient.unit], getUnitWords),
    building: createValues('building', [recipient.building], splitWords),
    businessName: createValues('businessName', [recipient.businessName], splitWords),
  };
  rosterValuesCache.set(recipient, values);
  return rosterFields.flatMap(field => values[field]);
}

function matchesTerm({words}: SearchableValue, {spellings}: SearchTerm): boolean {
  return words.some(word => spellings.some(spelling => word.startsWith(spelling)));
}

export function matchesRecipient(recipient: Recipient, term: SearchTerm, scope: SearchScope): boolean {
  return getRosterValues(recipient, scope).some(value => matchesTerm(value, term));
}

/** Returns the unit key that `query` can name, or `null` when its mode does not search units. */
export function getQueryUnitKey({text, mode}: SearchQuery): string | null {
  return (SEARCH_SCOPES[mode].rosterFields.includes('unit') && getUnitKey(text)) || null;
}

/** Returns the package number that the whole of `query` is, as in "418" or "#418", or `null`. */
export function getQueryPackageNumber({text, mode}: SearchQuery): number | null {
  const digits = mode === 'all' ? /^#?\s*(\d{1,6})$/.exec(text.trim())?.[1] : undefined;
  return digits ? Number(digits) : null;
}

export function hasQueryPackageNumber(item: Item, query: SearchQuery): boolean {
  const packageNumber = getOpenPackageNumber(item);
  return packageNumber !== null && packageNumber === getQueryPackageNumber(query);
}

export function canMatchTrackingNumber(suffix: string, scope: SearchScope): boolean {
  return Boolean(scope.hasTrackingNumber) && suffix.length >= MIN_TRACKING_SUFFIX_LENGTH;
}

/**
 * Returns the values of `item` that match the terms of `query`. It is empty unless every term matches.
 * `recipient` is the roster's entry for `item.recipientId`.
 */
export function findMatchedValues(item: Item, recipient: Recipient | undefined, query: SearchQuery): SearchableValue[] {
  const scope = SEARCH_SCOPES[query.mode];
  if (item.status === 'voided' && !query.includeVoided) return [];
  if (hasQueryPackageNumber(item, query)) return [{field: 'packageNumber', text: `${item.packageNumber}`, words: []}];

  const person = scope.isRosterOutboundOnly && item.direction === 'inbound' ? undefined : recipient;
  const values = [
    ...(person ? getRosterValues(person, scope) : []),
    ...scope.itemFields.map(field => ({field, text: item[field] ?? '', words: getFieldWords(item, field)})),
  ];
  const trackingValues = TRACKING_FIELDS.map((field): SearchableValue => ({field, text: item[field] ?? '', words: []}));
  const findTrackingValue = (suffix: string) =>
    trackingValues.find(({text}) => canMatchTrackingNumber(suffix, scope) && joinWords(text).endsWith(suffix));
  const wholeTextMatch = findTrackingValue(joinWords(query.text));
  if (wholeTextMatch) return [wholeTextMatch];

  const matches = getSearchTerms(query).map(
    term => findTrackingValue(term.word) ?? values.find(value => matchesTerm(value, term)),
  );
  return matches.every(match => match !== undefined) ? [...new Set(matches)] : [];
}
