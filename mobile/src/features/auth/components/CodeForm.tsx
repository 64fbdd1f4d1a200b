import {MAX_SIGN_IN_CODE_ATTEMPTS, SIGN_IN_CODE_LENGTH} from '@postnook/domain/auth/credentials';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {CodeInput} from '@app/components/primitives/code-input';
import {Column} from '@app/components/primitives/layout';
import {FieldError} from '@app/components/primitives/text-field';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {useCodeSignInMutation} from '../hooks/useSessionMutations';
import {FailureNotice} from './FailureNotice';
import {ResendCodeButton} from './ResendCodeButton';

interface CodeFormProps {
  email: string;
  /** False when the user brings a code from an earlier request, so that a new one is offered at once. */
  wasJustSent: boolean;
  submitLabel: string;
  onSignedIn?: () => void;
}

/** Signs in with an e-mailed code, and offers a new one. */
export function CodeForm({wasJustSent, ...props}: CodeFormProps) {
  const [resendCount, setResendCount] = useState(0);
  return (
    <>
      <CodeAttemptForm key={resendCount} {...props} />
      <ResendCodeButton
        email={props.email}
        wasJustSent={wasJustSent}
        onSent={() => setResendCount(count => count + 1)}
      />
    </>
  );
}

function CodeAttemptForm({email, submitLabel, onSignedIn}: Omit<CodeFormProps, 'wasJustSent'>) {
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

  const submit = (enteredCode: string) => signIn(enteredCode, {onSuccess: onSignedIn, onError: handleError});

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
        label={canRetry ? t('common.retry') : submitLabel}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={isPending}
        onPress={() => submit(code)}
      />
    </>
  );
}
