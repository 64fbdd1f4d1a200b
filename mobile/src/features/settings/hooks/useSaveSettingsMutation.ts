import {saveMailroomCallable} from '@postnook/domain/mailrooms/callables';
import {FIRST_MAILROOM_ID} from '@postnook/domain/mailrooms/mailroom';
import type {MailroomChanges} from '@postnook/domain/mailrooms/mailroomChanges';
import {updateMailroomSettingsCallable} from '@postnook/domain/organisations/callables';
import type {MailroomSettings} from '@postnook/domain/organisations/mailroomSettings';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '@app/hooks/contexts';
import {showErrorToast, showToast} from '@app/utils/toast';

export interface SettingsChanges {
  settings: Partial<MailroomSettings>;
  /** `null` when the first mailroom was not edited. */
  firstMailroom: MailroomChanges | null;
}

export function useSaveSettingsMutation() {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  return useMutation({
    async mutationFn({settings, firstMailroom: changes}: SettingsChanges) {
      if (changes) await backend.call(saveMailroomCallable, {mailroomId: FIRST_MAILROOM_ID, changes});
      if (Object.keys(settings).length > 0) await backend.call(updateMailroomSettingsCallable, settings);
    },
    onSuccess: () => showToast('success', t('settings.mailroom.saved')),
    onError: showErrorToast,
  });
}
