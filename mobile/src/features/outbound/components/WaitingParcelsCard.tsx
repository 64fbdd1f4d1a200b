import {useNavigation} from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';

/** Home's link to the items that wait for a courier. It renders nothing when there are none. */
export function WaitingParcelsCard({count}: {count: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Truck} tone="info" />}
        title={t('outbound.waiting.count', {count})}
        subtitle={t('outbound.waiting.countHint')}
        onPress={() => navigation.navigate('WaitingParcels')}
      />
    </ListCard>
  );
}
