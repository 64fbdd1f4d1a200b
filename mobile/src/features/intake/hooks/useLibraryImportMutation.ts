import {AppError} from '@postnook/domain/shared/errors';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '@app/hooks/contexts';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showErrorToast, showToast} from '@app/utils/toast';

/** Lets the user pick up to `maxCount` photos and queues each. One that fails does not stop the others. */
export function useLibraryImportMutation(queuePhoto: (uri: string) => Promise<unknown>) {
  const {t} = useTranslation();
  const {photos} = useServices();
  return useMutation({
    async mutationFn(maxCount: number) {
      const uris = await photos.pickPhotos(maxCount);
      // Some Android pickers ignore the selection limit.
      const errors: unknown[] = uris
        .slice(maxCount)
        .map(() => new AppError('batch_full', `More than ${maxCount} photos were picked`));
      for (const uri of uris.slice(0, maxCount)) await queuePhoto(uri).catch(error => errors.push(error));
      if (errors.length > 0)
        showToast('error', t('intake.scan.librarySkipped', {count: errors.length}), getErrorMessage(errors[0]));
    },
    onError: showErrorToast,
  });
}
