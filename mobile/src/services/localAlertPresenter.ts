import {z} from 'zod';
import type {LocalAlert, Services} from './services';

/** Several times the number of unread alerts that the app watches. */
const MAX_STORED_ID_COUNT = 50;

/** Raises each of a staff member's alerts once on this device, also across launches. */
export function createLocalAlertPresenter(
  {localAlerts, storage}: Pick<Services, 'localAlerts' | 'storage'>,
  staffId: string,
) {
  const storageKey = `shownAlertIds:${staffId}`;
  let initialization: Promise<Set<string>> | undefined;

  async function registerAndLoadShownIds(): Promise<Set<string>> {
    await localAlerts.register();
    return new Set(z.array(z.string()).parse(JSON.parse((await storage.getItem(storageKey)) ?? '[]')));
  }

  return {
    /** `alerts` is newest first. The first call also asks for the permission to show notifications. */
    async showNewAlerts(alerts: LocalAlert[]): Promise<void> {
      const shownIds = await (initialization ??= registerAndLoadShownIds());
      const newAlerts = alerts.filter(alert => !shownIds.has(alert.id)).reverse();
      if (newAlerts.length === 0) return;

      for (const alert of newAlerts) shownIds.add(alert.id);
      for (const alert of newAlerts) await localAlerts.showAlert(alert);
      await storage.setItem(storageKey, JSON.stringify([...shownIds].slice(-MAX_STORED_ID_COUNT)));
    },
  };
}
