import {isRequestUnresolved} from '@postnook/domain/requests/actionRequest';
import {MAX_SCAN_PAGE_COUNT} from '@postnook/domain/requests/scanLimits';
import {isEqual} from 'es-toolkit/predicate';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Notice} from '@app/components/primitives/notice';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {useActionRequestQuery} from '@app/features/packages/hooks/useItemDetailQueries';
import {useRuntime} from '@app/hooks/contexts';
import {useItemQuery} from '@app/hooks/useItemQuery';
import type {ScreenProps} from '@app/navigation/routes';
import type {DraftPage} from '@app/services/scanDrafts';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';
import {RequestedItem} from '../components/RequestedItem';
import {ScanFooter} from '../components/ScanFooter';
import {ScanPageCamera} from '../components/ScanPageCamera';
import {ScanPageCard} from '../components/ScanPageCard';
import {useRequesterName} from '../hooks/useRequesterName';
import {useDraftPages, useScanPages} from '../hooks/useScanPages';
import {useSendScanMutation} from '../hooks/useSendScanMutation';

function ScanEditor({route, navigation, draftPages}: ScreenProps<'SnapAndSend'> & {draftPages: DraftPage[]}) {
  const {t} = useTranslation();
  const {scanDrafts} = useRuntime();
  const request = useActionRequestQuery(route.params.request.id).data ?? route.params.request;
  const item = useItemQuery(request.itemId).data;
  const name = useRequesterName(request);
  const {pages, setPage, removePage, movePage} = useScanPages(draftPages);
  const sendMutation = useSendScanMutation(request.id, pages);
  // The page that the camera takes next, or `null` while the list shows.
  const [cameraIndex, setCameraIndex] = useState(draftPages.length > 0 ? null : 0);

  const pageKeys = pages.map(page => page.key);
  // After a lost response, the stored request shows that the pages were sent.
  const isSent = sendMutation.isSuccess || (pages.length > 0 && isEqual(request.resultPhotoKeys, pageKeys));
  const hasEnded = !isRequestUnresolved(request);
  const isEditable = !sendMutation.isPending && !hasEnded;

  const isDraft = !isSent && !hasEnded;
  useEffect(() => {
    void scanDrafts.savePages(request.id, isDraft ? pages : []);
  }, [scanDrafts, request.id, isDraft, pages]);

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
        <Screen
          title={t('requests.scan.title')}
          footer={!isSent && <ScanFooter request={request} pageCount={pages.length} sendMutation={sendMutation} />}
        >
          <Card>
            <RequestedItem request={request} item={item} />
          </Card>
          {draftPages.length > 0 && pages.length > 0 && !hasEnded && (
            <Notice tone="info" icon={FileText} title={t('requests.scan.restored')} />
          )}
          {pages.length === 0 && <EmptyState icon={FileText} isCompact title={t('requests.scan.empty')} />}
          {pages.length > 0 && !hasEnded && (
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
        onDiscard={() => void scanDrafts.savePages(request.id, [])}
        wording={t('requests.scan.unsent', {returnObjects: true})}
      />
    </>
  );
}

/** Completes a Snap and send request: photographs its pages, then lists them to check and send. */
export function SnapAndSendScreen(props: ScreenProps<'SnapAndSend'>) {
  const draftPages = useDraftPages(props.route.params.request.id);
  return draftPages ? <ScanEditor {...props} draftPages={draftPages} /> : null;
}
