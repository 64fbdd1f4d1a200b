import {zodResolver} from '@hookform/resolvers/zod';
import {passwordSignInSchema} from '@postnook/domain/auth/credentials';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {EMAIL_INPUT_PROPS} from '../emailInputProps';
import {usePasswordSignInMutation} from '../hooks/useSessionMutations';
import {PASSWORD_INPUT_PROPS} from '../passwordInputProps';
import {FailureNotice} from './FailureNotice';

interface PasswordSignInFormProps {
  initialEmail: string;
  onEmailChange: (email: string) => void;
}

export function PasswordSignInForm({initialEmail, onEmailChange}: PasswordSignInFormProps) {
  const {t} = useTranslation();
  const {mutate: signIn, reset, isPending, error} = usePasswordSignInMutation();
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: {email: initialEmail, password: ''},
  });
  const submit = handleSubmit(credentials => signIn(credentials));
  const isWrongPassword = hasErrorCode(error, 'wrong_credentials');
  const canRetry = error !== null && !isWrongPassword;

  function clearError() {
    if (error) reset();
  }

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.signIn.email')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        onChangeText={email => {
          onEmailChange(email);
          clearError();
        }}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('auth.signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        error={isWrongPassword ? getErrorMessage(error) : undefined}
        onChangeText={clearError}
        onSubmitEditing={() => void submit()}
      />
      {canRetry && <FailureNotice title={t('auth.signIn.failed')} message={getErrorMessage(error)} />}
      <AppButton label={t(canRetry ? 'common.retry' : 'auth.signIn.submit')} onPress={submit} isLoading={isPending} />
    </>
  );
}
