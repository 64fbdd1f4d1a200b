import {watchItem} from '@app/repositories/item';
import {queryKeys} from './queryKeys';
import {useLiveQuery} from './useLiveQuery';

/** The item, live; its data is `null` while the item does not exist. */
export function useItemQuery(itemId: string) {
  return useLiveQuery(queryKeys.items.detail(itemId), scope => watchItem(scope, itemId));
}
