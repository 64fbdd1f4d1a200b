import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import type {ScreenProps} from '@app/navigation/routes';
import {AuthPage} from '../components/AuthPage';
import {CodeForm} from '../components/CodeForm';

export function SignInCodeScreen({navigation, route}: ScreenProps<'SignInCode'>) {
  const {t} = useTranslation();
  const {email, wasJustSent} = route.params;
  return (
    <AuthPage
      icon={MailCheck}
      title={t(wasJustSent ? 'auth.code.title' : 'auth.code.earlierTitle')}
      subtitle={t(wasJustSent ? 'auth.code.subtitle' : 'auth.code.earlierSubtitle', {email})}
      onBack={() => navigation.goBack()}
      footer={
        <AppText variant="label" color="textSecondary" align="center">
          {t('auth.code.notReceived')}
        </AppText>
      }
    >
      <CodeForm email={email} wasJustSent={wasJustSent} submitLabel={t('auth.signIn.submit')} />
    </AuthPage>
  );
}
