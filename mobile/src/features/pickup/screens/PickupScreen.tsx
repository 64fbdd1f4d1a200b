import UserSearch from 'lucide-react-native/icons/user-search';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Screen} from '@app/components/mailroom/screen';
import {useRoster} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {PickupForm} from '../components/PickupForm';
import {PickupSkeleton} from '../components/PickupSkeleton';
import {useCollectableItemsQuery} from '../hooks/useCollectableItemsQuery';

export function PickupScreen({navigation, route}: ScreenProps<'Pickup'>) {
  const {t} = useTranslation();
  const roster = useRoster();
  // A QR code mailed before a merge names the merged record, whose items have moved.
  const recipientId = roster.recipientsById.get(route.params.recipientId)?.mergedIntoId ?? route.params.recipientId;
  const recipient = roster.recipientsById.get(recipientId);
  const itemsQuery = useCollectableItemsQuery(recipientId);

  if (recipient && itemsQuery.data) {
    return (
      <PickupForm
        key={recipientId}
        recipient={recipient}
        ownItems={itemsQuery.data}
        savedAt={itemsQuery.updatedAt}
        params={route.params}
      />
    );
  }

  function renderPlaceholder() {
    const error = itemsQuery.error ?? (roster.isLoaded ? null : roster.error);
    if (error) return <ErrorState error={error} onRetry={itemsQuery.retry} />;
    if (recipient || !roster.isLoaded) return <PickupSkeleton />;
    return (
      <EmptyState
        icon={UserSearch}
        title={t('pickup.unknownPerson.title')}
        message={t('pickup.unknownPerson.message')}
        action={{label: t('pickup.start.findPerson'), onPress: () => navigation.replace('PickupStart')}}
      />
    );
  }

  return <Screen title={t('pickup.title')}>{renderPlaceholder()}</Screen>;
}
