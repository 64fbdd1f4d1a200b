import {matchesCode, readBarcodeCode, type ItemCode} from '@postnook/domain/shelves/itemCode';
import {SECOND_MS} from '@postnook/domain/shared/time';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {AppButton} from '@app/components/primitives/app-button';
import {Column} from '@app/components/primitives/layout';
import {useBarcodeScanner} from '@app/hooks/useBarcodeScanner';
import type {ScreenProps} from '@app/navigation/routes';
import {playHaptic} from '@app/utils/haptics';
import {CheckProgress} from '../components/CheckProgress';
import {CodeResult} from '../components/CodeResult';
import {useStyles} from '../components/styles';
import {useShelfCheck} from '../hooks/useShelfCheck';

/** A barcode counts again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2 * SECOND_MS;

export function ShelfScanScreen({route, navigation}: ScreenProps<'ShelfScan'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {reference, check} = useShelfCheck(route.params);
  const [lastCode, setLastCode] = useState<ItemCode | null>(null);
  const lastSeenTimesRef = useRef(new Map<ItemCode['value'], number>());

  function acceptBarcode(payload: string): boolean {
    const code = check && readBarcodeCode(payload, check.items);
    if (!code) return false;
    const isStillInView = Date.now() - (lastSeenTimesRef.current.get(code.value) ?? 0) < RESCAN_DELAY_MS;
    lastSeenTimesRef.current.set(code.value, Date.now());
    if (isStillInView) return true;

    check.enterCode(code);
    setLastCode(code);
    playHaptic(check.items.filter(item => matchesCode(item, code)).length === 1 ? 'success' : 'failure');
    return true;
  }

  const scannerProps = useBarcodeScanner(acceptBarcode, useRef(null));

  return (
    <CameraScreen
      header={t('shelves.check.title', {shelf: reference.shelf})}
      hint={lastCode ? undefined : t('shelves.scanner.hint')}
      onClose={navigation.goBack}
      overlay={
        check && lastCode && <CodeResult key={lastCode.value} check={check} code={lastCode} style={styles.scanResult} />
      }
      {...scannerProps}
    >
      <Column gap="md">
        {check && <CheckProgress check={check} />}
        <AppButton label={t('common.done')} onPress={navigation.goBack} />
      </Column>
    </CameraScreen>
  );
}
