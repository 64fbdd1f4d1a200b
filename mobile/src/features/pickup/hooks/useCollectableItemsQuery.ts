import {useState} from 'react';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchCollectableItems} from '@app/repositories/pickup';

/** The first `data` decides what a pickup selects, so it is the cached list only when the server cannot be reached. */
export function useCollectableItemsQuery(recipientId: string) {
  const query = useLiveQuery(queryKeys.pickups.items(recipientId), scope => watchCollectableItems(scope, recipientId));
  const [loadedRecipientId, setLoadedRecipientId] = useState<string>();
  const isLoaded = loadedRecipientId === recipientId;
  if (!isLoaded && !query.isAwaitingServer) setLoadedRecipientId(recipientId);
  return {...query, data: isLoaded ? query.data : undefined};
}
