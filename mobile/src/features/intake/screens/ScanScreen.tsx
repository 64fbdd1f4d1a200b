import {MAX_BATCH_SIZE} from '@postnook/domain/intake/batch';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {ConnectionBanner} from '@app/components/mailroom/connection-banner';
import {IconButton} from '@app/components/primitives/icon-button';
import {Row} from '@app/components/primitives/layout';
import {ShelfPickerSheet} from '@app/components/mailroom/shelf-picker';
import {ShutterButton} from '@app/components/mailroom/shutter-button';
import {Touchable} from '@app/components/primitives/touchable';
import {useServices} from '@app/hooks/contexts';
import {useCaptureActions} from '@app/hooks/useCaptureQueue';
import {useIsOnline, useIsServerResponding} from '@app/hooks/useConnection';
import {useReaderWarmUp} from '@app/hooks/useReaderWarmUp';
import {useShutter} from '@app/hooks/useShutter';
import type {ScreenProps} from '@app/navigation/routes';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {CaptureSheet} from '../components/CaptureSheet';
import {CaptureList} from '../components/CaptureList';
import {useBatchEntries} from '../hooks/useBatchEntries';
import {useLibraryImportMutation} from '../hooks/useLibraryImportMutation';
import {useMatchHaptics} from '../hooks/useMatchHaptics';
import {useStyles} from './ScanScreen.styles';

function ShelfButton({location, onPress}: {location: string | null; onPress: () => void}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Touchable
      label={location ? t('intake.scan.changeShelf', {shelf: location}) : t('intake.scan.chooseShelf')}
      onPress={onPress}
      style={useStyles().shelfButton}
    >
      <MapPin size={16} color={colors.accent} />
      <AppText weight="bold" color="onDark" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {location ? t('common.shelfName', {shelf: location}) : t('intake.scan.chooseShelf')}
      </AppText>
      <ChevronDown size={16} color={colors.onDark} />
    </Touchable>
  );
}

export function ScanScreen({navigation, route}: ScreenProps<'Scan'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {createId} = useServices();
  const isOnline = useIsOnline();
  const isServerResponding = useIsServerResponding();
  const [batchId] = useState(() => route.params?.batchId ?? createId());
  const [location, setLocation] = useState(route.params?.location ?? null);
  const [isShelfPickerVisible, setIsShelfPickerVisible] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const {entries} = useBatchEntries(batchId);
  const {queuePhoto} = useCaptureActions();
  const target = {direction: 'inbound', batchId, location} as const;
  const {cameraRef, takePhoto, pendingCount} = useShutter(uri => queuePhoto(uri, target));
  const libraryImport = useLibraryImportMutation(target);
  useMatchHaptics(entries);
  useReaderWarmUp();

  const freeCount = MAX_BATCH_SIZE - entries.length - pendingCount;
  const canAdd = freeCount > 0 && !libraryImport.isPending;
  const emptyHint = entries.length === 0 ? t('intake.scan.hint') : undefined;

  return (
    <>
      <CameraScreen
        cameraRef={cameraRef}
        onClose={() => navigation.goBack()}
        header={<ShelfButton location={location} onPress={() => setIsShelfPickerVisible(true)} />}
        banner={!(isOnline && isServerResponding) && <ConnectionBanner />}
        hint={freeCount <= 0 ? t('intake.scan.full') : emptyHint}
      >
        <CaptureList
          entries={entries}
          onSelect={setSelectedId}
          onAddByHand={() => navigation.navigate('ItemAdd', {batchId, location})}
        />
        <Row>
          <Row fill>
            <IconButton
              icon={Images}
              color="onDark"
              label={t('intake.scan.library')}
              disabled={!canAdd}
              onPress={() => libraryImport.mutate(freeCount)}
              style={styles.libraryButton}
            />
            <View
              accessible
              role="group"
              aria-label={t('intake.scan.progress', {count: entries.length, max: MAX_BATCH_SIZE})}
              style={styles.counter}
            >
              <AppText variant="title" color="onDark" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {entries.length}
              </AppText>
              <AppText variant="label" color="onDarkSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {t('intake.scan.ofMax', {max: MAX_BATCH_SIZE})}
              </AppText>
            </View>
          </Row>
          <ShutterButton onPress={takePhoto} disabled={!canAdd} />
          <Row fill justify="flex-end">
            <AppButton
              label={t('common.done')}
              variant="accent"
              disabled={entries.length === 0 || pendingCount > 0 || libraryImport.isPending}
              onPress={() => navigation.replace('BatchReview', {batchId})}
              style={styles.doneButton}
            />
          </Row>
        </Row>
      </CameraScreen>
      <ShelfPickerSheet
        isVisible={isShelfPickerVisible}
        onClose={() => setIsShelfPickerVisible(false)}
        value={location}
        onChange={setLocation}
      />
      <CaptureSheet entries={entries} selectedId={selectedId} onClose={() => setSelectedId(null)} />
    </>
  );
}
