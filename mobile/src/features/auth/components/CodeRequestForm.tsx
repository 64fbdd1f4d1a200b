import {zodResolver} from '@hookform/resolvers/zod';
import {requestSignInCodeCallable} from '@postnook/domain/auth/callables';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {EMAIL_INPUT_PROPS} from '../emailInputProps';
import {useCodeRequestMutation} from '../hooks/useSessionMutations';
import type {AuthRoutes} from '../routes';
import {FailureNotice} from './FailureNotice';

const formSchema = requestSignInCodeCallable.request.pick({email: true});

interface CodeRequestFormProps {
  initialEmail: string;
  onEmailChange: (email: string) => void;
  onEnterCode: (parameters: AuthRoutes['SignInCode']) => void;
}

export function CodeRequestForm({initialEmail, onEmailChange, onEnterCode}: CodeRequestFormProps) {
  const {t} = useTranslation();
  const {mutate: requestCode, isPending, error} = useCodeRequestMutation();
  const {control, handleSubmit} = useForm({resolver: zodResolver(formSchema), defaultValues: {email: initialEmail}});
  const submit = handleSubmit(({email}) =>
    requestCode(email, {onSuccess: () => onEnterCode({email, wasJustSent: true})}),
  );

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.signIn.email')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        hint={t('auth.signIn.codeHint')}
        autoComplete="email"
        enterKeyHint="send"
        onChangeText={onEmailChange}
        onSubmitEditing={() => void submit()}
      />
      {error && <FailureNotice title={t('auth.signIn.sendFailed')} message={getErrorMessage(error)} />}
      <AppButton label={t(error ? 'common.retry' : 'auth.signIn.sendCode')} onPress={submit} isLoading={isPending} />
      <AppButton
        label={t('auth.signIn.haveCode')}
        variant="link"
        size="compact"
        onPress={handleSubmit(({email}) => onEnterCode({email, wasJustSent: false}))}
      />
    </>
  );
}
