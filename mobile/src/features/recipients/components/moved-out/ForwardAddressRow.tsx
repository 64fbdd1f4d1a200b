import type {Recipient} from '@postnook/domain/recipients/recipient';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Sheet} from '@app/components/primitives/sheet';
import {useIsOnline} from '@app/hooks/useConnection';
import {useArchiveForm} from '../../hooks/useArchiveForm';

export function ForwardAddressField({control}: Pick<ReturnType<typeof useArchiveForm>, 'control'>) {
  const {t} = useTranslation();
  return (
    <FormTextField
      control={control}
      name="forwardAddress"
      label={t('recipientStatus.movedOut.addressLabel')}
      hint={t('recipientStatus.movedOut.addressHint')}
      multiline
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

/** The forwarding address of an archived recipient. */
export function ForwardAddressRow({recipient}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const form = useArchiveForm(recipient, t('recipientStatus.movedOut.addressSaved'));
  const {forwardAddress} = recipient;
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={MapPin} tone="neutral" />}
          title={t(forwardAddress ? 'recipientStatus.movedOut.address' : 'recipientStatus.movedOut.addAddress')}
          subtitle={forwardAddress ?? t('recipientStatus.movedOut.addressHint')}
          disabled={!isOnline}
          onPress={form.openSheet}
        />
      </ListCard>
      <Sheet {...form.sheetProps} title={t('recipientStatus.movedOut.address')}>
        <ForwardAddressField control={form.control} />
        <AppButton label={t('common.save')} requiresConnection isLoading={form.isPending} onPress={form.submitForm} />
      </Sheet>
    </>
  );
}
