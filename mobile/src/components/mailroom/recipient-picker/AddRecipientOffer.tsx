import type {Item} from '@postnook/domain/items/item';
import {useNavigation} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {useMembership} from '@app/hooks/contexts';

/** Lets an admin add the addressee of an unmatched item to the roster, starting from its label. */
export function AddRecipientOffer({item, onLeave}: {item: Item; onLeave: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isAdmin} = useMembership();
  if (!isAdmin) return <AppText color="textSecondary">{t('common.recipientSearch.askAdmin')}</AppText>;

  function openForm(): void {
    onLeave();
    navigation.navigate('RecipientForm', {name: item.recipientNameRaw ?? '', unit: item.unitRaw ?? ''});
  }

  return <AppButton label={t('common.recipientSearch.add')} icon={UserPlus} variant="secondary" onPress={openForm} />;
}
