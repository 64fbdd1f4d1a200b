import {zodResolver} from '@hookform/resolvers/zod';
import {MIN_PASSWORD_LENGTH, newPasswordFormSchema} from '@postnook/domain/auth/credentials';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {useMembership} from '@app/hooks/contexts';
import {showToast} from '@app/utils/toast';
import {useSetPasswordMutation} from '../hooks/useSessionMutations';
import {PASSWORD_INPUT_PROPS} from '../passwordInputProps';
import {FailureNotice} from './FailureNotice';

interface NewPasswordFormProps {
  onSaved: () => void;
  /** Firebase changes a password only within minutes of a sign-in. */
  onSignInExpired: () => void;
}

export function NewPasswordForm({onSaved, onSignInExpired}: NewPasswordFormProps) {
  const {t} = useTranslation();
  const {mutate: setPassword, isPending, isError} = useSetPasswordMutation(useMembership().staffUser.email);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: {password: ''},
  });

  function handleSuccess() {
    showToast('success', t('auth.password.saved'), t('auth.password.savedMessage'));
    onSaved();
  }

  function handleError(error: Error) {
    if (!hasErrorCode(error, 'unauthenticated')) return;
    showToast('info', t('auth.password.signInExpired'), t('auth.password.signInExpiredMessage'));
    onSignInExpired();
  }

  const submit = handleSubmit(({password}) => setPassword(password, {onSuccess: handleSuccess, onError: handleError}));

  return (
    <>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('auth.password.label')}
        hint={t('auth.password.hint', {count: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {isError && (
        <FailureNotice title={t('auth.password.unconfirmed')} message={t('auth.password.unconfirmedMessage')} />
      )}
      <AppButton
        label={t(isError ? 'common.retry' : 'auth.password.submit')}
        requiresConnection
        isLoading={isPending}
        onPress={submit}
      />
    </>
  );
}
