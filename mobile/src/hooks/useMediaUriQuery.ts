import {hasErrorCode} from '@postnook/domain/shared/errors';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useServices} from './contexts';
import {queryKeys} from './queryKeys';

const FILE_QUERY_OPTIONS = {
  networkMode: 'offlineFirst',
  staleTime: Infinity,
  gcTime: 5 * MINUTE_MS,
  meta: {isPersisted: false},
} as const;

/** The URI of a stored image. One that the device has seen before is found offline too. */
export function useMediaUriQuery(key: string | null, revision?: string) {
  const {mediaStore} = useServices();
  return useQuery({
    queryKey: queryKeys.media.storedUri(key, revision),
    queryFn: key ? () => mediaStore.url(key, revision) : skipToken,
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
