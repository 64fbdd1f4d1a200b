import {itemSchema} from '@postnook/domain/items/item';
import {getItemConditions} from '@postnook/domain/items/itemConditions';
import type {ItemCriteria} from '@postnook/domain/items/itemFilter';
import {ITEM_PAGE_SIZE, startItemPager, type ItemList, type PageRange} from '@postnook/domain/items/itemPager';
import type {SearchIndex} from '@postnook/domain/search/searchItems';
import {documentId, endAt, limit, orderBy, query, startAfter, where, type Query} from 'firebase/firestore';
import {
  buildQuery,
  countDocuments,
  fetchDocuments,
  watchDocuments,
  type LiveSource,
  type Scope,
} from '@app/firebase/documents';

const NEWEST_FIRST = [orderBy('receivedAt', 'desc'), orderBy(documentId(), 'desc')];

/** Returns the query for the items that match `criteria`, newest first. */
function buildItemQuery(scope: Scope, criteria: ItemCriteria): Query {
  const conditions = getItemConditions(criteria).map(condition => where(...condition));
  return buildQuery(scope, 'items', ...conditions, ...NEWEST_FIRST);
}

function selectPage(itemQuery: Query, {after, through}: PageRange, pageSize: number): Query {
  const start = after ? [startAfter(after.receivedAt, after.id)] : [];
  return query(itemQuery, ...start, through ? endAt(through.receivedAt, through.id) : limit(pageSize));
}

/** Returns a live list that starts with one page and grows with each `loadMore`. It has one subscriber at a time. */
export function watchItemList(scope: Scope, criteria: ItemCriteria): {source: LiveSource<ItemList>; loadMore(): void} {
  const itemQuery = buildItemQuery(scope, criteria);
  let pager: ReturnType<typeof startItemPager> | undefined;
  return {
    source(onList, onError) {
      pager = startItemPager(
        (range, onItems) => watchDocuments(selectPage(itemQuery, range, ITEM_PAGE_SIZE), itemSchema)(onItems, onError),
        onList,
      );
      return pager.stop;
    },
    loadMore: () => pager?.loadMore(),
  };
}

export function createSearchIndex(scope: Scope): SearchIndex {
  const buildTokenQuery = (tokens: string[]) =>
    buildQuery(scope, 'items', where('searchTokens', 'array-contains-any', tokens), ...NEWEST_FIRST);
  return {
    findItems: (tokens, cursor, maxCount) =>
      fetchDocuments(selectPage(buildTokenQuery(tokens), {after: cursor ?? undefined}, maxCount), itemSchema),
    countItems: (tokens, maxCount) => countDocuments(query(buildTokenQuery(tokens), limit(maxCount))),
  };
}
