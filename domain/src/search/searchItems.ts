import type {Item} from '../items/item';
import {getItemCursor, mergeItems, type ItemCursor} from '../items/itemOrder';
import type {Recipient} from '../recipients/recipient';
import {getUnitKey, type SearchTerm} from '../text/searchWords';
import {getLabelTokens, planSearch} from './searchPlan';
import {findMatchedValues, getQueryUnitKey, getSearchTerms, type SearchQuery} from './searchQuery';

/** The documents that one round of queries reads, shared between its token groups. */
const ROUND_DOCUMENT_COUNT = 40;
/** A page ends at this many results, or when another round would pass MAX_PAGE_DOCUMENT_COUNT. */
const MIN_PAGE_RESULT_COUNT = 20;
const MAX_PAGE_DOCUMENT_COUNT = 200;
/** An aggregation query is billed one read for up to 1,000 index entries. */
const MAX_COUNTED_ITEMS = 1000;
const MAX_COUNTED_TERMS = 4;

/** The organisation's items, looked up by search token. */
export interface SearchIndex {
  /** Returns the items after `cursor` that hold any of `tokens`, newest first. */
  findItems(tokens: string[], cursor: ItemCursor | null, limit: number): Promise<Item[]>;
  countItems(tokens: string[], limit: number): Promise<number>;
}

export type RecipientsById = ReadonlyMap<string, Recipient>;

interface TokenScan {
  tokens: string[];
  cursor: ItemCursor | null;
}

/** Where a search stopped. */
export interface SearchProgress {
  /** The token groups that may hold older items. It is empty when all history has been searched. */
  scans: TokenScan[];
  isRosterSkipped: boolean;
}

interface SearchPage extends SearchProgress {
  /** Newest first. Pages can overlap, so combine them with `mergeItems`. */
  items: Item[];
}

export function filterSearchResults(items: Item[], recipientsById: RecipientsById, query: SearchQuery): Item[] {
  return items.filter(item => findMatchedValues(item, recipientsById.get(item.recipientId ?? ''), query).length > 0);
}

/** Separates the results in exactly the unit that `query` names, which are listed first. */
export function partitionByUnit(items: Item[], recipientsById: RecipientsById, query: SearchQuery) {
  const unitKey = getQueryUnitKey(query);
  const isInUnit = ({recipientId, unitRaw}: Item) =>
    getUnitKey(recipientsById.get(recipientId ?? '')?.unit ?? unitRaw) === unitKey;
  return {unitItems: items.filter(isInUnit), otherItems: items.filter(item => !isInUnit(item))};
}

/** Returns the time after which every match has been found, or `null` when all history has been searched. */
export function getSearchedBackTo({scans}: SearchProgress): number | null {
  return scans.length > 0 ? Math.max(...scans.map(({cursor}) => cursor?.receivedAt ?? 0)) : null;
}

async function findRarestTerm(index: SearchIndex, query: SearchQuery): Promise<SearchTerm | undefined> {
  const terms = getSearchTerms(query)
    .sort((first, second) => second.word.length - first.word.length)
    .slice(0, MAX_COUNTED_TERMS);
  if (terms.length < 2) return terms[0];
  const counts = await Promise.all(terms.map(term => index.countItems(getLabelTokens(query, term), MAX_COUNTED_ITEMS)));
  return terms[counts.indexOf(Math.min(...counts))];
}

async function startSearch(
  index: SearchIndex,
  recipientsById: RecipientsById,
  query: SearchQuery,
): Promise<SearchProgress> {
  const indexedTerm = await findRarestTerm(index, query);
  if (!indexedTerm) return {scans: [], isRosterSkipped: false};
  const {tokenGroups, isRosterSkipped} = planSearch(query, indexedTerm, recipientsById.values());
  return {scans: tokenGroups.map(tokens => ({tokens, cursor: null})), isRosterSkipped};
}

async function runRound(index: SearchIndex, scans: TokenScan[]): Promise<{items: Item[]; scans: TokenScan[]}> {
  const limit = Math.floor(ROUND_DOCUMENT_COUNT / scans.length);
  const results = await Promise.all(
    scans.map(async ({tokens, cursor}) => ({tokens, items: await index.findItems(tokens, cursor, limit)})),
  );
  return {
    items: results.flatMap(({items}) => items),
    scans: results.flatMap(({tokens, items}) => {
      const lastItem = items[limit - 1];
      return lastItem ? [{tokens, cursor: getItemCursor(lastItem)}] : [];
    }),
  };
}

/**
 * Returns one page of results. The database is queried for the query's rarest term, and the other terms are compared
 * here. Pass a page as `progress` to continue with older items.
 */
export async function searchItems(
  index: SearchIndex,
  recipientsById: RecipientsById,
  query: SearchQuery,
  progress: SearchProgress | null = null,
): Promise<SearchPage> {
  const start = progress ?? (await startSearch(index, recipientsById, query));
  const matches: Item[] = [];
  let {scans} = start;
  let documentCount = 0;

  while (
    scans.length > 0 &&
    matches.length < MIN_PAGE_RESULT_COUNT &&
    documentCount + ROUND_DOCUMENT_COUNT <= MAX_PAGE_DOCUMENT_COUNT
  ) {
    const round = await runRound(index, scans);
    matches.push(...filterSearchResults(round.items, recipientsById, query));
    documentCount += round.items.length;
    scans = round.scans;
  }
  return {items: mergeItems(matches), scans, isRosterSkipped: start.isRosterSkipped};
}
