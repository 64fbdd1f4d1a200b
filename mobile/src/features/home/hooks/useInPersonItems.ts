import type {HomeCounts} from '@postnook/domain/home/callables';
import type {Item} from '@postnook/domain/items/item';
import {isOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {useMemo} from 'react';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {useRoster} from '@app/hooks/useRoster';
import {watchReadyItems} from '@app/repositories/readyItems';

/** The items whose recipient has no e-mail address and has not been told. It reads nothing while everyone has one. */
export function useInPersonItems(): Item[] {
  const {recipientsById} = useRoster();
  const enabled = useMemo(
    () => [...recipientsById.values()].some(recipient => recipient.email === null && isOnRoster(recipient)),
    [recipientsById],
  );
  const {data: items = []} = useLiveQuery(queryKeys.items.ready, watchReadyItems, {enabled});
  return items.filter(({recipientId}) => recipientsById.get(recipientId ?? '')?.email === null);
}

/** Returns `counts` without `inPersonItems`, for which Notify all would send nothing. */
export function subtractInPersonItems(counts: HomeCounts, inPersonItems: Item[]): HomeCounts {
  // The listener can be ahead of the counts.
  const itemCount = Math.min(inPersonItems.length, counts.readyToNotify);
  return {
    ...counts,
    awaitingNotification: counts.awaitingNotification - itemCount,
    readyToNotify: counts.readyToNotify - itemCount,
    duplicateItemIds: counts.duplicateItemIds.filter(id => !inPersonItems.some(item => item.id === id)),
  };
}
