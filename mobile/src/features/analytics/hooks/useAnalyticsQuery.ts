import {getAnalyticsCallable, type AnalyticsRequest} from '@postnook/domain/analytics/callables';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {useIsFocused} from '@react-navigation/native';
import {useMembership} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useCallableQuery} from '@app/hooks/useServerQuery';

/** The tab stays mounted, so `enabled` is what refetches stale figures when the admin returns to it. */
export function useAnalyticsQuery(request: AnalyticsRequest) {
  const {timeZone, staleDays} = useMembership().organisation;
  return useCallableQuery(queryKeys.analytics.period(request, timeZone, staleDays), getAnalyticsCallable, request, {
    enabled: useIsFocused(),
    staleTime: MINUTE_MS,
  });
}
