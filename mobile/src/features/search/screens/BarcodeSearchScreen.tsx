import {useTranslation} from 'react-i18next';
import {TrackingNumberScanner} from '@app/components/mailroom/tracking-number-scanner';
import type {ScreenProps} from '@app/navigation/routes';

export function BarcodeSearchScreen({navigation}: ScreenProps<'BarcodeSearch'>) {
  const {t} = useTranslation();
  return (
    <TrackingNumberScanner
      title={t('search.scanBarcode')}
      formatChoice={text => t('search.scanner.searchFor', {text})}
      onScan={trackingNumber => navigation.popTo('Search', {trackingNumber, scannedAt: Date.now()})}
      onClose={navigation.goBack}
    />
  );
}
