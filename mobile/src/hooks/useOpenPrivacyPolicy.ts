import {openURL} from 'expo-linking';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/utils/toast';
import {useServices} from './contexts';

/** A managed phone may have no browser, so a failure shows the address. */
export function useOpenPrivacyPolicy(): () => void {
  const {t} = useTranslation();
  const {privacyPolicyUrl} = useServices();
  return () =>
    void openURL(privacyPolicyUrl).catch(() => showToast('error', t('auth.linkNotOpened'), privacyPolicyUrl));
}
