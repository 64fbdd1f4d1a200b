import {directionSchema} from '@postnook/domain/items/item';
import {errorCodeSchema} from '@postnook/domain/shared/errors';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '@app/services/services';

const STORAGE_KEY = 'captureQueue';
const FORMAT_VERSION = 1;

/** A photo that the server has not yet confirmed. `id` names its file, its media key and its future item. */
const captureSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  direction: directionSchema,
  batchId: z.string().nullable(),
  location: z.string().nullable(),
  takenBy: z.string(),
  takenAt: z.number(),
  /** True once an upload has started, after which its item may exist on the server. */
  hasStarted: z.boolean(),
  /** True when staff removed the photo after its upload started. */
  isDiscarded: z.boolean(),
  /** Set when the server refused the capture for a reason that a retry would not change. */
  refusalCode: errorCodeSchema.nullable(),
});

export type Capture = z.infer<typeof captureSchema>;

const storedQueueSchema = z.object({version: z.literal(FORMAT_VERSION), captures: z.array(captureSchema)});

/** The queue's state changes only after `storage` has accepted the change, so a failed write is never hidden. */
export function createCaptureQueueStore(storage: KeyValueStorage) {
  const store = createStore<{captures: Capture[]}>(() => ({captures: []}));

  const loading = storage.getItem(STORAGE_KEY).then(json => {
    if (json) store.setState({captures: storedQueueSchema.parse(JSON.parse(json)).captures});
  });
  let lastWrite: Promise<unknown> = loading.catch(() => undefined);

  function updateCaptures(update: (captures: Capture[]) => Capture[]): Promise<void> {
    const write = lastWrite.then(async () => {
      // A queue that could not be read must not be overwritten.
      await loading;
      const captures = update(store.getState().captures);
      await storage.setItem(STORAGE_KEY, JSON.stringify({version: FORMAT_VERSION, captures}));
      store.setState({captures});
    });
    lastWrite = write.catch(() => undefined);
    return write;
  }

  return {
    store,
    loading,
    addCapture: (capture: Capture) => updateCaptures(captures => [...captures, capture]),
    changeCapture: (id: string, fields: Partial<Capture>) =>
      updateCaptures(captures => captures.map(capture => (capture.id === id ? {...capture, ...fields} : capture))),
    deleteCapture: (id: string) => updateCaptures(captures => captures.filter(capture => capture.id !== id)),
  };
}

export type CaptureQueueStore = ReturnType<typeof createCaptureQueueStore>;
