import {zodResolver} from '@hookform/resolvers/zod';
import {recipientDetailsSchema} from '@postnook/domain/recipients/recipientFields';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Screen} from '@app/components/mailroom/screen';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {EMAIL_INPUT_PROPS} from '@app/features/auth/emailInputProps';
import {useRecipient, useRoster} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {KEEP_USER_EDITS} from '@app/utils/forms';
import {showErrorToast} from '@app/utils/toast';
import {useSaveRecipientMutation} from '../hooks/useSaveRecipientMutation';
import {showSavedToast} from '../showSavedToast';

export function RecipientFormScreen({route}: ScreenProps<'RecipientForm'>) {
  const {t} = useTranslation();
  const {recipientsById} = useRoster();
  const recipient = useRecipient(route.params.recipientId);
  const saveMutation = useSaveRecipientMutation(recipient);
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(recipientDetailsSchema),
    resetOptions: KEEP_USER_EDITS,
    values: {
      name: recipient?.name ?? route.params.name ?? '',
      email: recipient?.email ?? '',
      unit: recipient?.unit ?? route.params.unit ?? '',
      businessName: recipient?.businessName ?? '',
    },
  });

  function showSaveError(error: Error): void {
    if (!hasErrorCode(error, 'email_in_use')) return showErrorToast(error);
    const isArchived = recipientsById.get(String(error.parameters.recipientId))?.archived;
    const name = String(error.parameters.name);
    setError('email', {message: t(`recipients.form.${isArchived ? 'emailInUseArchived' : 'emailInUse'}`, {name})});
  }

  const saveRecipient = handleSubmit(details =>
    saveMutation.mutate(details, {
      onSuccess: result =>
        showSavedToast(recipient ? t('common.saved') : t('recipients.form.added', {name: details.name}), result),
      onError: showSaveError,
    }),
  );

  return (
    <Screen
      title={t(recipient ? 'recipients.form.editTitle' : 'recipients.add')}
      footer={
        <AppButton
          label={t('common.save')}
          requiresConnection
          isLoading={saveMutation.isPending}
          onPress={saveRecipient}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('recipients.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('recipients.fields.email')}
        hint={t('recipients.form.emailHint')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('recipients.form.unitLabel')}
        hint={t('recipients.form.unitHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="businessName"
        label={t('recipients.form.businessLabel')}
        hint={t('recipients.form.businessHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <UnsavedChangesGuard isDirty={formState.isDirty} isSaved={saveMutation.isSuccess} />
    </Screen>
  );
}
