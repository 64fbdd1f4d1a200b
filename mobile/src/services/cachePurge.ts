import {DAY_MS} from '@postnook/domain/shared/time';
import type {QueryClient} from '@tanstack/react-query';
import {z} from 'zod';
import {QUERY_CACHE_KEY} from './queryCache';
import {getRosterFileName} from './rosterSync';
import type {Services} from './services';

interface ErasurePurgeOptions {
  orgId: string;
  /** The number of the organisation's records whose erasure has finished. It never falls. */
  erasedCount: number;
}

/**
 * Deletes the saved lists, images, exports and notifications once for each new `erasedCount`, because any of them can
 * show an erased person. The roster's file is rewritten by its own synchronisation.
 */
export async function purgeCachesAfterErasure(
  {storage, cacheFiles, imageFiles, localAlerts}: Services,
  queryClient: QueryClient,
  {orgId, erasedCount}: ErasurePurgeOptions,
): Promise<void> {
  const storageKey = `purgedErasureCount:${orgId}`;
  if (erasedCount <= Number(await storage.getItem(storageKey))) return;

  const fileNames = (await cacheFiles.listFileNames()).filter(name => name !== getRosterFileName(orgId));
  await Promise.all(fileNames.map(name => cacheFiles.deleteFile(name)));
  await Promise.all([imageFiles.deleteAllFiles(), localAlerts.clearAlerts(), storage.removeItem(QUERY_CACHE_KEY)]);
  // The queries of open screens stay: a listener has updated its own, and the others are fetched again.
  queryClient.removeQueries({predicate: query => query.getObserversCount() === 0});
  await queryClient.invalidateQueries();
  await storage.setItem(storageKey, String(erasedCount));
}

const retentionPurgeSchema = z.object({photosDeletedUntil: z.number(), purgedAt: z.number()});

interface RetentionPurgeOptions {
  orgId: string;
  /** The organisation's value, which changes whenever retention has deleted photos. */
  photosDeletedUntil: number;
  now: number;
}

/**
 * Deletes every downloaded image after retention has deleted some, because the phone cannot tell which. Retention runs
 * hourly, so this runs at most once a day. Returns true when it has deleted them.
 */
export async function purgeImagesAfterRetention(
  {storage, imageFiles}: Pick<Services, 'storage' | 'imageFiles'>,
  {orgId, photosDeletedUntil, now}: RetentionPurgeOptions,
): Promise<boolean> {
  const storageKey = `retentionPurge:${orgId}`;
  const json = await storage.getItem(storageKey);
  const lastPurge = json ? retentionPurgeSchema.parse(JSON.parse(json)) : {photosDeletedUntil: 0, purgedAt: 0};
  if (photosDeletedUntil === lastPurge.photosDeletedUntil || now - lastPurge.purgedAt < DAY_MS) return false;

  await imageFiles.deleteAllFiles();
  await storage.setItem(storageKey, JSON.stringify({photosDeletedUntil, purgedAt: now}));
  return true;
}
