import {zodResolver} from '@hookform/resolvers/zod';
import {forwardTrackingFormSchema} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useState, type PropsWithChildren} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TrackingNumberScanner} from '@app/components/mailroom/tracking-number-scanner';
import {ConfirmSheet, type ConfirmSheetProps} from '@app/components/primitives/confirm-sheet';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {FullScreenModal} from '@app/components/primitives/full-screen-modal';
import {IconButton} from '@app/components/primitives/icon-button';

interface ForwardSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  /** The scanner skips this number, because the old label is often still on the box. */
  inboundTrackingNumber: string | null | undefined;
  onConfirm: (tracking: Pick<Item, 'forwardTrackingNumber'>) => void;
}

/** Confirms a forward, with the new tracking number. The form is outside the sheet, so a dismissal keeps the number. */
export function ForwardSheet({
  inboundTrackingNumber,
  onConfirm,
  children,
  ...props
}: PropsWithChildren<ForwardSheetProps>) {
  const {t} = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const {control, handleSubmit, setValue} = useForm({
    resolver: zodResolver(forwardTrackingFormSchema),
    defaultValues: {forwardTrackingNumber: ''},
  });
  const stopScanning = () => setIsScanning(false);

  function acceptTrackingNumber(trackingNumber: string): void {
    setValue('forwardTrackingNumber', trackingNumber, {shouldValidate: true});
    stopScanning();
  }

  return (
    <>
      <ConfirmSheet
        {...props}
        isVisible={props.isVisible && !isScanning}
        onConfirm={handleSubmit(tracking => onConfirm(tracking))}
      >
        {children}
        <FormTextField
          control={control}
          name="forwardTrackingNumber"
          label={t('requests.tracking.label')}
          hint={t('requests.tracking.hint')}
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            <IconButton icon={ScanBarcode} label={t('requests.tracking.scan')} onPress={() => setIsScanning(true)} />
          }
        />
      </ConfirmSheet>
      {props.isVisible && isScanning && (
        <FullScreenModal onClose={stopScanning}>
          <TrackingNumberScanner
            title={t('requests.tracking.scan')}
            skipped={{trackingNumber: inboundTrackingNumber, hint: t('requests.tracking.oldLabel')}}
            formatChoice={text => t('requests.tracking.use', {text})}
            onScan={acceptTrackingNumber}
            onClose={stopScanning}
          />
        </FullScreenModal>
      )}
    </>
  );
}
