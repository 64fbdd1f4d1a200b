import {useEffect, useEffectEvent, useMemo} from 'react';
import {useMembership, useServices} from '@app/hooks/contexts';
import {createLocalAlertPresenter} from '@app/services/localAlertPresenter';
import {formatAlert} from '../formatAlert';
import {useUnreadAlertsQuery} from './useAlertsQuery';

/** Raises a system notification for each unread alert, and calls `onPress` when the user taps one. */
export function useLocalAlerts(onPress: (itemId: string | null) => void): void {
  const services = useServices();
  const staffId = useMembership().staffUser.id;
  const presenter = useMemo(() => createLocalAlertPresenter(services, staffId), [services, staffId]);
  const {data: unreadAlerts} = useUnreadAlertsQuery();

  useEffect(() => {
    const localAlerts = unreadAlerts?.map(alert => ({id: alert.id, itemId: alert.itemId, ...formatAlert(alert)}));
    if (localAlerts) presenter.showNewAlerts(localAlerts).catch(services.reportError);
  }, [presenter, services, unreadAlerts]);

  const handlePress = useEffectEvent(onPress);
  useEffect(() => services.localAlerts.subscribeToPresses(itemId => handlePress(itemId)), [services]);
}
