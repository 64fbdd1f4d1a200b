import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {Column} from '@app/components/primitives/layout';
import {FieldError} from '@app/components/primitives/text-field';
import {WaitingPhotosNotice} from '@app/components/mailroom/waiting-photos-notice';
import {AuthPage} from '@app/features/auth/components/AuthPage';
import {useRuntime} from '@app/hooks/contexts';
import {BIOMETRIC_ICONS} from '../biometricIcons';
import {useBiometricLock} from '../hooks/useBiometricLock';

export function LockScreen() {
  const {t} = useTranslation();
  const {sessionService} = useRuntime();
  const {lock, kind, settings, isPrompting, remainingAttemptCount} = useBiometricLock();
  const shownKind = kind ?? 'fingerprint';

  // Neither the keyboard nor Android's back button may reach the screens under the lock.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <AuthPage
      isCentered
      title={t('biometrics.lock.title')}
      subtitle={t(`biometrics.lock.subtitle.${shownKind}`)}
      footer={
        <>
          <AppButton
            label={t('biometrics.lock.unlock')}
            icon={BIOMETRIC_ICONS[shownKind]}
            isLoading={isPrompting}
            onPress={() => void lock.unlock()}
          />
          <AppButton
            label={t('biometrics.lock.useSignIn')}
            variant="link"
            onPress={() => void sessionService.signOut()}
          />
        </>
      }
    >
      {settings.failureCount > 0 && (
        <Column align="center">
          <FieldError message={t('biometrics.lock.attemptsLeft', {count: remainingAttemptCount})} />
        </Column>
      )}
      <WaitingPhotosNotice />
    </AuthPage>
  );
}
