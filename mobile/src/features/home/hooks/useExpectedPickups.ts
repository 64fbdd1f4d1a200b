import type {ExpectedPickup} from '@postnook/domain/pickups/expectedPickup';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchExpectedPickups} from '@app/repositories/expectedPickups';

/** The people who are on their way at `now`, in the order in which they set off. */
export function useExpectedPickups(now: number): ExpectedPickup[] {
  const {data = []} = useLiveQuery(queryKeys.pickups.expected, scope => watchExpectedPickups(scope, now));
  return data.filter(({expiresAt}) => expiresAt > now).reverse();
}
