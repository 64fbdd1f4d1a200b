import {directionSchema, itemSchema} from '@postnook/domain/items/item';
import {mailroomIdSchema} from '@postnook/domain/mailrooms/mailroom';
import {leasedNumberSchema} from '@postnook/domain/packageNumbers/packageNumber';
import {errorCodeSchema} from '@postnook/domain/shared/errors';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '@app/services/services';

const STORAGE_KEY = 'captureQueue';
/** Holds each queue that could not be parsed, one a line, until its photos are queued again. */
const BACKUP_KEY = 'captureQueueBackup';
const FORMAT_VERSION = 1;

/** A photo that the server has not yet confirmed. `id` names its file, its media key and its future item. */
export const captureDetailsSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  direction: directionSchema,
  batchId: z.string().nullable(),
  mailroomId: mailroomIdSchema,
  location: z.string().nullable(),
  takenBy: z.string(),
  takenAt: z.number(),
  barcodes: z.array(z.string()).optional(),
  leasedNumber: leasedNumberSchema.nullish(),
});

const captureEditsSchema = itemSchema
  .pick({location: true, perishable: true, isLetter: true, isDamaged: true, damageNote: true, damagePhotoKeys: true})
  .partial();

const captureSchema = captureDetailsSchema.extend({
  /** True once an upload has started, after which its item may exist on the server. */
  hasStarted: z.boolean(),
  /** True when staff removed the photo after its upload started. */
  isDiscarded: z.boolean(),
  /** Set when the server refused the capture for a reason that a retry would not change. */
  refusalCode: errorCodeSchema.nullable(),
  /** The latest error of an upload that keeps failing and is still retried. */
  failureCode: errorCodeSchema.nullish(),
  /** What staff have set since the shot. Each damage photo is a file named by its key. */
  edits: captureEditsSchema.optional(),
});

export type CaptureDetails = z.infer<typeof captureDetailsSchema>;
export type CaptureEdits = z.infer<typeof captureEditsSchema>;
export type Capture = z.infer<typeof captureSchema>;

export function listFileNames({id, edits}: Capture): string[] {
  return [id, ...(edits?.damagePhotoKeys ?? [])];
}

const storedQueueSchema = z.object({version: z.literal(FORMAT_VERSION), captures: z.array(z.unknown())});

/** Returns the readable captures of `json`. `isComplete` is false when it holds anything else. */
function parseQueue(json: string): {captures: Capture[]; isComplete: boolean} {
  try {
    const entries = storedQueueSchema.parse(JSON.parse(json)).captures;
    const captures = entries.flatMap(entry => captureSchema.safeParse(entry).data ?? []);
    return {captures, isComplete: captures.length === entries.length};
  } catch {
    return {captures: [], isComplete: false};
  }
}

interface CaptureQueueState {
  captures: Capture[];
  /** True when this launch found captures that it could not read. */
  hasUnreadableCaptures: boolean;
}

/** The queue's state changes only after `storage` has accepted the change, so a failed write is never hidden. */
export function createCaptureQueueStore(storage: KeyValueStorage, reportError?: (error: Error) => void) {
  const store = createStore<CaptureQueueState>(() => ({captures: [], hasUnreadableCaptures: false}));
  const saveCaptures = (captures: Capture[]) =>
    storage.setItem(STORAGE_KEY, JSON.stringify({version: FORMAT_VERSION, captures}));

  async function loadQueue(): Promise<void> {
    const json = await storage.getItem(STORAGE_KEY);
    if (!json) return;
    const {captures, isComplete} = parseQueue(json);
    if (!isComplete) {
      const earlierBackup = await storage.getItem(BACKUP_KEY);
      await storage.setItem(BACKUP_KEY, earlierBackup ? `${earlierBackup}\n${json}` : json);
      await saveCaptures(captures);
      reportError?.(new Error(`The capture queue is unreadable, and was copied to the storage key ${BACKUP_KEY}`));
    }
    store.setState({captures, hasUnreadableCaptures: !isComplete});
  }

  const loading = loadQueue();
  let lastWrite: Promise<unknown> = loading.catch(() => undefined);

  function updateCaptures(update: (captures: Capture[]) => Capture[]): Promise<void> {
    const write = lastWrite.then(async () => {
      // A queue that could not be loaded or backed up must not be overwritten.
      await loading;
      const captures = update(store.getState().captures);
      await saveCaptures(captures);
      store.setState({captures});
    });
    lastWrite = write.catch(() => undefined);
    return write;
  }

  return {
    store,
    loading,
    readBackup: () => storage.getItem(BACKUP_KEY),
    deleteBackup: () => storage.removeItem(BACKUP_KEY),
    addCapture: (capture: Capture) =>
      updateCaptures(captures => (captures.some(({id}) => id === capture.id) ? captures : [...captures, capture])),
    changeCapture: (id: string, fields: Partial<Capture>) =>
      updateCaptures(captures => captures.map(capture => (capture.id === id ? {...capture, ...fields} : capture))),
    addEdits: (id: string, edits: CaptureEdits) =>
      updateCaptures(captures =>
        captures.map(capture => (capture.id === id ? {...capture, edits: {...capture.edits, ...edits}} : capture)),
      ),
    /** Deletes `capture` unless it has been changed since it was read. */
    deleteUnchangedCapture: (capture: Capture) =>
      updateCaptures(captures => captures.filter(other => other !== capture)),
  };
}

export type CaptureQueueStore = ReturnType<typeof createCaptureQueueStore>;
