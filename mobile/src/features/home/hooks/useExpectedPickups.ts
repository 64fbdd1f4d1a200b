import {queryKeys} from '@app/hooks/queryKeys';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchExpectedItems, watchExpectedPickups} from '@app/repositories/expectedPickups';
import {HOME_READ_LIMITS} from '../readLimits';

const MAX_EXPANDED_PICKUP_COUNT = 30;

function useNewestPickups(now: number, maxCount: number, enabled: boolean) {
  const mailroomId = useMailroomFilter();
  const {data} = useLiveQuery(
    queryKeys.pickups.expected(mailroomId, maxCount),
    scope => watchExpectedPickups(scope, now, {mailroomId, maxCount}),
    {enabled},
  );
  return enabled ? data?.filter(({expiresAt}) => expiresAt > now) : undefined;
}

/**
 * The people who are on their way here at `now`, in the order in which they set off. The collapsed list holds the
 * newest, because the older ones include those who did not come.
 */
export function useExpectedPickups(now: number, isExpanded: boolean) {
  const maxCount = HOME_READ_LIMITS.expectedPickups;
  const newestPickups = useNewestPickups(now, maxCount, true) ?? [];
  const hasMore = newestPickups.length === maxCount;
  const allPickups = useNewestPickups(now, MAX_EXPANDED_PICKUP_COUNT, isExpanded && hasMore);
  return {pickups: [...(allPickups ?? newestPickups.slice(0, maxCount - 1))].reverse(), hasMore};
}

/** The first of the recipient's items that wait here. `hasMore` means that there is at least one more. */
export function useExpectedItems(recipientId: string) {
  const mailroomId = useMailroomFilter();
  const maxCount = HOME_READ_LIMITS.itemsPerExpectedPickup;
  const {data: items} = useLiveQuery(queryKeys.pickups.expectedItems(recipientId, mailroomId), scope =>
    watchExpectedItems(scope, recipientId, {mailroomId, maxCount}),
  );
  return {items: items?.slice(0, maxCount - 1), hasMore: items?.length === maxCount};
}
