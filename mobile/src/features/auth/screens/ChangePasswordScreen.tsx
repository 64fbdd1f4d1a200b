import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import type {ScreenProps} from '@app/navigation/routes';
import {PasswordSteps} from '../components/PasswordSteps';

export function ChangePasswordScreen({navigation}: ScreenProps<'ChangePassword'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.password.title')}>
      <PasswordSteps initialStep="currentPassword" onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
