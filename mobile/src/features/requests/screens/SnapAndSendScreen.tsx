import {isRequestUnresolved} from '@postnook/domain/requests/actionRequest';
import {MAX_SCAN_PAGE_COUNT} from '@postnook/domain/requests/scanLimits';
import {isEqual} from 'es-toolkit/predicate';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Notice} from '@app/components/primitives/notice';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {useActionRequestQuery} from '@app/features/packages/hooks/useItemDetailQueries';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useItemQuery} from '@app/hooks/useItemQuery';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {ScreenProps} from '@app/navigation/routes';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';
import {RequestedItem} from '../components/RequestedItem';
import {ScanPageCamera} from '../components/ScanPageCamera';
import {ScanPageCard} from '../components/ScanPageCard';
import {useRequesterName} from '../hooks/useRequesterName';
import {useScanPages} from '../hooks/useScanPages';
import {useSendScanMutation} from '../hooks/useSendScanMutation';

function FailureNotice({title, message}: {title: string; message: string}) {
  useAnnouncement(title);
  return <Notice tone="danger" icon={CircleAlert} title={title} message={message} />;
}

/** Completes a Snap and send request: photographs its pages, then lists them to check and send. */
export function SnapAndSendScreen({route, navigation}: ScreenProps<'SnapAndSend'>) {
  const {t} = useTranslation();
  const request = useActionRequestQuery(route.params.request.id).data ?? route.params.request;
  const item = useItemQuery(request.itemId).data;
  const name = useRequesterName(request);
  const {pages, setPage, removePage, movePage} = useScanPages();
  const sendMutation = useSendScanMutation(request.id, pages);
  // The page that the camera takes next, or `null` while the list shows.
  const [cameraIndex, setCameraIndex] = useState<number | null>(0);

  const pageKeys = pages.map(page => page.key);
  // After a lost response, the stored request shows that the pages were sent.
  const isSent = sendMutation.isSuccess || (pages.length > 0 && isEqual(request.resultPhotoKeys, pageKeys));
  const hasEnded = !isRequestUnresolved(request);
  const isEditable = !sendMutation.isPending && !hasEnded;

  const reportSuccess = useEffectEvent(() => {
    playHaptic('success');
    showToast('success', t('requests.result.snap_send'), t('requests.result.emailed', {name}));
  });
  useEffect(() => {
    if (isSent) reportSuccess();
  }, [isSent]);

  function capturePage(index: number, jpegBytes: Uint8Array): void {
    setPage(index, jpegBytes);
    // A retake returns to the list. So does a photo that was still being shrunk when the camera closed.
    setCameraIndex(current => (current === null || index < pages.length ? null : index + 1));
  }

  function renderFooter() {
    if (isSent) return null;
    if (hasEnded) {
      const {status, resolvedByName} = request;
      const isAnswered = resolvedByName !== null && status !== 'cancelled';
      const title = isAnswered ? t('requests.scan.answered', {name: resolvedByName}) : t('requests.scan.cancelled');
      return (
        <>
          <FailureNotice title={title} message={t('requests.scan.notNeeded')} />
          <AppButton label={t('requests.scan.leave')} onPress={navigation.goBack} />
        </>
      );
    }
    if (sendMutation.isPending) {
      const {uploadedCount: completedCount} = sendMutation;
      const counts = {completedCount, totalCount: pages.length};
      return <ProgressBar {...counts} label={t('requests.scan.uploading', counts)} />;
    }
    return (
      <>
        {sendMutation.error && (
          <FailureNotice title={t('requests.scan.failed')} message={getErrorMessage(sendMutation.error)} />
        )}
        <AppButton
          label={t('requests.scan.send', {count: pages.length})}
          icon={Send}
          disabled={pages.length === 0}
          requiresConnection
          onPress={() => sendMutation.mutate()}
        />
      </>
    );
  }

  return (
    <>
      {cameraIndex !== null && !hasEnded ? (
        <ScanPageCamera
          pages={pages}
          index={cameraIndex}
          onCapture={jpegBytes => capturePage(cameraIndex, jpegBytes)}
          onClose={() => (pages.length === 0 ? navigation.goBack() : setCameraIndex(null))}
        />
      ) : (
        <Screen title={t('requests.scan.title')} footer={renderFooter()}>
          <Card>
            <RequestedItem request={request} item={item} />
          </Card>
          {pages.length === 0 ? (
            <EmptyState icon={FileText} isCompact title={t('requests.scan.empty')} />
          ) : (
            <AppText variant="label" color="textSecondary">
              {t('requests.scan.summary', {name})}
            </AppText>
          )}
          {pages.map((page, index) => (
            <ScanPageCard
              key={page.key}
              uri={page.uri}
              index={index}
              pageCount={pages.length}
              disabled={!isEditable}
              onMove={newIndex => movePage(page, newIndex)}
              onRetake={() => setCameraIndex(index)}
              onRemove={() => removePage(page)}
            />
          ))}
          {pages.length < MAX_SCAN_PAGE_COUNT ? (
            <AppButton
              label={t('requests.scan.add')}
              icon={Plus}
              variant="secondary"
              disabled={!isEditable}
              onPress={() => setCameraIndex(pages.length)}
            />
          ) : (
            <Notice tone="info" icon={FileText} title={t('requests.scan.limit', {max: MAX_SCAN_PAGE_COUNT})} />
          )}
        </Screen>
      )}
      <UnsavedChangesGuard
        isDirty={pages.length > 0 && !hasEnded}
        isSaved={isSent}
        wording={t('requests.scan.unsent', {returnObjects: true})}
      />
    </>
  );
}
