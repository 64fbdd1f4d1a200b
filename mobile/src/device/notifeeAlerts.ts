import notifee, {AndroidImportance, EventType, type Event, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import {i18n} from '@app/i18n';
import type {LocalAlerts} from '@app/services/services';

const CHANNEL_ID = 'mailroom';
/** Expo generates it from `monochromeImage`. Android would draw the default, opaque icon as a blank shape. */
const STATUS_BAR_ICON = 'ic_launcher_monochrome';

function getItemId(notification: Notification | undefined): string | null {
  const itemId = notification?.data?.itemId;
  return typeof itemId === 'string' ? itemId : null;
}

/** On Android, notifee renders a title and a body as HTML, which would drop an address in angle brackets. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** notifee throws on import without its native module, so only the production entry point imports this file. */
export function createNotifeeAlerts(): LocalAlerts {
  const pressListeners = new Set<(itemId: string | null) => void>();
  // Android can report the launch notification at every call, also to the next user, who may not read its item.
  let isLaunchPressPending = true;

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
        title: escapeText(title),
        body: escapeText(body),
        data: itemId ? {itemId} : {},
        android: {channelId: CHANNEL_ID, smallIcon: STATUS_BAR_ICON, pressAction: {id: 'default'}},
      });
    },
    subscribeToPresses(onPress) {
      pressListeners.add(onPress);
      if (isLaunchPressPending) {
        isLaunchPressPending = false;
        void notifee.getInitialNotification().then(initial => initial && onPress(getItemId(initial.notification)));
      }
      return () => void pressListeners.delete(onPress);
    },
    async clearAlerts() {
      isLaunchPressPending = false;
      await notifee.cancelAllNotifications();
    },
  };
}
