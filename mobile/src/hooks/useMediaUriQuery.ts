import {hasErrorCode} from '@postnook/domain/shared/errors';
import {MINUTE_MS, SECOND_MS} from '@postnook/domain/shared/time';
import {skipToken, useQuery} from '@tanstack/react-query';
import {getImageFileName} from '@app/repositories/firestoreMediaStore';
import {useRuntime, useServices} from './contexts';
import {queryKeys} from './queryKeys';

/** Enough for an image of `MAX_MEDIA_BYTES` at 200 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 60 * SECOND_MS;

const FILE_QUERY_OPTIONS = {
  networkMode: 'offlineFirst',
  staleTime: Infinity,
  gcTime: 5 * MINUTE_MS,
  meta: {isPersisted: false},
} as const;

/** The URI of a stored image. One that the device has seen before is found offline too. */
export function useMediaUriQuery(key: string | null, revision?: string) {
  const {backend, services} = useRuntime();

  async function loadImageUri(mediaKey: string): Promise<string> {
    const cachedUri = await services.imageFiles.getFileUri(getImageFileName(mediaKey, revision));
    return cachedUri ?? backend.runWithTimeout(() => services.mediaStore.url(mediaKey, revision), DOWNLOAD_TIMEOUT_MS);
  }

  return useQuery({
    queryKey: queryKeys.media.storedUri(key, revision),
    queryFn: key ? () => loadImageUri(key) : skipToken,
    retry: (failureCount, error) => failureCount < 3 && !hasErrorCode(error, 'not_found'),
    ...FILE_QUERY_OPTIONS,
  });
}

/** The URI of a queued capture's photo. */
export function useCaptureUriQuery(captureId: string | null) {
  const {captureFiles} = useServices();
  return useQuery({
    queryKey: queryKeys.media.captureUri(captureId),
    queryFn: captureId ? () => captureFiles.getFileUri(captureId) : skipToken,
    ...FILE_QUERY_OPTIONS,
  });
}
