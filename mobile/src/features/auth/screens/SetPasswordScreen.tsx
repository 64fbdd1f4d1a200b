import {zodResolver} from '@hookform/resolvers/zod';
import {MIN_PASSWORD_LENGTH, newPasswordFormSchema} from '@postnook/domain/auth/credentials';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {useMembership} from '@app/hooks/contexts';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showToast} from '@app/utils/toast';
import {AuthPage} from '../components/AuthPage';
import {FailureNotice} from '../components/FailureNotice';
import {useSetPasswordMutation} from '../hooks/useSessionMutations';

export function SetPasswordScreen({onDone}: {onDone: () => void}) {
  const {t} = useTranslation();
  const {organisation, staffUser} = useMembership();
  const {mutate: setPassword, isPending, error} = useSetPasswordMutation(staffUser.email);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: {password: ''},
  });

  function handleSuccess() {
    showToast('success', t('auth.password.saved'));
    onDone();
  }

  const submit = handleSubmit(({password}) => setPassword(password, {onSuccess: handleSuccess}));

  return (
    <AuthPage
      icon={KeyRound}
      title={t('auth.password.title')}
      subtitle={t('auth.password.subtitle', {organisation: organisation.name})}
    >
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password.label')}
        hint={t('auth.password.hint', {count: MIN_PASSWORD_LENGTH})}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {error && (
        <FailureNotice
          title={t('auth.password.failed')}
          message={hasErrorCode(error, 'unauthenticated') ? t('auth.password.signInTooOld') : getErrorMessage(error)}
        />
      )}
      <AppButton label={t('auth.password.submit')} isLoading={isPending} onPress={submit} />
      <AppButton label={t('auth.notNow')} variant="link" size="compact" disabled={isPending} onPress={onDone} />
    </AuthPage>
  );
}
