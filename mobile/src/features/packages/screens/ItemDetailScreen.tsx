import {useNavigation} from '@react-navigation/native';
import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {IconButton} from '@app/components/primitives/icon-button';
import {Screen} from '@app/components/mailroom/screen';
import {Section} from '@app/components/primitives/section';
import {Skeleton, SkeletonList} from '@app/components/primitives/skeleton';
import {SuggestionRow} from '@app/components/mailroom/suggestion-row';
import {AddresseeNotice} from '@app/features/recipients/components/AddresseeNotice';
import {TransferCommandBar} from '@app/features/transfers/components/TransferCommandBar';
import type {ScreenProps} from '@app/navigation/routes';
import {radius} from '@app/theme/tokens';
import {CommandBar} from '../components/CommandBar';
import {CommandSheets} from '../components/CommandSheets';
import {ItemNotices} from '../components/ItemNotices';
import {ItemSummaryCard} from '../components/ItemSummaryCard';
import {PHOTO_HEIGHT} from '../components/ItemSummaryCard.styles';
import {ItemTimeline} from '../components/ItemTimeline';
import {PickupProofCard} from '../components/PickupProofCard';
import {useItemCommands} from '../hooks/useItemCommands';
import {useItemDetailQuery} from '../hooks/useItemDetailQueries';

function ItemDetail({item, savedAt}: {item: Item; savedAt: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const commands = useItemCommands(item);
  const editButton = (
    <IconButton
      icon={Pencil}
      color="onDark"
      label={t('common.edit')}
      onPress={() =>
        navigation.navigate(item.direction === 'outbound' ? 'OutboundReview' : 'ItemEdit', {itemId: item.id})
      }
    />
  );

  return (
    <Screen
      title={t('packages.detail.title')}
      savedAt={savedAt}
      headerRight={!isClosedStatus(item.status) && editButton}
      footer={
        item.transfer ? (
          <TransferCommandBar item={item} />
        ) : (
          !item.isErased && <CommandBar item={item} commands={commands} />
        )
      }
    >
      <ItemNotices item={item} />
      <AddresseeNotice item={item} />
      <ItemSummaryCard item={item} />
      {item.status === 'unmatched' && item.suggestions.length > 0 && (
        <Section title={t('packages.detail.suggestions')}>
          <ListCard>
            {item.suggestions.map(suggestion => (
              <SuggestionRow
                key={suggestion.recipientId}
                item={item}
                suggestion={suggestion}
                isLoading={commands.pendingCommand === 'set_recipient'}
                onChoose={commands.setRecipient}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {item.pickupProofId && <PickupProofCard proofId={item.pickupProofId} />}
      <ItemTimeline itemId={item.id} />
      <CommandSheets item={item} commands={commands} />
    </Screen>
  );
}

export function ItemDetailScreen({route, navigation}: ScreenProps<'ItemDetail'>) {
  const {t} = useTranslation();
  const {data: item, error, retry, updatedAt} = useItemDetailQuery(route.params.itemId);
  if (item) return <ItemDetail key={item.id} item={item} savedAt={updatedAt} />;

  return (
    <Screen title={t('packages.detail.title')}>
      {item === null && (
        <EmptyState
          icon={PackageSearch}
          title={t('packages.detail.notFound')}
          action={{label: t('packages.detail.goBack'), variant: 'secondary', onPress: navigation.goBack}}
        />
      )}
      {error && <ErrorState error={error} onRetry={retry} />}
      {item === undefined && !error && (
        <>
          <Skeleton height={PHOTO_HEIGHT} borderRadius={radius.card} />
          <SkeletonList rowCount={3} pictureSize={32} />
        </>
      )}
    </Screen>
  );
}
