import {parseQrPayload, type QrPayload} from '@postnook/domain/pickups/qrPayload';
import {isRoutingOrProductCode} from '@postnook/domain/tracking/barcodePayloads';
import {findCertainTrackingNumbers} from '@postnook/domain/tracking/findTrackingNumbers';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useRef, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {Notice} from '@app/components/primitives/notice';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {ID_CARD_BARCODE_TYPES} from '@app/utils/barcodeTypes';
import {playHaptic} from '@app/utils/haptics';

interface QrScannerProps {
  title: string;
  isRecipientAccepted: (recipientId: string) => boolean;
  /** Shows for a pickup code whose recipient is not accepted. */
  rejectedRecipientMessage: string;
  ignoredCode?: string;
  /** Called once, for the first accepted code. */
  onScan: (payload: QrPayload) => void;
  /** Lets the scanner read ID cards too. Returns whether `text` is a known ID, which ends the scan. */
  acceptIdCard?: (text: string) => boolean;
  onClose: () => void;
}

function isParcelBarcode(text: string): boolean {
  return findCertainTrackingNumbers(text).length > 0 || isRoutingOrProductCode(text);
}

export function QrScanner({
  title,
  isRecipientAccepted,
  rejectedRecipientMessage,
  ignoredCode,
  onScan,
  acceptIdCard,
  onClose,
  children,
}: PropsWithChildren<QrScannerProps>) {
  const {t} = useTranslation();
  const hasScannedRef = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);

  function handleBarcode(text: string): void {
    if (hasScannedRef.current) return;
    const payload = parseQrPayload(text);
    if (payload && payload.code === ignoredCode) return;
    if (payload && isRecipientAccepted(payload.recipientId)) {
      hasScannedRef.current = true;
      onScan(payload);
      return;
    }
    if (!payload && acceptIdCard?.(text)) {
      hasScannedRef.current = true;
      return;
    }
    // The parcels on the counter pass through the camera's view, which is not an error.
    if (!payload && isParcelBarcode(text)) return;
    const message = payload
      ? rejectedRecipientMessage
      : t(acceptIdCard ? 'people.unknownCard' : 'pickup.scanner.notPickupCode');
    if (message !== errorMessage) playHaptic('failure');
    setErrorMessage(message);
  }

  return (
    <CameraScreen
      header={title}
      hint={t(acceptIdCard ? 'people.scannerHint' : 'pickup.scanner.hint')}
      barcodeTypes={acceptIdCard ? ID_CARD_BARCODE_TYPES : ['qr']}
      onBarcode={handleBarcode}
      onClose={onClose}
    >
      {errorMessage && <Notice tone="danger" icon={CircleAlert} title={errorMessage} />}
      {children}
    </CameraScreen>
  );
}
