import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Notice} from '@app/components/primitives/notice';
import {useMembership} from '@app/hooks/contexts';
import {showErrorToast} from '@app/utils/toast';
import {useCodeRequestMutation} from '../hooks/useSessionMutations';
import {CodeForm} from './CodeForm';
import {CurrentPasswordForm} from './CurrentPasswordForm';
import {NewPasswordForm} from './NewPasswordForm';

type Step = 'currentPassword' | 'code' | 'newPassword';

/** Authenticates the signed-in user again, by password or e-mailed code, and then takes their new password. */
export function PasswordSteps({initialStep, onSaved}: {initialStep: Step; onSaved: () => void}) {
  const {t} = useTranslation();
  const {email} = useMembership().staffUser;
  const [step, setStep] = useState(initialStep);
  const {mutate: requestCode, isPending} = useCodeRequestMutation();
  const showNewPassword = () => setStep('newPassword');

  switch (step) {
    case 'currentPassword':
      return (
        <>
          <AppText color="textSecondary">{t('auth.password.changeIntroduction')}</AppText>
          <CurrentPasswordForm email={email} onSignedIn={showNewPassword} />
          <AppButton
            label={t('auth.password.useCode')}
            variant="link"
            size="compact"
            requiresConnection
            isLoading={isPending}
            onPress={() => requestCode(email, {onSuccess: () => setStep('code'), onError: showErrorToast})}
          />
        </>
      );
    case 'code':
      return (
        <>
          <Notice
            tone="info"
            icon={MailCheck}
            title={t('auth.code.title')}
            message={t('auth.password.codeSent', {email})}
          />
          <CodeForm email={email} wasJustSent submitLabel={t('auth.password.continue')} onSignedIn={showNewPassword} />
        </>
      );
    case 'newPassword':
      return <NewPasswordForm onSaved={onSaved} onSignInExpired={() => setStep('currentPassword')} />;
  }
}
