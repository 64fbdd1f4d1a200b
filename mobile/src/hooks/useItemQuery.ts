import {watchItem} from '@app/repositories/item';
import {useLiveQuery} from './useLiveQuery';

/** The item, live; its data is `null` while the item does not exist. */
export function useItemQuery(itemId: string) {
  return useLiveQuery(['item', itemId], scope => watchItem(scope, itemId));
}
