import {MAX_SCAN_PAGE_COUNT} from '@postnook/domain/requests/scanLimits';
import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {ShutterRow} from '@app/features/intake/components/ShutterRow';
import {useServices} from '@app/hooks/contexts';
import {useShutter} from '@app/hooks/useShutter';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import type {ScanPage} from '../hooks/useScanPages';
import {useStyles} from './ScanPage.styles';

interface ScanPageCameraProps {
  pages: ScanPage[];
  /** The page that the next photo becomes. The page count adds one, and a lower index retakes one. */
  index: number;
  onCapture: (jpegBytes: Uint8Array) => void;
  onClose: () => void;
}

export function ScanPageCamera({pages, index, onCapture, onClose}: ScanPageCameraProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {photos} = useServices();
  const {cameraRef, takePhoto, pendingCount} = useShutter();
  const isShooting = pendingCount > 0;
  const isFull = index >= MAX_SCAN_PAGE_COUNT;
  const progress = t('requests.scan.progress', {count: pages.length, max: MAX_SCAN_PAGE_COUNT});
  const title = t(index < pages.length ? 'requests.scan.retake' : 'requests.scan.page', {number: index + 1});

  return (
    <CameraScreen
      header={isFull ? progress : title}
      hint={isFull ? t('requests.scan.limit', {max: MAX_SCAN_PAGE_COUNT}) : t('requests.scan.cameraHint')}
      cameraRef={cameraRef}
      onClose={onClose}
    >
      <Row accessible aria-label={progress} style={styles.tray}>
        {pages.length === 0 ? (
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('requests.scan.emptyList', {max: MAX_SCAN_PAGE_COUNT})}
          </AppText>
        ) : (
          <FlatList
            horizontal
            data={[...pages].reverse()}
            renderItem={({item: page}) => <Image source={page.uri} cachePolicy="none" style={styles.trayPage} />}
            showsHorizontalScrollIndicator={false}
            style={styles.trayList}
            contentContainerStyle={styles.trayContent}
          />
        )}
      </Row>
      <ShutterRow
        canShoot={!isShooting && !isFull}
        onShoot={() => void takePhoto(async uri => onCapture(await photos.shrinkPhoto(uri)))}
        doneButton={{label: t('common.done'), disabled: isShooting || pages.length === 0, onPress: onClose}}
      >
        <AppText
          variant="label"
          weight="bold"
          aria-hidden
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {t('requests.scan.shortProgress', {count: pages.length, max: MAX_SCAN_PAGE_COUNT})}
        </AppText>
      </ShutterRow>
    </CameraScreen>
  );
}
