import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {DEFAULT_ITEM_FILTER, type ItemFilter} from '@postnook/domain/items/itemFilter';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {AppText} from '@app/components/primitives/app-text';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {IconButton} from '@app/components/primitives/icon-button';
import {Screen, useListContentStyle} from '@app/components/mailroom/screen';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useResolvedFilter} from '@app/features/shelves/hooks/useResolvedFilter';
import {ClearOutButton} from '@app/features/clear-out/components/ClearOutButton';
import {useIsOnline} from '@app/hooks/useConnection';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import type {TabRoutes} from '@app/navigation/routes';
import {FilterBar} from '../components/FilterBar';
import {ItemList} from '../components/ItemList';
import {SelectionBar} from '../components/SelectionBar';
import {useItemListQuery} from '../hooks/useItemListQuery';
import {useItemSelection} from '../hooks/useItemSelection';

function EmptyList({filter, onShowAll}: {filter: ItemFilter; onShowAll: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, direction, dateRange, shelf} = filter;

  if (direction || dateRange || shelf || (status !== 'open' && status !== 'all')) {
    return (
      <EmptyState
        icon={PackageSearch}
        title={t('packages.empty.filteredTitle')}
        message={t('packages.empty.filteredMessage')}
        action={{label: t('packages.empty.showAll'), variant: 'secondary', onPress: onShowAll}}
      />
    );
  }
  return (
    <EmptyState
      icon={Package}
      title={t(`packages.empty.${status}`)}
      message={t('packages.empty.message')}
      action={{label: t('common.tabs.scanLabel'), icon: ScanLine, onPress: () => navigation.navigate('Scan')}}
    />
  );
}

export function PackagesScreen({route, navigation: tabNavigation}: BottomTabScreenProps<TabRoutes, 'Packages'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const contentStyle = useListContentStyle();
  const filter = useResolvedFilter({...DEFAULT_ITEM_FILTER, ...route.params?.filter});
  const mailroomLabel = useMailroomLabel();
  const filterKey = JSON.stringify([mailroomLabel, filter]);
  const setFilter = (nextFilter: ItemFilter) => tabNavigation.setParams({filter: nextFilter});
  const {data: list, criteria, error, retry, refresh, updatedAt, loadMore} = useItemListQuery(filter);
  const selection = useItemSelection(list, criteria);
  const {stop: stopSelection} = selection;
  useEffect(stopSelection, [stopSelection, filterKey]);

  const header = selection.isActive
    ? {
        title: selection.isSelectingAll
          ? t('packages.selection.selectingAll')
          : t('packages.selection.title', {count: selection.selectedItems.length}),
        headerLeft: (
          <IconButton icon={X} color="onDark" label={t('packages.selection.stop')} onPress={selection.stop} />
        ),
        headerRight: (
          <IconButton
            icon={CheckCheck}
            color="onDark"
            label={t('packages.selection.all')}
            disabled={!selection.canSelectAll}
            onPress={selection.selectAll}
          />
        ),
      }
    : {
        title: t('common.tabs.Packages'),
        headerLeft: selection.canStart && (
          <IconButton
            icon={ListChecks}
            color="onDark"
            label={t('packages.selection.start')}
            onPress={selection.start}
          />
        ),
        headerRight: (
          <>
            {selection.canStart && <ClearOutButton criteria={criteria} />}
            <IconButton
              icon={Search}
              color="onDark"
              label={t('search.title')}
              onPress={() => navigation.navigate('Search')}
            />
          </>
        ),
      };

  const isClearOutDue = filter.status === 'past_final_date' && selection.canStart;
  const nextPage =
    isOnline && !error ? (
      <SkeletonList rowCount={1} />
    ) : (
      <AppText variant="label" color="textSecondary" align="center">
        {t('packages.savedOnly')}
      </AppText>
    );

  return (
    <Screen
      {...header}
      subtitle={mailroomLabel}
      isScrollable={false}
      savedAt={updatedAt}
      footer={
        selection.isActive ? (
          <SelectionBar selection={selection} />
        ) : (
          isClearOutDue && <ClearOutButton criteria={criteria} isProminent />
        )
      }
    >
      <FilterBar
        filter={filter}
        onChange={setFilter}
        hasShelvedItem={list?.items.some(item => item.location) ?? false}
      />
      {list && list.items.length > 0 ? (
        <ItemList
          key={filterKey}
          items={list.items}
          selection={selection}
          onRefresh={refresh}
          onEndReached={loadMore}
          ListFooterComponent={list.hasMore ? nextPage : null}
        />
      ) : (
        <ScrollView
          contentContainerStyle={[contentStyle, {flexGrow: 1}]}
          refreshControl={<PullToRefresh onRefresh={refresh} />}
        >
          {list && <EmptyList filter={filter} onShowAll={() => setFilter({...DEFAULT_ITEM_FILTER, status: 'all'})} />}
          {!list && (error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList rowCount={6} />)}
        </ScrollView>
      )}
    </Screen>
  );
}
