import {getAnalyticsCallable} from '@postnook/domain/analytics/callables';
import type {PeriodDayCount} from '@postnook/domain/analytics/period';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {useIsFocused} from '@react-navigation/native';
import {useMembership} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useCallableQuery} from '@app/hooks/useServerQuery';

/** The tab stays mounted, so `enabled` is what refetches stale figures when the admin returns to it. */
export function useAnalyticsQuery(dayCount: PeriodDayCount) {
  const {timeZone, staleDays} = useMembership().organisation;
  return useCallableQuery(
    queryKeys.analytics.period(dayCount, timeZone, staleDays),
    getAnalyticsCallable,
    {dayCount},
    {enabled: useIsFocused(), staleTime: MINUTE_MS},
  );
}
