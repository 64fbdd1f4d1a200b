import {zodResolver} from '@hookform/resolvers/zod';
import {brandingSchema, type Branding} from '@postnook/domain/organisations/branding';
import {sendBrandingTestCallable, updateBrandingCallable} from '@postnook/domain/organisations/callables';
import {useTranslation} from 'react-i18next';
import {showDeliveryToast} from '@app/features/emails/showDeliveryToast';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {useLiveForm} from '@app/hooks/useLiveForm';
import {pickChangedFields} from '@app/utils/forms';
import {showToast} from '@app/utils/toast';

export function useBrandingForm() {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {organisation, staffUser} = useMembership();
  const {brandColor, senderName, replyToEmail, templateText} = organisation;
  const {control, formState, handleSubmit, reset, getValues} = useLiveForm({
    resolver: zodResolver(brandingSchema),
    values: {brandColor, senderName, replyToEmail, templateText},
    mode: 'onTouched',
  });
  const {isDirty} = formState;

  const saveMutation = useCallableMutation(updateBrandingCallable, {
    onSuccess: () => showToast('success', t('settings.branding.saved')),
  });

  const testMutation = useIdempotentMutation({
    async mutationFn(branding: Branding, emailId) {
      if (isDirty) {
        const submittedValues = getValues();
        await backend.call(updateBrandingCallable, pickChangedFields(branding, organisation));
        // Text that was typed during the request stays, and counts as unsaved.
        reset(submittedValues, {keepValues: true, keepDirtyValues: false});
      }
      return backend.call(sendBrandingTestCallable, {emailId});
    },
    onSuccess: ({delivery}) =>
      showDeliveryToast(delivery, {
        sent: t('settings.branding.testSent', {email: staffUser.email}),
        failed: t('settings.branding.testFailed'),
        failedHint: t('settings.branding.testFailedHint'),
      }),
  });

  // The invalid field can be scrolled out of view.
  const showInvalidToast = () => showToast('error', t('settings.invalidFields'));

  return {
    control,
    isDirty,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    isSendingTest: testMutation.isPending,
    saveBranding: handleSubmit(
      branding => saveMutation.mutate(pickChangedFields(branding, organisation)),
      showInvalidToast,
    ),
    sendTest: handleSubmit(branding => testMutation.mutate(branding), showInvalidToast),
  };
}
