import notifee, {AndroidImportance, EventType, type Event, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import {i18n} from '@app/i18n';
import type {LocalAlerts} from '@app/services/services';

const CHANNEL_ID = 'mailroom';
/** The drawable that plugins/withNotificationIcon.js adds. */
const STATUS_BAR_ICON = 'ic_notification';

function getItemId(notification: Notification): string | null {
  const itemId = notification.data?.itemId;
  return typeof itemId === 'string' ? itemId : null;
}

/** On Android, notifee renders a title and a body as HTML, which would drop an address in angle brackets. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** notifee throws on import without its native module, so only the production entry point imports this file. */
export function createNotifeeAlerts(): LocalAlerts {
  const pressListeners = new Set<(itemId: string | null) => void>();
  /** A press that launches the app arrives before the first subscriber. */
  let pendingPress: Notification | undefined;
  /** A launch press can arrive twice: as an event, and from `getInitialNotification`, which Android repeats. */
  const pressedIds = new Set<string | undefined>();
  /** True from sign-out until the next alert, since the next user may not read the item of a late press. */
  let areAlertsCleared = false;

  function deliverPendingPress(): void {
    if (!pendingPress || pressListeners.size === 0) return;
    const itemId = getItemId(pendingPress);
    pendingPress = undefined;
    pressListeners.forEach(listener => listener(itemId));
  }

  function handlePress(notification: Notification | undefined): void {
    if (!notification || pressedIds.has(notification.id)) return;
    pressedIds.add(notification.id);
    if (areAlertsCleared) return;
    pendingPress = notification;
    deliverPendingPress();
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) handlePress(detail.notification);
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
      areAlertsCleared = false;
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
      deliverPendingPress();
      void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
      return () => void pressListeners.delete(onPress);
    },
    async clearAlerts() {
      areAlertsCleared = true;
      pendingPress = undefined;
      await notifee.cancelAllNotifications();
    },
  };
}
