import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchCollectableItems} from '@app/repositories/pickup';

export function useCollectableItemsQuery(recipientId: string) {
  return useLiveQuery(queryKeys.pickups.items(recipientId), scope => watchCollectableItems(scope, recipientId));
}
