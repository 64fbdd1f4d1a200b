import UserSearch from 'lucide-react-native/icons/user-search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {useRoster} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {QrScanner} from '../components/QrScanner';

export function PickupStartScreen({navigation}: ScreenProps<'PickupStart'>) {
  const {t} = useTranslation();
  const {recipientsById, isLoaded} = useRoster();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <QrScanner
        title={t('pickup.title')}
        isRecipientAccepted={recipientId => !isLoaded || recipientsById.has(recipientId)}
        refusalMessage={t('pickup.scanner.unknownPerson')}
        onScan={payload => navigation.replace('Pickup', payload)}
        onClose={() => navigation.goBack()}
      >
        <AppText color="textSecondary" align="center">
          {t('pickup.start.noCode')}
        </AppText>
        <AppButton label={t('pickup.start.findPerson')} icon={UserSearch} onPress={() => setIsPickerVisible(true)} />
      </QrScanner>
      <RecipientPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('pickup.start.findPerson')}
        includeArchived
        onSelect={({id}) => navigation.replace('Pickup', {recipientId: id})}
      />
    </>
  );
}
