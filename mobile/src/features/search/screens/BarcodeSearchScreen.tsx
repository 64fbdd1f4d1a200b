import {MAX_LABEL_FIELD_LENGTHS} from '@postnook/domain/intake/callables';
import {identifyTrackingNumber} from '@postnook/domain/tracking/identifyTrackingNumber';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {useBarcodeScanner} from '@app/hooks/useBarcodeScanner';
import type {ScreenProps} from '@app/navigation/routes';
import {formatTrackingSuffix} from '@app/utils/format';
import {playHaptic} from '@app/utils/haptics';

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

  function acceptBarcode(text: string): boolean {
    const identification = identifyTrackingNumber(text);
    if (identification) searchTrackingNumber(identification.trackingNumber);
    else if (text.length <= MAX_LABEL_FIELD_LENGTHS.trackingNumber) setUnknownCode(text);
    return identification !== null;
  }

  const scannerProps = useBarcodeScanner(acceptBarcode, useRef(null));

  return (
    <CameraScreen
      header={t('search.scanBarcode')}
      hint={t('search.scanner.hint')}
      onClose={navigation.goBack}
      {...scannerProps}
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
