import {findByExternalId} from '@postnook/domain/recipients/externalId';
import {isOnRoster} from '@postnook/domain/recipients/recipientStatus';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {useRoster} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {FindPersonSheet} from '../components/FindPersonSheet';
import {LastPickupCard} from '../components/LastPickupCard';
import {QrScanner} from '../components/QrScanner';
import {RemoteItemsNotice} from '../components/RemoteItems';

export function PickupStartScreen({navigation, route}: ScreenProps<'PickupStart'>) {
  const {t} = useTranslation();
  const {recipientsById, isLoaded} = useRoster();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {lastPickup, ignoredCode} = route.params ?? {};
  const cardHolders = useMemo(
    () => [...recipientsById.values()].filter(recipient => recipient.externalId !== null && isOnRoster(recipient)),
    [recipientsById],
  );

  function acceptIdCard(text: string): boolean {
    const holder = findByExternalId(cardHolders, text);
    if (holder) navigation.replace('Pickup', {recipientId: holder.id, householdName: null, isFromScanner: true});
    return holder !== undefined;
  }

  return (
    <>
      <QrScanner
        title={t('pickup.title')}
        isRecipientAccepted={recipientId => !isLoaded || recipientsById.has(recipientId)}
        ignoredCode={ignoredCode}
        rejectedRecipientMessage={t('pickup.scanner.unknownPerson')}
        onScan={payload => navigation.replace('Pickup', {...payload, isFromScanner: true})}
        acceptIdCard={cardHolders.length > 0 ? acceptIdCard : undefined}
        onClose={() => navigation.goBack()}
      >
        {lastPickup ? (
          <>
            <LastPickupCard pickup={lastPickup} />
            <RemoteItemsNotice pickup={lastPickup} />
          </>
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
        onSelect={({id}, householdName) =>
          navigation.replace('Pickup', {recipientId: id, householdName, isFromScanner: true})
        }
      />
    </>
  );
}
