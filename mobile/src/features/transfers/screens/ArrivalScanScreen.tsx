import type {Item} from '@postnook/domain/items/item';
import {SECOND_MS} from '@postnook/domain/shared/time';
import {getBarcodeNumber} from '@postnook/domain/tracking/barcodePayloads';
import {findTrackingNumbers} from '@postnook/domain/tracking/findTrackingNumbers';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Notice} from '@app/components/primitives/notice';
import {useBarcodeScanner} from '@app/hooks/useBarcodeScanner';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import type {ScreenProps} from '@app/navigation/routes';
import {useTransferItemsMutation} from '../hooks/useTransferItemsMutation';
import {useTransfersQuery} from '../hooks/useTransfersQuery';

/** The camera reports a barcode many times a second. One whose package is still in transit after this is sent again. */
const RESCAN_DELAY_MS = 5 * SECOND_MS;

function findItemsByBarcode(items: Item[], text: string): Item[] {
  const numbers = [getBarcodeNumber(text), ...findTrackingNumbers(text).map(({trackingNumber}) => trackingNumber)];
  return items.filter(({trackingNumber}) => trackingNumber && numbers.includes(trackingNumber));
}

/** Marks each incoming package as arrived when its barcode is in view. It creates no item. */
export function ArrivalScanScreen({navigation, route}: ScreenProps<'ArrivalScan'>) {
  const {t} = useTranslation();
  const mailroomId = useCurrentMailroom().id;
  const {data: items = []} = useTransfersQuery('incoming');
  const {transferItems} = useTransferItemsMutation();
  const scannedRef = useRef(new Map<string, {item: Item; scannedAt: number}>());
  const [isUnknown, setIsUnknown] = useState(false);

  function acceptBarcode(text: string): boolean {
    const scans = scannedRef.current;
    const [item] = findItemsByBarcode(items, text);
    const [scannedItem] = findItemsByBarcode(
      [...scans.values()].map(scan => scan.item),
      text,
    );
    if (!item && !scannedItem) {
      // A label's other barcodes, such as its routing code, say nothing about the package.
      if (findTrackingNumbers(text).length > 0) setIsUnknown(true);
      return false;
    }

    setIsUnknown(false);
    const scannedAt = Date.now();
    if (item && scannedAt - (scans.get(item.id)?.scannedAt ?? 0) > RESCAN_DELAY_MS) {
      scans.set(item.id, {item, scannedAt});
      transferItems([item], {action: 'receive', mailroomId, location: route.params.location});
    }
    return true;
  }

  const scannerProps = useBarcodeScanner(acceptBarcode, useRef(null));

  return (
    <CameraScreen
      header={t('transfers.scanner.open')}
      hint={t('transfers.scanner.hint')}
      onClose={navigation.goBack}
      {...scannerProps}
    >
      {isUnknown && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('transfers.scanner.unknown')}
          message={t('transfers.scanner.unknownHint')}
        />
      )}
      <AppText weight="bold" align="center" aria-live="polite">
        {t('transfers.scanner.remaining', {count: items.length})}
      </AppText>
      <AppButton label={t('common.done')} onPress={navigation.goBack} />
    </CameraScreen>
  );
}
