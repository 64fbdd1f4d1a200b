import {openURL} from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/primitives/icon-button';
import {showToast} from '@app/utils/toast';

/** A comma makes the dialler pause before the extension. */
function getCallUrl(phone: string): string {
  return `tel:${phone.replace(/x|ext/i, ',').replace(/[^\d+,]/g, '')}`;
}

export function CallButton({name, phone}: {name: string; phone: string}) {
  const {t} = useTranslation();
  const startCall = () =>
    void openURL(getCallUrl(phone)).catch(() => showToast('error', t('people.callFailed'), phone));
  return <IconButton icon={Phone} color="accentText" label={t('people.call', {name})} onPress={startCall} />;
}
