import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeButton} from '@app/components/primitives/notice';
import {getErrorMessage} from '@app/i18n/getErrorMessage';

/** The shelves stay usable without their counts. */
export function CountsErrorNotice({error, onRetry}: {error: Error; onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <Notice tone="warning" icon={CloudAlert} title={t('shelves.countsFailed')} message={getErrorMessage(error)}>
      <NoticeButton label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
