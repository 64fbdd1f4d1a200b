import type {Item} from '@postnook/domain/items/item';
import type {TransferStep} from '@postnook/domain/transfers/callables';
import {sortBy} from 'es-toolkit/array';
import Layers from 'lucide-react-native/icons/layers';
import Route from 'lucide-react-native/icons/route';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {ShelfPickerSheet} from '@app/components/mailroom/shelf-picker';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import type {ScreenProps} from '@app/navigation/routes';
import {TransferCard} from '../components/TransferCard';
import {MAX_LISTED_TRANSFER_COUNT, useTransfersQuery} from '../hooks/useTransfersQuery';

function TransferCards({items, step}: {items: Item[]; step: TransferStep}) {
  const {t} = useTranslation();
  return (
    <>
      {sortBy(items, [item => item.transfer?.sentAt]).map(item => (
        <TransferCard key={item.id} item={item} step={step} />
      ))}
      {items.length === MAX_LISTED_TRANSFER_COUNT && (
        <AppText variant="label" color="textSecondary">
          {t('transfers.limitReached', {count: MAX_LISTED_TRANSFER_COUNT})}
        </AppText>
      )}
    </>
  );
}

export function TransfersScreen({navigation}: ScreenProps<'Transfers'>) {
  const {t} = useTranslation();
  const mailroomId = useCurrentMailroom().id;
  const incomingQuery = useTransfersQuery('incoming');
  const outgoingQuery = useTransfersQuery('outgoing');
  const [location, setLocation] = useState<string | null>(null);
  const [isShelfPickerVisible, setIsShelfPickerVisible] = useState(false);
  const {data: incomingItems} = incomingQuery;
  const {data: outgoingItems} = outgoingQuery;
  const refresh = () => Promise.all([incomingQuery.refresh(), outgoingQuery.refresh()]);

  if (!incomingItems || !outgoingItems) {
    const error = incomingQuery.error ?? outgoingQuery.error;
    return (
      <Screen title={t('transfers.title')}>
        {error ? (
          <ErrorState error={error} onRetry={() => void refresh()} />
        ) : (
          <SkeletonList rowCount={3} pictureSize={48} />
        )}
      </Screen>
    );
  }

  const footer = incomingItems.some(item => item.trackingNumber) && (
    <AppButton
      label={t('transfers.scanner.open')}
      icon={ScanBarcode}
      requiresConnection
      onPress={() => navigation.navigate('ArrivalScan', {location})}
    />
  );

  return (
    <Screen title={t('transfers.title')} savedAt={incomingQuery.updatedAt} onRefresh={refresh} footer={footer}>
      {incomingItems.length + outgoingItems.length === 0 && (
        <EmptyState
          icon={Route}
          title={t('transfers.empty.title')}
          message={t('transfers.empty.message')}
          action={{label: t('common.done'), variant: 'secondary', onPress: navigation.goBack}}
        />
      )}
      {incomingItems.length > 0 && (
        <Section title={t('transfers.incoming.title')}>
          <ListCard>
            <ListRow
              leading={<IconTile icon={Layers} tone="accent" />}
              title={t('transfers.shelf.title')}
              subtitle={location ? t('common.shelfName', {shelf: location}) : t('transfers.shelf.none')}
              onPress={() => setIsShelfPickerVisible(true)}
            />
          </ListCard>
          <TransferCards items={incomingItems} step={{action: 'receive', mailroomId, location}} />
        </Section>
      )}
      {outgoingItems.length > 0 && (
        <Section title={t('transfers.outgoing.title')}>
          <TransferCards items={outgoingItems} step={{action: 'undo'}} />
        </Section>
      )}
      <ShelfPickerSheet
        isVisible={isShelfPickerVisible}
        onClose={() => setIsShelfPickerVisible(false)}
        value={location}
        onChange={setLocation}
      />
    </Screen>
  );
}
