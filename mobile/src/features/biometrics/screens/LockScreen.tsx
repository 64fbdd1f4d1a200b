import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard} from 'react-native';
import {WaitingPhotosNotice} from '@app/components/mailroom/waiting-photos-notice';
import {AppButton} from '@app/components/primitives/app-button';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {Column} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {SheetHost} from '@app/components/primitives/sheet/SheetHost';
import {FieldError} from '@app/components/primitives/text-field';
import {AuthPage} from '@app/features/auth/components/AuthPage';
import {SignOutSheet} from '@app/features/auth/components/SignOutSheet';
import {useMembership} from '@app/hooks/contexts';
import {BIOMETRIC_ICONS} from '../biometricIcons';
import {useBiometricLock} from '../hooks/useBiometricLock';

export function LockScreen() {
  const {t} = useTranslation();
  const {staffUser, organisation} = useMembership();
  const [isConfirming, setIsConfirming] = useState(false);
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
    <SheetHost>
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
            <AppButton label={t('biometrics.lock.useSignIn')} variant="link" onPress={() => setIsConfirming(true)} />
          </>
        }
      >
        <ListCard>
          <ListRow
            title={staffUser.displayName}
            subtitle={organisation.name}
            leading={<Avatar name={staffUser.displayName} size={48} isProminent />}
          />
        </ListCard>
        {settings.failureCount > 0 && (
          <Column align="center">
            <FieldError message={t('biometrics.lock.attemptsLeft', {count: remainingAttemptCount})} />
          </Column>
        )}
        {!isConfirming && <WaitingPhotosNotice />}
      </AuthPage>
      <SignOutSheet isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </SheetHost>
  );
}
