import {getClearOutCriteria} from '@postnook/domain/clearOut/clearOutPlan';
import type {ItemCriteria} from '@postnook/domain/items/itemFilter';
import {useNavigation} from '@react-navigation/native';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {IconButton} from '@app/components/primitives/icon-button';

/** Opens Clear out for a Packages filter. It renders nothing for a filter that holds no waiting inbound item. */
export function ClearOutButton({criteria, isProminent = false}: {criteria: ItemCriteria; isProminent?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const clearOutCriteria = getClearOutCriteria(criteria);
  if (!clearOutCriteria) return null;

  const action = criteria.finalNoticeExpiries ? 'return_to_sender' : 'send_notice';
  const openClearOut = () => navigation.navigate('ClearOut', {criteria: clearOutCriteria, action});
  return isProminent ? (
    <AppButton label={t('clearOut.open')} icon={BrushCleaning} requiresConnection onPress={openClearOut} />
  ) : (
    <IconButton icon={BrushCleaning} color="onDark" label={t('clearOut.title')} onPress={openClearOut} />
  );
}
