import {itemSchema} from '@postnook/domain/items/item';
import {getItemConditions} from '@postnook/domain/items/itemConditions';
import type {ItemCriteria} from '@postnook/domain/items/itemFilter';
import type {ItemCursor} from '@postnook/domain/items/itemOrder';
import {ITEM_PAGE_SIZE, startItemPager, type ItemList, type PageRange} from '@postnook/domain/items/itemPager';
import type {SearchIndex} from '@postnook/domain/search/searchItems';
import {MAX_TOKENS_PER_QUERY} from '@postnook/domain/search/searchPlan';
import {chunk} from 'es-toolkit/array';
import {documentId, endAt, limit, orderBy, query, startAfter, where, type Query} from 'firebase/firestore';
import {
  buildQuery,
  combineSources,
  countDocuments,
  fetchPage,
  watchDocuments,
  watchPage,
  type LiveSource,
  type Scope,
} from '@app/firebase/documents';

const NEWEST_FIRST = [orderBy('receivedAt', 'desc'), orderBy(documentId(), 'desc')];

/** Returns the query for the items that match `criteria`, newest first. */
function buildItemQuery(scope: Scope, criteria: ItemCriteria): Query {
  const conditions = getItemConditions(criteria).map(condition => where(...condition));
  return buildQuery(scope, 'items', ...conditions, ...NEWEST_FIRST);
}

function startAfterItem(itemQuery: Query, cursor: ItemCursor | null | undefined): Query {
  return cursor ? query(itemQuery, startAfter(cursor.receivedAt, cursor.id)) : itemQuery;
}

function watchItemPage(itemQuery: Query, {after, through}: PageRange) {
  const pageQuery = startAfterItem(itemQuery, after);
  return through
    ? watchDocuments(query(pageQuery, endAt(through.receivedAt, through.id)), itemSchema)
    : watchPage(pageQuery, itemSchema, ITEM_PAGE_SIZE);
}

/** Returns a live list that starts with one page and grows with each `loadMore`. It has one subscriber at a time. */
export function watchItemList(scope: Scope, criteria: ItemCriteria): {source: LiveSource<ItemList>; loadMore(): void} {
  const itemQuery = buildItemQuery(scope, criteria);
  let pager: ReturnType<typeof startItemPager> | undefined;
  return {
    source(onList, onError) {
      pager = startItemPager((range, onItems) => watchItemPage(itemQuery, range)(onItems, onError), onList);
      return pager.stop;
    },
    loadMore: () => pager?.loadMore(),
  };
}

/** Watches the newest `maxCount` items that match `criteria`, as one page. */
export function watchMatchingItems(scope: Scope, criteria: ItemCriteria, maxCount: number) {
  return watchDocuments(query(buildItemQuery(scope, criteria), limit(maxCount)), itemSchema);
}

function buildTokenQuery(scope: Scope, tokens: string[]): Query {
  return buildQuery(scope, 'items', where('searchTokens', 'array-contains-any', tokens), ...NEWEST_FIRST);
}

/** Watches every item that has one of `tokens`, so each token must be one that few items share. */
export function watchItemsByToken(scope: Scope, tokens: string[]) {
  return combineSources(
    chunk(tokens, MAX_TOKENS_PER_QUERY).map(group => watchDocuments(buildTokenQuery(scope, group), itemSchema)),
  );
}

export function createSearchIndex(scope: Scope): SearchIndex {
  return {
    findItems: (tokens, cursor, maxCount) =>
      fetchPage(startAfterItem(buildTokenQuery(scope, tokens), cursor), itemSchema, maxCount),
    countItems: (tokens, maxCount) => countDocuments(query(buildTokenQuery(scope, tokens), limit(maxCount))),
  };
}
