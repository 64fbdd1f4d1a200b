import {selectCarrierItems} from '@postnook/domain/outbound/carrierGroups';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {ErrorState} from '@app/components/primitives/empty-state';
import {SkeletonList} from '@app/components/primitives/skeleton';
import type {ScreenProps} from '@app/navigation/routes';
import {HandoverForm} from '../components/HandoverForm';
import {useDraftsQuery} from '../hooks/useDraftsQuery';

export function CourierHandoverScreen({route}: ScreenProps<'CourierHandover'>) {
  const {t} = useTranslation();
  const {carrier} = route.params;
  const {data: drafts, error, retry, updatedAt} = useDraftsQuery();
  const items = useMemo(() => drafts && selectCarrierItems(drafts, carrier), [drafts, carrier]);

  if (items) return <HandoverForm carrier={carrier} items={items} savedAt={updatedAt} />;
  return (
    <Screen title={t('outbound.handover.title')}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList rowCount={3} />}
    </Screen>
  );
}
