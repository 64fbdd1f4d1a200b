import {MAX_LOGO_WIDTH_PIXELS} from '@postnook/domain/organisations/branding';
import {updateLogoCallable} from '@postnook/domain/organisations/callables';
import {useMutation} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {showErrorToast, showToast} from '@app/utils/toast';

/** Opens the photo library, and saves the chosen image as the organisation's logo. */
export function useChooseLogoMutation() {
  const {t} = useTranslation();
  const {backend, services} = useRuntime();
  return useMutation({
    async mutationFn() {
      const [uri] = await services.photos.pickPhotos(1);
      if (!uri) return;
      const bytes = await services.photos.shrinkLogo(uri, MAX_LOGO_WIDTH_PIXELS);
      await backend.call(updateLogoCallable, {base64: fromByteArray(bytes)});
      showToast('success', t('settings.branding.logoSaved'));
    },
    onError: showErrorToast,
  });
}

export function useRemoveLogoMutation() {
  const {t} = useTranslation();
  return useCallableMutation(updateLogoCallable, {
    onSuccess: () => showToast('success', t('settings.branding.logoRemoved')),
  });
}
