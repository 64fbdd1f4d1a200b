import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Notice} from '@app/components/primitives/notice';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {useSession} from '@app/hooks/useSession';
import type {ScreenProps} from '@app/navigation/routes';
import {AuthPage} from '../components/AuthPage';
import {CodeRequestForm} from '../components/CodeRequestForm';
import {PasswordSignInForm} from '../components/PasswordSignInForm';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {signOutReason} = useSession();
  const [method, setMethod] = useState<'password' | 'code'>('password');
  const [email, setEmail] = useState('');

  return (
    <AuthPage
      title={t('common.appName')}
      subtitle={t('auth.signIn.subtitle')}
      footer={
        <AppButton
          label={t('auth.contactSupport')}
          icon={LifeBuoy}
          variant="link"
          size="compact"
          onPress={() => navigation.navigate('Support')}
        />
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
          onSent={address => navigation.navigate('SignInCode', {email: address})}
        />
      )}
    </AuthPage>
  );
}
