import notifee, {AndroidImportance, EventType, type Event, type Notification} from '@notifee/react-native';
import {i18n} from '@app/i18n';
import type {LocalAlerts} from '@app/services/services';

const CHANNEL_ID = 'mailroom';

function getItemId(notification: Notification | undefined): string | null {
  const itemId = notification?.data?.itemId;
  return typeof itemId === 'string' ? itemId : null;
}

/** notifee throws on import without its native module, so only the production entry point imports this file. */
export function createNotifeeAlerts(): LocalAlerts {
  const pressListeners = new Set<(itemId: string | null) => void>();

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) pressListeners.forEach(listener => listener(getItemId(detail.notification)));
  }
  notifee.onForegroundEvent(event => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      await notifee.requestPermission();
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('common.alertChannel'),
        importance: AndroidImportance.HIGH,
      });
      return CHANNEL_ID;
    },
    async showAlert({id, title, body, itemId}) {
      await notifee.displayNotification({
        id,
        title,
        body,
        data: itemId ? {itemId} : {},
        android: {channelId: CHANNEL_ID, pressAction: {id: 'default'}},
      });
    },
    subscribeToPresses(onPress) {
      pressListeners.add(onPress);
      void notifee.getInitialNotification().then(initial => initial && onPress(getItemId(initial.notification)));
      return () => void pressListeners.delete(onPress);
    },
    clearAlerts: () => notifee.cancelAllNotifications(),
  };
}
