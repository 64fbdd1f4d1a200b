import type {Item} from '../items/item';
import {
  MIN_TRACKING_SUFFIX_LENGTH,
  TOKEN_FIELDS,
  getFieldWords,
  getUnitWords,
  joinWords,
  type TokenField,
} from '../items/searchTokens';
import type {Recipient} from '../recipients/recipient';
import {splitWords} from '../text/normalize';

export const SEARCH_MODES = [
  'all',
  'recipient',
  'unit',
  'trackingNumber',
  'carrier',
  'retailer',
  'sender',
  'senderAddress',
] as const;

export type SearchMode = (typeof SEARCH_MODES)[number];

export interface SearchQuery {
  text: string;
  mode: SearchMode;
  includeVoided: boolean;
}

type RosterField = 'name' | 'businessName' | 'unit';

/** What one mode looks at. */
interface SearchScope {
  itemFields: readonly TokenField[];
  /** The fields of the item's recipient, as the roster has them now. */
  rosterFields: readonly RosterField[];
  hasTrackingNumber?: true;
  /** The roster counts only for outbound items, whose `recipientId` is the sender. */
  isRosterOutboundOnly?: true;
  /** The text is one code, in which spaces and hyphens mean nothing. */
  isSingleTerm?: true;
}

export const SEARCH_SCOPES: Record<SearchMode, SearchScope> = {
  all: {itemFields: TOKEN_FIELDS, rosterFields: ['name', 'businessName', 'unit'], hasTrackingNumber: true},
  recipient: {itemFields: ['recipientNameRaw', 'businessNameRaw'], rosterFields: ['name', 'businessName']},
  unit: {itemFields: ['unitRaw'], rosterFields: ['unit'], isSingleTerm: true},
  trackingNumber: {itemFields: [], rosterFields: [], hasTrackingNumber: true, isSingleTerm: true},
  carrier: {itemFields: ['carrier'], rosterFields: []},
  retailer: {itemFields: ['retailer'], rosterFields: []},
  sender: {itemFields: ['senderName'], rosterFields: ['name'], isRosterOutboundOnly: true},
  senderAddress: {itemFields: ['senderAddress'], rosterFields: []},
};

/** Returns the terms that an item must all match. It is empty when the text is too short to search for. */
export function getSearchTerms({text, mode}: SearchQuery): string[] {
  const minLength = mode === 'trackingNumber' ? MIN_TRACKING_SUFFIX_LENGTH : 1;
  const terms = SEARCH_SCOPES[mode].isSingleTerm ? [joinWords(text)] : splitWords(text);
  return [...new Set(terms)].filter(term => term.length >= minLength);
}

/** Normalizing a whole roster is the slow part of a search, so each recipient's words are computed once. */
const rosterWordsCache = new WeakMap<Recipient, Record<RosterField, string[]>>();

function getRosterWords(recipient: Recipient): Record<RosterField, string[]> {
  const words = rosterWordsCache.get(recipient) ?? {
    name: [recipient.name, ...recipient.aliases].flatMap(splitWords),
    businessName: splitWords(recipient.businessName ?? ''),
    unit: getUnitWords(recipient.unit),
  };
  rosterWordsCache.set(recipient, words);
  return words;
}

function hasPrefix(words: string[], prefix: string): boolean {
  return words.some(word => word.startsWith(prefix));
}

export function matchesRecipient(recipient: Recipient, term: string, {rosterFields}: SearchScope): boolean {
  return rosterFields.some(field => hasPrefix(getRosterWords(recipient)[field], term));
}

export function canMatchTrackingNumber(term: string, scope: SearchScope): boolean {
  return Boolean(scope.hasTrackingNumber) && term.length >= MIN_TRACKING_SUFFIX_LENGTH;
}

/** Decides whether `item` is a result. `recipient` is the roster's entry for `item.recipientId`. */
export function matchesSearch(item: Item, recipient: Recipient | undefined, query: SearchQuery): boolean {
  const scope = SEARCH_SCOPES[query.mode];
  const terms = getSearchTerms(query);
  if (terms.length === 0 || (item.status === 'voided' && !query.includeVoided)) return false;

  const itemWords = scope.itemFields.flatMap(field => getFieldWords(item, field));
  const person = scope.isRosterOutboundOnly && item.direction === 'inbound' ? undefined : recipient;
  const endsTrackingNumber = (term: string) =>
    canMatchTrackingNumber(term, scope) && joinWords(item.trackingNumber ?? '').endsWith(term);
  const matchesTerm = (term: string) =>
    hasPrefix(itemWords, term) || endsTrackingNumber(term) || (person && matchesRecipient(person, term, scope));

  return endsTrackingNumber(joinWords(query.text)) || terms.every(matchesTerm);
}
