import {chunk} from 'es-toolkit/array';
import {
  getOutboundSenderToken,
  getPackageNumberToken,
  getPrefixToken,
  getRecipientToken,
  getTrackingToken,
  joinWords,
} from '../items/searchTokens';
import type {Recipient} from '../recipients/recipient';
import {getUnitKey, type SearchTerm} from '../text/searchWords';
import {
  SEARCH_SCOPES,
  canMatchTrackingNumber,
  getQueryPackageNumber,
  getQueryUnitKey,
  getSearchTerms,
  matchesRecipient,
  type SearchQuery,
} from './searchQuery';

/** Firestore's limit for `array-contains-any`. */
export const MAX_TOKENS_PER_QUERY = 30;
/** Each query is billed even when it finds nothing, so this bounds the cost of a common name. */
const MAX_ROSTER_QUERY_COUNT = 7;

interface SearchPlan {
  /** One database query for each group. Together they return every item that matches the indexed term. */
  tokenGroups: string[][];
  /** True when too many people match to query them, so that only the names on labels are searched. */
  isRosterSkipped: boolean;
}

/** Returns the tokens of the items whose own fields can match a term. */
export function getLabelTokens(query: SearchQuery, {word, spellings}: SearchTerm): string[] {
  const scope = SEARCH_SCOPES[query.mode];
  const trackingSuffixes = [word, joinWords(query.text)].filter(suffix => canMatchTrackingNumber(suffix, scope));
  const tokens = [
    ...scope.itemFields.flatMap(field => spellings.map(spelling => getPrefixToken(field, spelling))),
    ...trackingSuffixes.map(getTrackingToken),
  ];
  return [...new Set(tokens)];
}

/**
 * Plans the queries for `indexedTerm`, one of the query's terms. A package number, the people in exactly that unit, and
 * those who match every term get groups of their own, so that their items are not queued behind weaker matches.
 */
export function planSearch(query: SearchQuery, indexedTerm: SearchTerm, recipients: Iterable<Recipient>): SearchPlan {
  const scope = SEARCH_SCOPES[query.mode];
  const terms = getSearchTerms(query);
  const getToken = scope.isRosterOutboundOnly ? getOutboundSenderToken : getRecipientToken;
  const unitKey = getQueryUnitKey(query);

  const unitTokens: string[] = [];
  const fullMatchTokens: string[] = [];
  const partialMatchTokens: string[] = [];
  for (const recipient of recipients) {
    if (!matchesRecipient(recipient, indexedTerm, scope)) continue;
    const token = getToken(recipient.id);
    if (getUnitKey(recipient.unit) === unitKey) unitTokens.push(token);
    else if (terms.every(term => matchesRecipient(recipient, term, scope))) fullMatchTokens.push(token);
    else partialMatchTokens.push(token);
  }

  const unitGroups = chunk(unitTokens, MAX_TOKENS_PER_QUERY);
  const fullMatchGroups = [...unitGroups, ...chunk(fullMatchTokens, MAX_TOKENS_PER_QUERY)];
  const allGroups = [...fullMatchGroups, ...chunk(partialMatchTokens, MAX_TOKENS_PER_QUERY)];
  const rosterGroups =
    [allGroups, fullMatchGroups, unitGroups].find(groups => groups.length <= MAX_ROSTER_QUERY_COUNT) ?? [];
  const packageNumber = getQueryPackageNumber(query);
  const numberGroups = packageNumber === null ? [] : [[getPackageNumberToken(packageNumber)]];
  return {
    tokenGroups: [...numberGroups, getLabelTokens(query, indexedTerm), ...rosterGroups],
    isRosterSkipped: rosterGroups.length < (fullMatchGroups.length || allGroups.length),
  };
}
