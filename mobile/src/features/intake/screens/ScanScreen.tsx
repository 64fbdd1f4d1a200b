import {MAX_BATCH_SIZE} from '@postnook/domain/intake/batch';
import {useKeepAwake} from 'expo-keep-awake';
import Images from 'lucide-react-native/icons/images';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {ConnectionBanner} from '@app/components/mailroom/connection-banner';
import {ShelfPickerSheet} from '@app/components/mailroom/shelf-picker';
import {IconButton} from '@app/components/primitives/icon-button';
import {useServices} from '@app/hooks/contexts';
import {useCaptureActions} from '@app/hooks/useCaptureQueue';
import {useIsOnline, useIsServerResponding} from '@app/hooks/useConnection';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {useReaderWarmUp} from '@app/hooks/useReaderWarmUp';
import {useShutter} from '@app/hooks/useShutter';
import type {ScreenProps} from '@app/navigation/routes';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {joinParts} from '@app/utils/format';
import type {BatchEntry} from '../batchEntries';
import {CaptureList} from '../components/CaptureList';
import {CaptureSheet} from '../components/CaptureSheet';
import {DamageNoteSheet} from '../components/DamageNoteSheet';
import {DamagePanel} from '../components/DamagePanel';
import {MarkChips} from '../components/MarkChips';
import {ParcelCard} from '../components/ParcelCard';
import {ScanHeader} from '../components/ScanHeader';
import {ShutterRow} from '../components/ShutterRow';
import {useAutoCapture} from '../hooks/useAutoCapture';
import {useBatchEntries} from '../hooks/useBatchEntries';
import {useEntryEditor} from '../hooks/useEntryEditor';
import {useLibraryImportMutation} from '../hooks/useLibraryImportMutation';
import {useMatchHaptics} from '../hooks/useMatchHaptics';
import {useScanPreferences} from '../hooks/useScanPreferences';

export function ScanScreen({navigation, route}: ScreenProps<'Scan'>) {
  const {t} = useTranslation();
  const {createId} = useServices();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const isServerResponding = useIsServerResponding();
  const {location, setLocation, isAutoCaptureOn} = useScanPreferences();
  const mailroomLabel = useMailroomLabel();
  const [batchId] = useState(() => route.params?.batchId ?? createId());
  const [isShelfPickerVisible, setIsShelfPickerVisible] = useState(false);
  const [isNoteSheetVisible, setIsNoteSheetVisible] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [damagedId, setDamagedId] = useState<string | null>(null);

  const {entries} = useBatchEntries(batchId);
  const {queuePhoto} = useCaptureActions();
  const {getDetails, editEntry, addDamagePhoto, isSaving} = useEntryEditor();
  const target = {direction: 'inbound', batchId, location} as const;
  const libraryImport = useLibraryImportMutation(target);
  const shutter = useShutter();
  const isShooting = shutter.pendingCount > 0;
  const damagedEntry = entries.find(({id}) => id === damagedId);
  // During a shot the package in hand has no entry yet, and the one before must not get its marks or lend its number.
  const currentEntry = damagedEntry ?? (isShooting ? undefined : entries.at(-1));
  const freeCount = MAX_BATCH_SIZE - entries.length - shutter.pendingCount;
  const canAdd = freeCount > 0 && !libraryImport.isPending;

  const {cameraProps, takeLabelPhoto, releaseBarcodes} = useAutoCapture({
    shutter,
    entries,
    isEnabled: isAutoCaptureOn && canAdd && !damagedEntry && !isShelfPickerVisible && selectedId === null,
    onPhoto: (uri, details) => queuePhoto(uri, target, details),
  });
  useMatchHaptics(entries);
  useReaderWarmUp();
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});

  function getHint(): string | undefined {
    if (damagedEntry) return t('intake.damage.hint');
    if (freeCount <= 0) return t('intake.scan.full');
    if (entries.length === 0)
      return joinParts(mailroomLabel, t(isAutoCaptureOn ? 'intake.scan.autoHint' : 'intake.scan.hint'));
  }

  function markDamaged(entry: BatchEntry): void {
    if (!getDetails(entry).isDamaged) editEntry(entry, {isDamaged: true});
    setDamagedId(entry.id);
  }

  const labelPanel = (
    <>
      <MarkChips
        details={currentEntry && getDetails(currentEntry)}
        onEdit={edits => currentEntry && editEntry(currentEntry, edits)}
        onDamaged={() => currentEntry && markDamaged(currentEntry)}
      />
      <CaptureList entries={entries} onSelect={setSelectedId} />
      <ShutterRow
        canShoot={canAdd}
        onShoot={takeLabelPhoto}
        doneButton={{
          label: entries.length > 0 && !isNarrow ? t('intake.scan.done', {count: entries.length}) : t('common.done'),
          accessibilityLabel: t('common.done'),
          disabled: entries.length === 0 || isShooting || isSaving || libraryImport.isPending,
          onPress: () => navigation.replace('BatchReview', {batchId}),
        }}
      >
        <IconButton
          icon={Images}
          color="onDark"
          label={t('intake.scan.library')}
          disabled={!canAdd}
          onPress={() => libraryImport.mutate(freeCount)}
        />
        <IconButton
          icon={PenLine}
          color="onDark"
          label={t('intake.scan.addByHand')}
          disabled={!canAdd}
          onPress={() => navigation.navigate('ItemAdd', {batchId, location})}
        />
      </ShutterRow>
    </>
  );

  return (
    <>
      <CameraScreen
        {...cameraProps}
        isZoomed={false}
        onClose={() => (damagedEntry ? setDamagedId(null) : navigation.goBack())}
        header={damagedEntry ? t('common.damaged') : <ScanHeader onChooseShelf={() => setIsShelfPickerVisible(true)} />}
        banner={!(isOnline && isServerResponding) && <ConnectionBanner />}
        hint={getHint()}
        overlay={
          currentEntry && (
            <ParcelCard
              key={currentEntry.id}
              entry={currentEntry}
              details={getDetails(currentEntry)}
              onMove={shelf => editEntry(currentEntry, {location: shelf})}
            />
          )
        }
      >
        {!damagedEntry && labelPanel}
        {damagedEntry && (
          <DamagePanel
            entry={damagedEntry}
            details={getDetails(damagedEntry)}
            isShooting={isShooting}
            onShoot={() => void shutter.takePhoto(uri => addDamagePhoto(damagedEntry, uri))}
            onEdit={edits => editEntry(damagedEntry, edits)}
            onWriteNote={() => setIsNoteSheetVisible(true)}
            onClose={() => setDamagedId(null)}
          />
        )}
      </CameraScreen>
      <ShelfPickerSheet
        isVisible={isShelfPickerVisible}
        onClose={() => setIsShelfPickerVisible(false)}
        value={location}
        onChange={setLocation}
      />
      {damagedEntry && (
        <DamageNoteSheet
          isVisible={isNoteSheetVisible}
          onClose={() => setIsNoteSheetVisible(false)}
          note={getDetails(damagedEntry).damageNote}
          onSave={damageNote => editEntry(damagedEntry, {damageNote})}
        />
      )}
      <CaptureSheet
        entries={entries}
        selectedId={selectedId}
        onClose={() => setSelectedId(null)}
        onRemoved={releaseBarcodes}
      />
    </>
  );
}
