import {MAX_LABEL_FIELD_LENGTHS} from '@postnook/domain/intake/callables';
import {identifyTrackingNumber} from '@postnook/domain/tracking/identifyTrackingNumber';
import type {BarcodeType} from 'expo-camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import type {ScreenProps} from '@app/navigation/routes';
import {formatTrackingSuffix} from '@app/utils/format';
import {playHaptic} from '@app/utils/haptics';

const BARCODE_TYPES: BarcodeType[] = ['code128', 'code39', 'itf14', 'datamatrix', 'pdf417', 'aztec', 'qr'];

/** A label carries several barcodes, so only a known tracking number ends the scan. Any other is offered as a choice. */
export function BarcodeSearchScreen({navigation}: ScreenProps<'BarcodeSearch'>) {
  const {t} = useTranslation();
  const [unknownCode, setUnknownCode] = useState<string | null>(null);
  const isFinishedRef = useRef(false);

  function searchTrackingNumber(trackingNumber: string): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    playHaptic('success');
    navigation.popTo('Search', {trackingNumber, scannedAt: Date.now()});
  }

  function handleBarcode(text: string): void {
    const identification = identifyTrackingNumber(text);
    if (identification) searchTrackingNumber(identification.trackingNumber);
    else if (text.length <= MAX_LABEL_FIELD_LENGTHS.trackingNumber) setUnknownCode(text);
  }

  return (
    <CameraScreen
      header={t('search.scanBarcode')}
      hint={t('search.scanner.hint')}
      barcodeTypes={BARCODE_TYPES}
      onBarcode={handleBarcode}
      onClose={navigation.goBack}
    >
      {unknownCode ? (
        <AppButton
          label={t('search.scanner.searchFor', {text: formatTrackingSuffix(unknownCode)})}
          onPress={() => searchTrackingNumber(unknownCode)}
        />
      ) : null}
      <AppButton label={t('search.scanner.type')} icon={Keyboard} variant="secondary" onPress={navigation.goBack} />
    </CameraScreen>
  );
}
