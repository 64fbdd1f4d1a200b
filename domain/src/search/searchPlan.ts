import {splitIntoChunks} from '../shared/chunks';
import {
  getOutboundSenderToken,
  getPrefixToken,
  getRecipientToken,
  getTrackingToken,
  joinWords,
} from '../items/searchTokens';
import type {Recipient} from '../recipients/recipient';
import {SEARCH_SCOPES, canMatchTrackingNumber, getSearchTerms, matchesRecipient, type SearchQuery} from './searchQuery';

/** Firestore's limit for `array-contains-any`. */
const MAX_TOKENS_PER_QUERY = 30;
/** Each query is billed even when it finds nothing, so this bounds the cost of a common name. */
const MAX_ROSTER_QUERY_COUNT = 7;

interface SearchPlan {
  /** One database query for each group. Together they return every item that matches the indexed term. */
  tokenGroups: string[][];
  /** True when too many people match to query them, so that only the names on labels are searched. */
  isRosterSkipped: boolean;
}

/** Returns the tokens of the items whose own fields can match `term`. */
export function getLabelTokens(query: SearchQuery, term: string): string[] {
  const scope = SEARCH_SCOPES[query.mode];
  const trackingSuffixes = [term, joinWords(query.text)].filter(suffix => canMatchTrackingNumber(suffix, scope));
  const tokens = [
    ...scope.itemFields.map(field => getPrefixToken(field, term)),
    ...trackingSuffixes.map(getTrackingToken),
  ];
  return [...new Set(tokens)];
}

/**
 * Plans the queries for `indexedTerm`, one of the query's terms. People who match every term get groups of their own,
 * so that their items are not queued behind those of everyone who shares one name with them.
 */
export function planSearch(query: SearchQuery, indexedTerm: string, recipients: Iterable<Recipient>): SearchPlan {
  const scope = SEARCH_SCOPES[query.mode];
  const terms = getSearchTerms(query);
  const getToken = scope.isRosterOutboundOnly ? getOutboundSenderToken : getRecipientToken;

  const fullMatchTokens: string[] = [];
  const partialMatchTokens: string[] = [];
  for (const recipient of recipients) {
    if (!matchesRecipient(recipient, indexedTerm, scope)) continue;
    const isFullMatch = terms.every(term => matchesRecipient(recipient, term, scope));
    (isFullMatch ? fullMatchTokens : partialMatchTokens).push(getToken(recipient.id));
  }

  const fullMatchGroups = splitIntoChunks(fullMatchTokens, MAX_TOKENS_PER_QUERY);
  const allGroups = [...fullMatchGroups, ...splitIntoChunks(partialMatchTokens, MAX_TOKENS_PER_QUERY)];
  const rosterGroups = [allGroups, fullMatchGroups].find(groups => groups.length <= MAX_ROSTER_QUERY_COUNT) ?? [];
  return {
    tokenGroups: [getLabelTokens(query, indexedTerm), ...rosterGroups],
    isRosterSkipped: allGroups.length > 0 && rosterGroups.length === 0,
  };
}
