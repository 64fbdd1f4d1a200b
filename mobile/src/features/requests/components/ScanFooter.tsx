import {isRequestUnresolved, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Notice} from '@app/components/primitives/notice';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {useSendScanMutation} from '../hooks/useSendScanMutation';

function FailureNotice({title, message}: {title: string; message: string}) {
  useAnnouncement(title);
  return <Notice tone="danger" icon={CircleAlert} title={title} message={message} />;
}

interface ScanFooterProps {
  request: ActionRequest;
  pageCount: number;
  sendMutation: ReturnType<typeof useSendScanMutation>;
}

/** The Send button, the progress of a send, or the reason why the pages are no longer needed. */
export function ScanFooter({request, pageCount, sendMutation}: ScanFooterProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mutate, isPending, error, uploadedCount} = sendMutation;

  if (!isRequestUnresolved(request)) {
    const {status, resolvedByName: name} = request;
    const title = status === 'cancelled' || !name ? t('requests.scan.cancelled') : t('requests.scan.answered', {name});
    return (
      <>
        <FailureNotice title={title} message={t('requests.scan.notNeeded')} />
        <AppButton label={t('requests.scan.leave')} onPress={navigation.goBack} />
      </>
    );
  }
  if (isPending) {
    const counts = {completedCount: uploadedCount, totalCount: pageCount};
    return <ProgressBar {...counts} label={t('requests.scan.uploading', counts)} />;
  }
  return (
    <>
      {error && <FailureNotice title={t('requests.scan.failed')} message={getErrorMessage(error)} />}
      <AppButton
        label={t('requests.scan.send', {count: pageCount})}
        icon={Send}
        disabled={pageCount === 0}
        requiresConnection
        onPress={mutate}
      />
    </>
  );
}
