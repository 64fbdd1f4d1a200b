import {DAY_MS} from '@postnook/domain/shared/time';
import {compact, difference, uniq} from 'es-toolkit/array';
import {Mutex} from 'es-toolkit/promise';
import {z} from 'zod';
import type {Services} from './services';

export interface DraftPage {
  /** The media key. A retake gets a new one, because a key's bytes are written once. */
  key: string;
  jpegBytes: Uint8Array;
}

/** Covers a weekend. The pages show an opened letter, so an abandoned draft must not stay. */
const MAX_AGE_MS = 3 * DAY_MS;
const FILE_NAME_PATTERN = /^scan\.([^.]+)\./;

const manifestSchema = z.object({savedAt: z.number(), keys: z.array(z.string())});

const getManifestFileName = (requestId: string) => `scan.${requestId}.json`;
const getPageFileName = (requestId: string, key: string) => `scan.${requestId}.${key}.jpg`;
const getRequestId = (fileName: string) => FILE_NAME_PATTERN.exec(fileName)?.[1];

/**
 * Keeps the unsent pages of each Snap and send request in `cacheFiles`, which sign-out and an erasure delete. A file
 * error is reported and not thrown, since the open screen has its pages in memory.
 */
export function createScanDrafts({cacheFiles, reportError}: Pick<Services, 'cacheFiles' | 'reportError'>) {
  const mutex = new Mutex();

  async function runExclusively<Result>(accessFiles: () => Promise<Result>): Promise<Result | undefined> {
    await mutex.acquire();
    try {
      return await accessFiles();
    } catch (error) {
      reportError(error);
      return undefined;
    } finally {
      mutex.release();
    }
  }

  async function readManifest(requestId: string) {
    const bytes = await cacheFiles.readFile(getManifestFileName(requestId));
    return bytes && manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  }

  async function readPages(requestId: string): Promise<DraftPage[]> {
    const keys = (await readManifest(requestId))?.keys ?? [];
    async function readPage(key: string) {
      const jpegBytes = await cacheFiles.readFile(getPageFileName(requestId, key));
      return jpegBytes && {key, jpegBytes};
    }
    return compact(await Promise.all(keys.map(readPage)));
  }

  async function writePages(requestId: string, pages: DraftPage[]): Promise<void> {
    const storedNames = (await cacheFiles.listFileNames()).filter(name => getRequestId(name) === requestId);
    const files = new Map(pages.map(({key, jpegBytes}) => [getPageFileName(requestId, key), jpegBytes]));
    for (const [name, bytes] of files) {
      if (!storedNames.includes(name)) await cacheFiles.writeFile(name, bytes);
    }
    const keptNames = [...files.keys()];
    if (pages.length > 0) {
      const manifest = {savedAt: Date.now(), keys: pages.map(({key}) => key)};
      await cacheFiles.writeFile(getManifestFileName(requestId), new TextEncoder().encode(JSON.stringify(manifest)));
      keptNames.push(getManifestFileName(requestId));
    }
    for (const name of difference(storedNames, keptNames)) await cacheFiles.deleteFile(name);
  }

  async function deleteDraftsOlderThan(time: number): Promise<void> {
    for (const requestId of uniq(compact((await cacheFiles.listFileNames()).map(getRequestId)))) {
      const manifest = await readManifest(requestId);
      if (!manifest || manifest.savedAt < time) await writePages(requestId, []);
    }
  }

  return {
    loadPages: async (requestId: string) => (await runExclusively(() => readPages(requestId))) ?? [],
    /** An empty `pages` deletes the draft. */
    savePages: (requestId: string, pages: DraftPage[]) => runExclusively(() => writePages(requestId, pages)),
    deleteExpiredDrafts: (now: number) => runExclusively(() => deleteDraftsOlderThan(now - MAX_AGE_MS)),
  };
}
