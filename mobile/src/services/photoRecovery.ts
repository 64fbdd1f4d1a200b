import {listFileNames, type CaptureDetails, type CaptureQueueStore} from '@app/store/captureQueueStore';
import type {FileStore} from './services';

/** A backup need not be valid JSON, so its organisations are found in its text. */
const ORG_ID_PATTERN = /"orgId":"([^"]+)"/g;

interface PhotoRecoveryDependencies {
  queueStore: CaptureQueueStore;
  captureFiles: FileStore;
}

function isOnlyOrganisation(orgId: string, backup: string): boolean {
  const orgIds = new Set(Array.from(backup.matchAll(ORG_ID_PATTERN), match => match[1]));
  return orgIds.size === 1 && orgIds.has(orgId);
}

export function createPhotoRecovery({queueStore, captureFiles}: PhotoRecoveryDependencies) {
  /**
   * Queues the photos of an unreadable queue with `details`, if that queue names their organisation and no other. A photo
   * may show damage or an outbound parcel, so each waits until staff retry it.
   */
  return async function recoverPhotos(details: Omit<CaptureDetails, 'id'>): Promise<void> {
    await queueStore.loading;
    const backup = await queueStore.readBackup();
    if (backup === null || !isOnlyOrganisation(details.orgId, backup)) return;

    const queuedNames = queueStore.store.getState().captures.flatMap(listFileNames);
    const state = {hasStarted: false, isDiscarded: false, refusalCode: 'capture_unreadable'} as const;
    for (const id of await captureFiles.listFileNames()) {
      if (!queuedNames.includes(id)) await queueStore.addCapture({...details, ...state, id});
    }
    await queueStore.deleteBackup();
  };
}
