import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Notice} from '@app/components/primitives/notice';
import {AuthPage} from '@app/features/auth/components/AuthPage';
import {BIOMETRIC_ICONS} from '../biometricIcons';
import {useBiometricSettingMutation} from '../hooks/useBiometricLock';

interface BiometricOfferScreenProps {
  kind: keyof typeof BIOMETRIC_ICONS;
  onDeclined: () => void;
}

export function BiometricOfferScreen({kind, onDeclined}: BiometricOfferScreenProps) {
  const {t} = useTranslation();
  const {mutate: setEnabled, isPending} = useBiometricSettingMutation();

  function declineOffer() {
    setEnabled(false);
    onDeclined();
  }

  return (
    <AuthPage
      isCentered
      icon={BIOMETRIC_ICONS[kind]}
      title={t(`biometrics.offer.title.${kind}`)}
      subtitle={t('biometrics.offer.subtitle')}
      footer={
        <>
          <AppButton label={t('biometrics.offer.accept')} isLoading={isPending} onPress={() => setEnabled(true)} />
          <AppButton label={t('auth.notNow')} variant="link" disabled={isPending} onPress={declineOffer} />
        </>
      }
    >
      <Notice
        tone="info"
        icon={Users}
        title={t('biometrics.offer.sharedTitle')}
        message={t('biometrics.offer.sharedMessage')}
      />
    </AuthPage>
  );
}
