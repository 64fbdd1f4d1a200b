import {MAX_SELECTED_ITEM_COUNT} from '@postnook/domain/items/callables';
import type {ItemCriteria} from '@postnook/domain/items/itemFilter';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchMatchingItems} from '@app/repositories/itemLists';

/** Every item that matches `criteria`, live. One more than MAX_SELECTED_ITEM_COUNT means that there are too many. */
export function useClearOutItemsQuery(criteria: ItemCriteria) {
  return useLiveQuery(
    queryKeys.items.clearOut(criteria),
    scope => watchMatchingItems(scope, criteria, MAX_SELECTED_ITEM_COUNT + 1),
    {meta: {isPersisted: false}},
  );
}
