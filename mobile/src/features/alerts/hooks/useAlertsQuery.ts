import {useMembership} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchAlerts} from '@app/repositories/alerts';

export const MAX_LISTED_ALERT_COUNT = 50;

/** Limits the reads at launch, and the notifications that a launch after a long absence raises. */
export const MAX_UNREAD_ALERT_COUNT = 3;

function useAlertRangeQuery(createdAfter: number, maxCount: number) {
  const {staffUser} = useMembership();
  return useLiveQuery(queryKeys.alerts.list(createdAfter, maxCount), scope =>
    watchAlerts(scope, staffUser.id, {createdAfter, maxCount}),
  );
}

export function useAlertsQuery() {
  return useAlertRangeQuery(0, MAX_LISTED_ALERT_COUNT);
}

export function useUnreadAlertsQuery() {
  return useAlertRangeQuery(useMembership().staffUser.alertsReadAt, MAX_UNREAD_ALERT_COUNT);
}
