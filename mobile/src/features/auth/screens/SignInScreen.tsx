import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {WaitingPhotosNotice} from '@app/components/mailroom/waiting-photos-notice';
import {AppButton} from '@app/components/primitives/app-button';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {useOpenPrivacyPolicy} from '@app/hooks/useOpenPrivacyPolicy';
import {useSession} from '@app/hooks/useSession';
import type {ScreenProps} from '@app/navigation/routes';
import {AuthPage} from '../components/AuthPage';
import {CodeRequestForm} from '../components/CodeRequestForm';
import {PasswordSignInForm} from '../components/PasswordSignInForm';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {signOutReason} = useSession();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [method, setMethod] = useState<'password' | 'code'>('password');
  const [email, setEmail] = useState('');

  return (
    <AuthPage
      title={t('common.appName')}
      subtitle={t('auth.signIn.subtitle')}
      footer={
        <Row justify="center" wrap>
          <AppButton
            label={t('auth.contactSupport')}
            variant="link"
            size="compact"
            onPress={() => navigation.navigate('Support')}
          />
          <AppButton label={t('auth.privacyPolicy')} variant="link" size="compact" onPress={openPrivacyPolicy} />
        </Row>
      }
    >
      {signOutReason && (
        <Notice
          tone="warning"
          icon={LogOut}
          title={t('auth.signIn.signedOut')}
          message={t(`auth.signIn.signedOutMessage.${signOutReason}`)}
        />
      )}
      <SegmentedControl
        options={[
          {value: 'password', label: t('auth.signIn.passwordTab')},
          {value: 'code', label: t('auth.signIn.codeTab')},
        ]}
        value={method}
        onChange={setMethod}
      />
      {method === 'password' ? (
        <>
          <PasswordSignInForm initialEmail={email} onEmailChange={setEmail} />
          <AppButton
            label={t('auth.signIn.forgotPassword')}
            variant="link"
            size="compact"
            onPress={() => setMethod('code')}
          />
        </>
      ) : (
        <CodeRequestForm
          initialEmail={email}
          onEmailChange={setEmail}
          onEnterCode={parameters => navigation.navigate('SignInCode', parameters)}
        />
      )}
      <WaitingPhotosNotice />
    </AuthPage>
  );
}
