import type {Item} from '@postnook/domain/items/item';
import Camera from 'lucide-react-native/icons/camera';
import FilePen from 'lucide-react-native/icons/file-pen';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {ListRow} from '@app/components/primitives/list-row';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {Screen} from '@app/components/mailroom/screen';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useRecipient} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {MAX_DRAFT_COUNT, useDraftsQuery} from '../hooks/useDraftsQuery';

function DraftRow({draft, onPress}: {draft: Item; onPress: () => void}) {
  const {t} = useTranslation();
  const senderName = useRecipient(draft.recipientId)?.name ?? draft.senderName;
  return (
    <ListRow
      leading={<Thumbnail item={draft} />}
      title={draft.recipientNameRaw ?? draft.destinationAddress ?? t('outbound.drafts.noDestination')}
      subtitle={joinParts(
        senderName && t('outbound.drafts.from', {name: senderName}),
        draft.carrier,
        formatTimeAgo(draft.receivedAt),
      )}
      onPress={onPress}
    />
  );
}

export function OutboundDraftsScreen({navigation}: ScreenProps<'OutboundDrafts'>) {
  const {t} = useTranslation();
  const {data: drafts, error, retry, refresh, updatedAt} = useDraftsQuery();

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!drafts) return <SkeletonList rowCount={3} />;
    if (drafts.length === 0) {
      return (
        <EmptyState
          icon={FilePen}
          title={t('outbound.drafts.emptyTitle')}
          message={t('outbound.drafts.emptyMessage')}
          action={{label: t('outbound.drafts.emptyAction'), icon: Camera, onPress: () => navigation.popTo('Outbound')}}
        />
      );
    }
    return (
      <ListCard>
        {drafts.map(draft => (
          <DraftRow
            key={draft.id}
            draft={draft}
            onPress={() => navigation.navigate('OutboundReview', {itemId: draft.id})}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Screen title={t('outbound.drafts.title')} savedAt={updatedAt} onRefresh={refresh}>
      {renderContent()}
      {drafts?.length === MAX_DRAFT_COUNT && (
        <AppButton
          label={t('outbound.drafts.seeAll')}
          variant="secondary"
          onPress={() =>
            navigation.popTo('Tabs', {screen: 'Packages', params: {filter: {status: 'draft', direction: 'outbound'}}})
          }
        />
      )}
    </Screen>
  );
}
