import {zodResolver} from '@hookform/resolvers/zod';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {invitationFormSchema, inviteStaffCallable, type InvitationForm} from '@postnook/domain/staff/callables';
import Send from 'lucide-react-native/icons/send';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Screen} from '@app/components/mailroom/screen';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {EMAIL_INPUT_PROPS} from '@app/features/auth/emailInputProps';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showErrorToast} from '@app/utils/toast';
import {RolePicker} from '../components/RolePicker';
import {showInvitationToast} from '../showInvitationToast';

export function InviteStaffScreen() {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(invitationFormSchema),
    defaultValues: {displayName: '', email: '', role: 'staff' as const},
  });

  function showError(error: Error) {
    if (hasErrorCode(error, 'account_in_use')) setError('email', {message: getErrorMessage(error)});
    else if (hasErrorCode(error, 'email_in_use')) {
      setError('email', {message: t('staff.invitation.alreadyMember', {name: String(error.parameters.name)})});
    } else showErrorToast(error);
  }

  const inviteMutation = useIdempotentMutation({
    mutationFn: (form: InvitationForm, emailId) => backend.call(inviteStaffCallable, {...form, emailId}),
    onSuccess: showInvitationToast,
    onError: showError,
  });

  return (
    <Screen
      title={t('staff.invitation.title')}
      footer={
        <AppButton
          label={t('staff.invitation.submit')}
          icon={Send}
          requiresConnection
          isLoading={inviteMutation.isPending}
          onPress={handleSubmit(form => inviteMutation.mutate(form))}
        />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('staff.invitation.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('staff.invitation.email')}
        hint={t('staff.invitation.emailHint')}
        autoComplete="off"
      />
      <Controller
        control={control}
        name="role"
        render={({field}) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <UnsavedChangesGuard isDirty={formState.isDirty} isSaved={inviteMutation.isSuccess} />
    </Screen>
  );
}
