import type {LocalAlert, LocalAlerts} from '@app/services/services';

/** Stands in for notifee: it records each alert and passes it to `onShow`. */
export class FakeLocalAlerts implements LocalAlerts {
  readonly alerts: LocalAlert[] = [];
  private readonly listeners = new Set<(itemId: string | null) => void>();

  constructor(private readonly onShow?: (alert: LocalAlert) => void) {}

  pressAlert({itemId}: LocalAlert): void {
    this.listeners.forEach(listener => listener(itemId));
  }

  async register() {
    return 'fake-alert-token';
  }

  async showAlert(alert: LocalAlert) {
    this.alerts.push(alert);
    this.onShow?.(alert);
  }

  subscribeToPresses(onPress: (itemId: string | null) => void) {
    this.listeners.add(onPress);
    return () => void this.listeners.delete(onPress);
  }

  async clearAlerts() {
    this.alerts.length = 0;
  }
}
