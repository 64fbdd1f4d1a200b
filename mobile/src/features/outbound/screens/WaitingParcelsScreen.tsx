import type {Item} from '@postnook/domain/items/item';
import {groupByCarrier, type CarrierGroup} from '@postnook/domain/outbound/carrierGroups';
import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Screen} from '@app/components/mailroom/screen';
import {Section} from '@app/components/primitives/section';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import type {ScreenProps} from '@app/navigation/routes';
import {joinParts} from '@app/utils/format';
import {ParcelRow} from '../components/ParcelSummary';
import {MAX_DRAFT_COUNT, useDraftsQuery} from '../hooks/useDraftsQuery';

function ParcelList({items}: {items: Item[]}) {
  return (
    <ListCard>
      {items.map(item => (
        <ParcelRow key={item.id} item={item} screenName="OutboundReview" />
      ))}
    </ListCard>
  );
}

function CarrierSection({carrier, items}: CarrierGroup) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const packages = t('common.packageCount', {count: items.length});
  return (
    <Section title={joinParts(carrier ?? t('outbound.waiting.noCarrier'), packages)}>
      <ParcelList items={items} />
      <AppButton
        label={carrier ? t('outbound.handover.toCarrier', {carrier}) : t('outbound.handover.toCourier')}
        icon={Truck}
        requiresConnection
        onPress={() => navigation.navigate('CourierHandover', {carrier})}
      />
    </Section>
  );
}

export function WaitingParcelsScreen({navigation}: ScreenProps<'WaitingParcels'>) {
  const {t} = useTranslation();
  const mailroomLabel = useMailroomLabel();
  const {data: drafts, error, retry, refresh, updatedAt} = useDraftsQuery();

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!drafts) return <SkeletonList rowCount={3} />;
    if (drafts.length === 0) {
      return (
        <EmptyState
          icon={Truck}
          title={t('outbound.waiting.emptyTitle')}
          message={t('outbound.waiting.emptyMessage')}
          action={{label: t('outbound.waiting.emptyAction'), icon: Camera, onPress: () => navigation.popTo('Outbound')}}
        />
      );
    }
    const unassignedItems = drafts.filter(item => !item.recipientId);
    return (
      <>
        {unassignedItems.length > 0 && (
          <Section title={t('outbound.waiting.noSender')}>
            <AppText variant="label" color="textSecondary">
              {t('outbound.waiting.noSenderHint')}
            </AppText>
            <ParcelList items={unassignedItems} />
          </Section>
        )}
        {groupByCarrier(drafts).map(group => (
          <CarrierSection key={group.carrier} {...group} />
        ))}
      </>
    );
  }

  return (
    <Screen title={t('common.status.draft')} subtitle={mailroomLabel} savedAt={updatedAt} onRefresh={refresh}>
      {renderContent()}
      {drafts?.length === MAX_DRAFT_COUNT && (
        <AppButton
          label={t('outbound.waiting.seeAll')}
          variant="secondary"
          onPress={() =>
            navigation.popTo('Tabs', {screen: 'Packages', params: {filter: {status: 'draft', direction: 'outbound'}}})
          }
        />
      )}
    </Screen>
  );
}
