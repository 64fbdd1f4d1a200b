import type {QueryClient} from '@tanstack/react-query';
import {QUERY_CACHE_KEY} from './queryCache';
import {getRosterFileName} from './rosterSync';
import type {Services} from './services';

interface PurgeOptions {
  orgId: string;
  /** The number of the organisation's records whose erasure has finished. It never falls. */
  erasedCount: number;
}

/**
 * Deletes the saved lists, images, exports and notifications once for each new `erasedCount`, because any of them can
 * show an erased person. The roster's file is rewritten by its own synchronisation.
 */
export async function purgeCachesAfterErasure(
  {storage, cacheFiles, localAlerts}: Pick<Services, 'storage' | 'cacheFiles' | 'localAlerts'>,
  queryClient: QueryClient,
  {orgId, erasedCount}: PurgeOptions,
): Promise<void> {
  const storageKey = `purgedErasureCount:${orgId}`;
  if (erasedCount <= Number(await storage.getItem(storageKey))) return;

  const fileNames = (await cacheFiles.listFileNames()).filter(name => name !== getRosterFileName(orgId));
  await Promise.all(fileNames.map(name => cacheFiles.deleteFile(name)));
  await Promise.all([localAlerts.clearAlerts(), storage.removeItem(QUERY_CACHE_KEY)]);
  // The queries of open screens stay: a listener has updated its own, and the others are fetched again.
  queryClient.removeQueries({predicate: query => query.getObserversCount() === 0});
  await queryClient.invalidateQueries();
  await storage.setItem(storageKey, String(erasedCount));
}
