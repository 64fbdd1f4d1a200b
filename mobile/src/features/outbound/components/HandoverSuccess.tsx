import type {Item} from '@postnook/domain/items/item';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {SuccessHeader} from '@app/components/primitives/success-header';
import {formatProof} from '@app/features/pickup/formatProof';
import {ParcelRow} from './ParcelSummary';

/** Lists those of `items` that the stored proof covers, which after a retry can differ from the last selection. */
export function HandoverSuccess({proof, items}: {proof: PickupProof; items: Item[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('outbound.handover.title')}
      footer={<AppButton label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <SuccessHeader title={t('outbound.handover.sent', {count: proof.itemIds.length})} message={formatProof(proof)} />
      <ListCard>
        {items
          .filter(item => proof.itemIds.includes(item.id))
          .map(item => (
            <ParcelRow key={item.id} item={item} screenName="ItemDetail" />
          ))}
      </ListCard>
    </Screen>
  );
}
