import {useUnreadAlertsQuery} from './useAlertsQuery';

/** The count stops at MAX_UNREAD_ALERT_COUNT, the number of unread alerts that the app watches. */
export function useUnreadAlertCount(): number {
  return useUnreadAlertsQuery().data?.length ?? 0;
}
