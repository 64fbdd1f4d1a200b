import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppText} from '@app/components/primitives/app-text';
import type {ScreenProps} from '@app/navigation/routes';
import {PasswordSteps} from '../components/PasswordSteps';

export function ChangePasswordScreen({navigation}: ScreenProps<'ChangePassword'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.password.title')}>
      <AppText color="textSecondary">{t('auth.password.changeIntroduction')}</AppText>
      <PasswordSteps initialStep="currentPassword" onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
