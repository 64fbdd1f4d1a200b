import {MAX_SIGN_IN_CODE_ATTEMPTS, SIGN_IN_CODE_LENGTH} from '@postnook/domain/auth/credentials';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {CodeInput} from '@app/components/primitives/code-input';
import {Column} from '@app/components/primitives/layout';
import {FieldError} from '@app/components/primitives/text-field';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {ScreenProps} from '@app/navigation/routes';
import {AuthPage} from '../components/AuthPage';
import {FailureNotice} from '../components/FailureNotice';
import {ResendCodeButton} from '../components/ResendCodeButton';
import {useCodeSignInMutation} from '../hooks/useSessionMutations';

export function SignInCodeScreen({navigation, route}: ScreenProps<'SignInCode'>) {
  const {t} = useTranslation();
  const [resendCount, setResendCount] = useState(0);
  const {email} = route.params;
  return (
    <AuthPage
      icon={MailCheck}
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', {email})}
      onBack={() => navigation.goBack()}
      footer={
        <AppText variant="label" color="textSecondary" align="center">
          {t('auth.code.notReceived')}
        </AppText>
      }
    >
      <CodeForm key={resendCount} email={email} />
      <ResendCodeButton email={email} onSent={() => setResendCount(count => count + 1)} />
    </AuthPage>
  );
}

function CodeForm({email}: {email: string}) {
  const {t} = useTranslation();
  const {mutate: signIn, isPending, error} = useCodeSignInMutation(email);
  const [code, setCode] = useState('');
  const [wrongAttemptCount, setWrongAttemptCount] = useState(0);
  const hasAttemptsLeft = wrongAttemptCount < MAX_SIGN_IN_CODE_ATTEMPTS;
  const isWrongCode = hasErrorCode(error, 'wrong_sign_in_code');
  const canRetry = error !== null && !isWrongCode;
  const isInvalid = isWrongCode && code === '';

  function handleError(failure: Error) {
    if (!hasErrorCode(failure, 'wrong_sign_in_code')) return;
    setCode('');
    setWrongAttemptCount(count => count + 1);
  }

  const submit = (enteredCode: string) => signIn(enteredCode, {onError: handleError});

  return (
    <>
      <Column gap="xs">
        <CodeInput
          key={wrongAttemptCount}
          label={t('auth.code.label')}
          isInvalid={isInvalid}
          disabled={isPending || !hasAttemptsLeft}
          onChange={setCode}
          onFilled={submit}
        />
        {isInvalid && <FieldError message={hasAttemptsLeft ? getErrorMessage(error) : t('auth.code.attemptsUsed')} />}
      </Column>
      {canRetry && <FailureNotice title={t('auth.signIn.failed')} message={getErrorMessage(error)} />}
      <AppButton
        label={t(canRetry ? 'common.retry' : 'auth.signIn.submit')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={isPending}
        onPress={() => submit(code)}
      />
    </>
  );
}
