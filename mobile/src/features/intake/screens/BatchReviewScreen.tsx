import CircleCheck from 'lucide-react-native/icons/circle-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {MAX_BATCH_SIZE} from '@postnook/domain/intake/batch';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Chip, ChipBar} from '@app/components/primitives/chip';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {IconButton} from '@app/components/primitives/icon-button';
import {Screen} from '@app/components/mailroom/screen';
import {SkeletonList} from '@app/components/primitives/skeleton';
import type {ScreenProps} from '@app/navigation/routes';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {needsAttention, type BatchEntry} from '../batchEntries';
import {CaptureCard} from '../components/CaptureCard';
import {ReviewCard} from '../components/ReviewCard';
import {ReviewFooter} from '../components/ReviewFooter';
import {formatCarrierCounts} from '../entryText';
import {useBatchEntries} from '../hooks/useBatchEntries';
import {useScanPreferences} from '../hooks/useScanPreferences';
import {useStyles} from './BatchReviewScreen.styles';

const FILTER_NAMES = ['all', 'attention', 'ready'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

export function BatchReviewScreen({navigation, route}: ScreenProps<'BatchReview'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {batchId} = route.params;
  const {entries, itemsQuery} = useBatchEntries(batchId);
  const {location} = useScanPreferences();
  const [filterName, setFilterName] = useState<FilterName>('all');
  // A card that was resolved here keeps its position, so the list does not jump under the thumb.
  const [resolvedIds, setResolvedIds] = useState<string[]>([]);

  const isListedFirst = (entry: BatchEntry) => needsAttention(entry) || resolvedIds.includes(entry.id);
  const firstEntries = entries.filter(isListedFirst);
  const readyEntries = entries.filter(entry => entry.state === 'matched' && !needsAttention(entry));
  const lists = {
    all: [...firstEntries, ...entries.filter(entry => !isListedFirst(entry))],
    attention: firstEntries,
    ready: readyEntries,
  };
  const counts = {all: entries.length, attention: entries.filter(needsAttention).length, ready: readyEntries.length};

  const carrierCounts = formatCarrierCounts(entries);
  const scanMore = () => navigation.replace('Scan', {batchId});
  const isFull = entries.length >= MAX_BATCH_SIZE;
  const addByHandButton = (
    <AppButton
      label={t('intake.scan.addByHand')}
      icon={PenLine}
      variant="link"
      onPress={() => navigation.navigate('ItemAdd', {batchId, location})}
    />
  );

  if (entries.length === 0) {
    return (
      <Screen title={t('intake.review.emptyTitle')}>
        {itemsQuery.error && <ErrorState error={itemsQuery.error} onRetry={itemsQuery.retry} />}
        {!itemsQuery.error && !itemsQuery.data && <SkeletonList />}
        {itemsQuery.data && (
          <EmptyState
            icon={ScanLine}
            title={t('intake.review.empty')}
            message={t('intake.review.emptyMessage')}
            action={{label: t('intake.review.scanMore'), onPress: scanMore}}
          >
            {addByHandButton}
          </EmptyState>
        )}
      </Screen>
    );
  }

  function renderEntry(entry: BatchEntry) {
    if (!entry.item) return entry.capture ? <CaptureCard capture={entry.capture} /> : null;
    return (
      <ReviewCard
        entry={entry}
        item={entry.item}
        isResolvedHere={resolvedIds.includes(entry.id)}
        onResolve={() => setResolvedIds(ids => [...ids, entry.id])}
      />
    );
  }

  return (
    <Screen
      title={t('intake.review.title', {count: entries.length})}
      headerRight={
        <IconButton
          icon={ScanLine}
          color="onDark"
          label={t('intake.review.scanMore')}
          disabled={isFull}
          onPress={scanMore}
        />
      }
      isScrollable={false}
      savedAt={itemsQuery.updatedAt}
      footer={<ReviewFooter batchId={batchId} entries={entries} onFinish={() => navigation.popToTop()} />}
    >
      {carrierCounts ? (
        <AppText weight="bold" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.carriers}>
          {carrierCounts}
        </AppText>
      ) : null}
      <ChipBar>
        {FILTER_NAMES.map(name => (
          <Chip
            key={name}
            label={t(`intake.review.${name}`, {count: counts[name]})}
            isSelected={name === filterName}
            onPress={() => setFilterName(name)}
          />
        ))}
      </ChipBar>
      <FlatList
        data={lists[filterName]}
        keyExtractor={entry => entry.id}
        renderItem={({item: entry}) => renderEntry(entry)}
        refreshControl={<PullToRefresh onRefresh={itemsQuery.refresh} />}
        contentContainerStyle={styles.list}
        ListFooterComponent={filterName === 'all' && !isFull ? addByHandButton : null}
        ListEmptyComponent={
          filterName === 'attention' ? (
            <EmptyState
              icon={CircleCheck}
              title={t('intake.review.noAttention')}
              message={t('intake.review.noAttentionMessage')}
            />
          ) : (
            <EmptyState
              icon={UserSearch}
              title={t('intake.review.noneReady')}
              message={t('intake.review.noneReadyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
