import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchCollectableItems} from '@app/repositories/pickup';

export function useCollectableItemsQuery(recipientId: string) {
  return useLiveQuery(['pickupItems', recipientId], scope => watchCollectableItems(scope, recipientId));
}
