import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {useMembership} from '@app/hooks/contexts';
import {AuthPage} from '../components/AuthPage';
import {PasswordSteps} from '../components/PasswordSteps';

export function SetPasswordScreen({onDone}: {onDone: () => void}) {
  const {t} = useTranslation();
  const {organisation} = useMembership();
  return (
    <AuthPage
      icon={KeyRound}
      title={t('auth.password.title')}
      subtitle={t('auth.password.subtitle', {organisation: organisation.name})}
    >
      <PasswordSteps initialStep="newPassword" onSaved={onDone} />
      <AppButton label={t('auth.notNow')} variant="link" size="compact" onPress={onDone} />
    </AuthPage>
  );
}
