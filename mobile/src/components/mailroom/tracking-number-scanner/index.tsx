import {MAX_LABEL_FIELD_LENGTHS} from '@postnook/domain/intake/callables';
import {getBarcodeNumber, isRoutingOrProductCode} from '@postnook/domain/tracking/barcodePayloads';
import {findTrackingNumbers} from '@postnook/domain/tracking/findTrackingNumbers';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {AppButton} from '@app/components/primitives/app-button';
import {useBarcodeScanner} from '@app/hooks/useBarcodeScanner';
import {formatTrackingSuffix} from '@app/utils/format';
import {playHaptic} from '@app/utils/haptics';

interface TrackingNumberScannerProps {
  title: string;
  /** A number that does not end the scan, and the hint that shows once it has been seen. */
  skipped?: {trackingNumber: string | null | undefined; hint: string};
  /** Returns the label of the button that accepts a barcode of no known format. */
  formatChoice: (suffix: string) => string;
  /** Called at most once. */
  onScan: (trackingNumber: string) => void;
  onClose: () => void;
}

/** A label carries several barcodes, so only a known tracking number ends the scan. Any other is offered as a choice. */
export function TrackingNumberScanner({title, skipped, formatChoice, onScan, onClose}: TrackingNumberScannerProps) {
  const {t} = useTranslation();
  const [hint, setHint] = useState<string>(t('search.scanner.hint'));
  const [unknownCode, setUnknownCode] = useState<string | null>(null);
  const isFinishedRef = useRef(false);

  function finishScan(trackingNumber: string): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    playHaptic('success');
    onScan(trackingNumber);
  }

  function acceptBarcode(text: string): boolean {
    const [known] = findTrackingNumbers(text);
    const number = known?.trackingNumber ?? getBarcodeNumber(text);
    if (number === skipped?.trackingNumber) {
      setHint(skipped.hint);
      return false;
    }
    if (known) finishScan(number);
    else if (number.length <= MAX_LABEL_FIELD_LENGTHS.trackingNumber && !isRoutingOrProductCode(text)) {
      setUnknownCode(number);
    }
    return known !== undefined;
  }

  const scannerProps = useBarcodeScanner(acceptBarcode, useRef(null));

  return (
    <CameraScreen header={title} hint={hint} onClose={onClose} {...scannerProps}>
      {unknownCode ? (
        <AppButton label={formatChoice(formatTrackingSuffix(unknownCode))} onPress={() => finishScan(unknownCode)} />
      ) : null}
      <AppButton label={t('search.scanner.type')} icon={Keyboard} variant="secondary" onPress={onClose} />
    </CameraScreen>
  );
}
