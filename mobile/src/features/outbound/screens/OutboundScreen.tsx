import Images from 'lucide-react-native/icons/images';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {ConnectionBanner} from '@app/components/mailroom/connection-banner';
import {Row} from '@app/components/primitives/layout';
import {ShutterButton} from '@app/components/mailroom/shutter-button';
import {useServices} from '@app/hooks/contexts';
import {useCaptureActions} from '@app/hooks/useCaptureQueue';
import {useIsOnline} from '@app/hooks/useConnection';
import {useReaderWarmUp} from '@app/hooks/useReaderWarmUp';
import {useShutter} from '@app/hooks/useShutter';
import type {ScreenProps} from '@app/navigation/routes';
import {showErrorToast, showToast} from '@app/utils/toast';
import {CameraAction} from '../components/CameraAction';
import {MAX_DRAFT_COUNT, useDraftsQuery} from '../hooks/useDraftsQuery';

export function OutboundScreen({navigation}: ScreenProps<'Outbound'>) {
  const {t} = useTranslation();
  const {photos} = useServices();
  const {queuePhoto} = useCaptureActions();
  const isOnline = useIsOnline();
  const draftCount = useDraftsQuery().data?.length ?? 0;
  useReaderWarmUp();

  async function startDraft(uri: string): Promise<void> {
    const itemId = await queuePhoto(uri, {direction: 'outbound', batchId: null, location: null});
    if (isOnline) navigation.navigate('OutboundReview', {itemId});
    else showToast('info', t('outbound.camera.savedOffline'), t('outbound.camera.savedOfflineHint'));
  }

  async function pickPhoto(): Promise<void> {
    const [uri] = await photos.pickPhotos(1);
    if (uri) await startDraft(uri);
  }

  const {cameraRef, takePhoto, pendingCount} = useShutter();
  const total = draftCount < MAX_DRAFT_COUNT ? `${draftCount}` : `${MAX_DRAFT_COUNT}+`;

  return (
    <CameraScreen
      header={t('outbound.title')}
      banner={!isOnline && <ConnectionBanner />}
      hint={t('outbound.camera.hint')}
      cameraRef={cameraRef}
      onClose={() => navigation.goBack()}
    >
      <Row gap="xs">
        <CameraAction
          icon={Images}
          label={t('outbound.camera.library')}
          onPress={() => void pickPhoto().catch(showErrorToast)}
        />
        <ShutterButton onPress={() => void takePhoto(startDraft)} disabled={pendingCount > 0} />
        <CameraAction
          icon={Truck}
          label={draftCount > 0 ? t('outbound.waiting.withCount', {total}) : t('outbound.waiting.title')}
          isHighlighted={draftCount > 0}
          onPress={() => navigation.navigate('WaitingParcels')}
        />
      </Row>
    </CameraScreen>
  );
}
