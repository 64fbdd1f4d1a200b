import {createBatchCallable, extractItemCallable, updateItemCallable} from '@postnook/domain/intake/callables';
import {changeItemsCallable} from '@postnook/domain/items/callables';
import type {MediaStore} from '@postnook/domain/media/mediaStore';
import {getBackoffDelayMs} from '@postnook/domain/shared/backoff';
import {AppError, hasErrorCode, type ErrorCode} from '@postnook/domain/shared/errors';
import {SECOND_MS} from '@postnook/domain/shared/time';
import {convertToAppError} from '@app/firebase/errors';
import {
  listFileNames,
  type Capture,
  type CaptureDetails,
  type CaptureEdits,
  type CaptureQueueStore,
} from '@app/store/captureQueueStore';
import type {ConnectionStore} from '@app/store/connectionStore';
import type {Backend} from './backend';
import type {FileStore} from './services';

const MAX_PARALLEL_UPLOADS = 2;
/** A single failure is usually over before staff could act on it. */
const MIN_REPORTED_FAILURE_COUNT = 2;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** Errors that the same capture would get again. Every other failure is retried. */
const NON_RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'not_an_image',
  'image_too_large',
  'invalid_request',
  'not_found',
  'batch_full',
];

interface CaptureQueueDependencies {
  queueStore: CaptureQueueStore;
  connectionStore: ConnectionStore;
  captureFiles: FileStore;
  mediaStore: MediaStore;
  backend: Pick<Backend, 'call' | 'runRequest'>;
  /** The delay before the first retry; it doubles with each further failure. */
  retryDelayMs?: number;
}

/** Keeps each photo on the device until the server has confirmed its item. */
export function createCaptureQueue(dependencies: CaptureQueueDependencies) {
  const {queueStore, connectionStore, captureFiles, mediaStore, backend, retryDelayMs = 2 * SECOND_MS} = dependencies;
  const uploadingIds = new Set<string>();
  const createdBatchIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let activeOrgId: string | null = null;

  const findCapture = (id: string) => queueStore.store.getState().captures.find(capture => capture.id === id);

  /** A kill between the two writes of adding or deleting a capture leaves its file behind. */
  async function deleteOrphanedFiles(): Promise<void> {
    await queueStore.loading;
    // A file without an entry may then be the photo of an unreadable one.
    if ((await queueStore.readBackup()) !== null) return;
    for (const name of await captureFiles.listFileNames()) {
      if (!queueStore.store.getState().captures.flatMap(listFileNames).includes(name))
        await captureFiles.deleteFile(name);
    }
  }

  // A failure only postpones the clean-up to the next launch.
  const orphanCleanup = deleteOrphanedFiles().catch(() => undefined);

  async function deleteFiles(names: string[] = []): Promise<void> {
    for (const name of names) await captureFiles.deleteFile(name);
  }

  /** Returns false, and keeps the capture, when it has been edited or discarded since it was read. */
  async function deleteCapture(capture: Capture): Promise<boolean> {
    await queueStore.deleteUnchangedCapture(capture);
    if (findCapture(capture.id)) return false;
    failureCounts.delete(capture.id);
    await deleteFiles(listFileNames(capture));
    return true;
  }

  /** Requests go out under whoever is signed in, so an upload stops when its organisation's session ends. */
  function assertSessionActive({id, orgId}: Capture): void {
    if (orgId !== activeOrgId)
      throw new AppError('unauthenticated', `No session for the organisation of capture ${id}`);
  }

  async function uploadCapture(capture: Capture): Promise<void> {
    const {id, direction, batchId, mailroomId, location, takenBy, takenAt, leasedNumber, barcodes} = capture;
    if (!capture.hasStarted) await queueStore.changeCapture(id, {hasStarted: true});
    const bytes = await captureFiles.readFile(id);
    if (!bytes) throw new AppError('not_found', `The photo file of capture ${id} is missing`);

    if (batchId && !createdBatchIds.has(batchId)) {
      assertSessionActive(capture);
      await backend.call(createBatchCallable, {batchId, mailroomId, takenBy});
      createdBatchIds.add(batchId);
    }
    assertSessionActive(capture);
    await backend.runRequest(() => mediaStore.put(id, bytes, 'image/jpeg'));
    assertSessionActive(capture);
    await backend.call(extractItemCallable, {
      itemId: id,
      direction,
      batchId,
      mailroomId,
      location,
      takenBy,
      takenAt,
      leasedNumber,
      barcodes,
    });
  }

  /** A damage photo without a file was uploaded by an earlier edit. */
  async function sendEdits(itemId: string, {damagePhotoKeys, ...details}: CaptureEdits): Promise<void> {
    for (const key of damagePhotoKeys ?? []) {
      const bytes = await captureFiles.readFile(key);
      if (bytes) await backend.runRequest(() => mediaStore.put(key, bytes, 'image/jpeg'));
    }
    await backend.call(updateItemCallable, {itemId, details, damagePhotoKeys});
  }

  async function editUploadedItem(capture: Capture, edits: CaptureEdits): Promise<void> {
    assertSessionActive(capture);
    try {
      await sendEdits(capture.id, edits);
    } catch (error) {
      // Staff have dealt with the item since.
      if (!hasErrorCode(error, 'item_closed')) throw error;
    }
  }

  async function removeItem(capture: Capture): Promise<void> {
    assertSessionActive(capture);
    try {
      await backend.call(changeItemsCallable, {
        changeId: capture.id,
        itemIds: [capture.id],
        change: {action: 'remove'},
      });
    } catch (error) {
      // The upload never created the item, or staff have dealt with it since.
      if (!hasErrorCode(error, 'not_found', 'item_closed', 'status_conflict')) throw error;
    }
  }

  function scheduleRetry(id: string): void {
    const failureCount = failureCounts.get(id) ?? 0;
    failureCounts.set(id, failureCount + 1);
    const timer = setTimeout(
      () => {
        retryTimers.delete(id);
        startUploads();
      },
      getBackoffDelayMs({initialDelayMs: retryDelayMs, maxDelayMs: MAX_RETRY_DELAY_MS}, failureCount),
    );
    retryTimers.set(id, timer);
  }

  function cancelRetries(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
    failureCounts.clear();
  }

  /** Sends what staff did to the capture after the shot, again if they do more meanwhile, and then deletes it. */
  async function finishCapture(id: string): Promise<void> {
    const capture = findCapture(id);
    if (!capture) return;
    if (capture.isDiscarded) await removeItem(capture);
    else if (capture.edits) await editUploadedItem(capture, capture.edits);
    if (!(await deleteCapture(capture))) await finishCapture(id);
  }

  async function processCapture(capture: Capture): Promise<void> {
    try {
      if (!capture.isDiscarded) await uploadCapture(capture);
      await finishCapture(capture.id);
    } catch (error) {
      if (!hasErrorCode(error, ...NON_RETRYABLE_ERROR_CODES)) throw error;
      const current = findCapture(capture.id);
      if (current?.isDiscarded) await deleteCapture(current);
      else await queueStore.changeCapture(capture.id, {refusalCode: error.code});
    }
  }

  async function handleFailure({id, orgId, failureCode}: Capture, error: unknown): Promise<void> {
    if (orgId !== activeOrgId) return;
    scheduleRetry(id);
    const {code} = convertToAppError(error);
    if ((failureCounts.get(id) ?? 0) < MIN_REPORTED_FAILURE_COUNT || code === failureCode) return;
    // The retry is already scheduled, so a full storage only hides the failure until the next one.
    await queueStore.changeCapture(id, {failureCode: code}).catch(() => undefined);
  }

  function startUploads(): void {
    if (!connectionStore.getState().isConnected) return;
    for (const capture of queueStore.store.getState().captures) {
      if (uploadingIds.size >= MAX_PARALLEL_UPLOADS) return;
      const {id, orgId, refusalCode} = capture;
      if (orgId !== activeOrgId || refusalCode || uploadingIds.has(id) || retryTimers.has(id)) continue;

      uploadingIds.add(id);
      void processCapture(capture)
        .catch(error => handleFailure(capture, error))
        .finally(() => {
          uploadingIds.delete(id);
          startUploads();
        });
    }
  }

  return {
    store: queueStore.store,

    /** Uploads the captures of `orgId`, whoever took them, until the returned function is called. */
    start(orgId: string): () => void {
      activeOrgId = orgId;
      const unsubscribeFromQueue = queueStore.store.subscribe(startUploads);
      const unsubscribeFromConnection = connectionStore.subscribe((state, previous) => {
        if (state.isConnected && !previous.isConnected) cancelRetries();
        startUploads();
      });
      startUploads();
      return () => {
        activeOrgId = null;
        unsubscribeFromQueue();
        unsubscribeFromConnection();
        cancelRetries();
      };
    },

    /** Resolves once the photo and its queue entry are on disk. It never waits for the network. */
    async addCapture(details: CaptureDetails, jpegBytes: Uint8Array): Promise<void> {
      await orphanCleanup;
      if (findCapture(details.id)) return;
      try {
        await captureFiles.writeFile(details.id, jpegBytes);
        await queueStore.addCapture({...details, hasStarted: false, isDiscarded: false, refusalCode: null});
      } catch (error) {
        await captureFiles.deleteFile(details.id);
        throw new AppError('storage_full', `Capture ${details.id} could not be stored: ${String(error)}`);
      }
    },

    /** Keeps a damage photo on the device, for the `editItem` that names its key. */
    async storeDamagePhoto(key: string, jpegBytes: Uint8Array): Promise<void> {
      await orphanCleanup;
      await captureFiles.writeFile(key, jpegBytes).catch(error => {
        throw new AppError('storage_full', `Damage photo ${key} could not be stored: ${String(error)}`);
      });
    },

    /** While the item's capture is queued, `edits` are stored and follow it. Afterwards they are sent at once. */
    async editItem(id: string, edits: CaptureEdits): Promise<void> {
      if (findCapture(id)) await queueStore.addEdits(id, edits);
      // The capture may have left the queue just before that write.
      if (findCapture(id)) return;
      await sendEdits(id, edits);
      await deleteFiles(edits.damagePhotoKeys);
    },

    /** Tries a refused or failing capture again at once. One that a full batch refused moves to the batch `newBatchId`. */
    async retryCapture(id: string, newBatchId: string): Promise<void> {
      const batchFields = findCapture(id)?.refusalCode === 'batch_full' ? {batchId: newBatchId} : {};
      clearTimeout(retryTimers.get(id));
      retryTimers.delete(id);
      await queueStore.changeCapture(id, {refusalCode: null, failureCode: null, ...batchFields});
    },

    /** Drops a queued photo. When its upload has started, the item that it may have created is removed too. */
    async discardCapture(id: string): Promise<void> {
      const capture = findCapture(id);
      if (!capture) return;
      const isDeleted = !capture.hasStarted && !uploadingIds.has(id) && (await deleteCapture(capture));
      if (!isDeleted) await queueStore.changeCapture(id, {isDiscarded: true, refusalCode: null});
    },
  };
}

export type CaptureQueue = ReturnType<typeof createCaptureQueue>;
