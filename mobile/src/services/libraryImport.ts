import {z} from 'zod';
import {captureDetailsSchema} from '@app/store/captureQueueStore';
import type {CaptureQueue} from './captureQueue';
import type {KeyValueStorage, Photos} from './services';

const STORAGE_KEY = 'libraryImport';

const pickedPhotoSchema = z.object({uri: z.string(), details: captureDetailsSchema});
type PickedPhoto = z.infer<typeof pickedPhotoSchema>;

interface LibraryImportDependencies {
  storage: KeyValueStorage;
  photos: Pick<Photos, 'shrinkPhoto'>;
  captureQueue: Pick<CaptureQueue, 'addCapture'>;
}

/** Shrinking 50 photos takes long enough for the app to be closed meanwhile, so those that remain are stored. */
export function createLibraryImport({storage, photos, captureQueue}: LibraryImportDependencies) {
  let lastImport: Promise<unknown> = Promise.resolve();

  async function readRemainingPhotos(): Promise<PickedPhoto[]> {
    const json = await storage.getItem(STORAGE_KEY);
    return json ? z.array(pickedPhotoSchema).catch([]).parse(JSON.parse(json)) : [];
  }

  async function queuePhotos(pickedPhotos: PickedPhoto[]): Promise<unknown[]> {
    const remainingPhotos = [...(await readRemainingPhotos()), ...pickedPhotos];
    const errors: unknown[] = [];
    for (const [index, {uri, details}] of remainingPhotos.entries()) {
      try {
        await storage.setItem(STORAGE_KEY, JSON.stringify(remainingPhotos.slice(index)));
        await captureQueue.addCapture(details, await photos.shrinkPhoto(uri));
      } catch (error) {
        errors.push(error);
      }
    }
    await storage.removeItem(STORAGE_KEY);
    return errors;
  }

  /** Queues what an interrupted import left, and then `pickedPhotos`. Returns an error for each photo that failed. */
  return function importPhotos(pickedPhotos: PickedPhoto[]): Promise<unknown[]> {
    const errors = lastImport.then(() => queuePhotos(pickedPhotos));
    lastImport = errors.catch(() => undefined);
    return errors;
  };
}
