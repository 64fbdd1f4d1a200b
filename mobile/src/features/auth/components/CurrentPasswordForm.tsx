import {zodResolver} from '@hookform/resolvers/zod';
import {passwordSignInSchema} from '@postnook/domain/auth/credentials';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {showErrorToast} from '@app/utils/toast';
import {usePasswordSignInMutation} from '../hooks/useSessionMutations';
import {PASSWORD_INPUT_PROPS} from '../passwordInputProps';

export function CurrentPasswordForm({email, onSignedIn}: {email: string; onSignedIn: () => void}) {
  const {t} = useTranslation();
  const {mutate: signIn, isPending} = usePasswordSignInMutation();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: {email, password: ''},
  });

  function showError(error: Error) {
    if (hasErrorCode(error, 'wrong_credentials')) setError('password', {message: t('auth.password.wrong')});
    else showErrorToast(error);
  }

  const submit = handleSubmit(credentials => signIn(credentials, {onSuccess: onSignedIn, onError: showError}));

  return (
    <>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('auth.password.current')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <AppButton label={t('auth.password.continue')} requiresConnection isLoading={isPending} onPress={submit} />
    </>
  );
}
