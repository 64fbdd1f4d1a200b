import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';
import {useCaptures} from '@app/hooks/useCaptureQueue';

/** Warns, where the session has ended or is about to, of the photos that have not been uploaded. */
export function WaitingPhotosNotice() {
  const {t} = useTranslation();
  const count = useCaptures().length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudUpload}
      title={t('settings.signOut.waitingTitle', {count})}
      message={t('settings.signOut.waitingMessage')}
    />
  );
}
