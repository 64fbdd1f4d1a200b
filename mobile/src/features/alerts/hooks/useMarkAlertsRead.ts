import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useMembership, useServices} from '@app/hooks/contexts';
import {useIsOnline} from '@app/hooks/useConnection';
import {useStaffPreferencesMutation} from '@app/hooks/useStaffPreferencesMutation';

/**
 * Marks the alerts up to `newestCreatedAt` as read while the screen is in view. That time is the server's, so a phone
 * whose clock is wrong hides no later alert.
 */
export function useMarkAlertsRead(newestCreatedAt: number | undefined): void {
  const {localAlerts, reportError} = useServices();
  const {staffUser} = useMembership();
  const {mutate: updatePreferences} = useStaffPreferencesMutation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  const markRead = useEffectEvent((alertsReadAt: number) => {
    if (alertsReadAt <= staffUser.alertsReadAt) return;
    updatePreferences({alertsReadAt}, {onSuccess: () => localAlerts.clearAlerts().catch(reportError)});
  });
  useEffect(() => {
    if (newestCreatedAt !== undefined && isFocused && isOnline) markRead(newestCreatedAt);
  }, [newestCreatedAt, isFocused, isOnline]);
}
