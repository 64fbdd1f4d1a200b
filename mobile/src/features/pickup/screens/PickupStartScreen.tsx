import UserSearch from 'lucide-react-native/icons/user-search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {useRoster} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {FindPersonSheet} from '../components/FindPersonSheet';
import {LastPickupCard} from '../components/LastPickupCard';
import {QrScanner} from '../components/QrScanner';

export function PickupStartScreen({navigation, route}: ScreenProps<'PickupStart'>) {
  const {t} = useTranslation();
  const {recipientsById, isLoaded} = useRoster();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {lastPickup, ignoredCode} = route.params ?? {};

  return (
    <>
      <QrScanner
        title={t('pickup.title')}
        isRecipientAccepted={recipientId => !isLoaded || recipientsById.has(recipientId)}
        ignoredCode={ignoredCode}
        refusalMessage={t('pickup.scanner.unknownPerson')}
        onScan={payload => navigation.replace('Pickup', {...payload, isFromScanner: true})}
        onClose={() => navigation.goBack()}
      >
        {lastPickup ? (
          <LastPickupCard pickup={lastPickup} />
        ) : (
          <AppText color="textSecondary" align="center">
            {t('pickup.start.noCode')}
          </AppText>
        )}
        <AppButton label={t('pickup.start.findPerson')} icon={UserSearch} onPress={() => setIsPickerVisible(true)} />
      </QrScanner>
      <FindPersonSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={({id}) => navigation.replace('Pickup', {recipientId: id, isFromScanner: true})}
      />
    </>
  );
}
