import {AppError} from '@postnook/domain/shared/errors';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '@app/hooks/contexts';
import {useCaptureActions, type CaptureTarget} from '@app/hooks/useCaptureQueue';
import {showSkippedPhotosToast} from '@app/hooks/useCaptureRecovery';
import {showErrorToast} from '@app/utils/toast';

/** Lets the user pick up to `maxCount` photos and queues each. One that fails does not stop the others. */
export function useLibraryImportMutation(target: CaptureTarget) {
  const {services, importPhotos} = useRuntime();
  const {buildCaptureDetails} = useCaptureActions();
  return useMutation({
    async mutationFn(maxCount: number) {
      const uris = await services.photos.pickPhotos(maxCount);
      // Some Android pickers ignore the selection limit.
      const limitErrors = uris
        .slice(maxCount)
        .map(() => new AppError('batch_full', `More than ${maxCount} photos were picked`));
      // The times differ, so that the batch lists the photos in the order they were picked.
      const pickedPhotos = uris
        .slice(0, maxCount)
        .map((uri, index) => ({uri, details: buildCaptureDetails(target, Date.now() + index)}));
      return [...limitErrors, ...(await importPhotos(pickedPhotos))];
    },
    onSuccess: showSkippedPhotosToast,
    onError: showErrorToast,
  });
}
