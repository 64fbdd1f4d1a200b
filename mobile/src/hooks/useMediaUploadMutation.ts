import type {ImageMimeType} from '@postnook/domain/media/mediaStore';
import {useMutation} from '@tanstack/react-query';
import {showErrorToast} from '@app/utils/toast';
import {useRuntime} from './contexts';

/** Uploads an image that a callable is about to refer to, such as a proof of pickup. */
export function useMediaUploadMutation() {
  const {backend, services} = useRuntime();
  return useMutation({
    mutationFn: ({key, bytes, mime}: {key: string; bytes: Uint8Array; mime: ImageMimeType}) =>
      backend.run(() => services.mediaStore.put(key, bytes, mime)),
    onError: showErrorToast,
  });
}
