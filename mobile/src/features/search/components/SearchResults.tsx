import {partitionByUnit} from '@postnook/domain/search/searchItems';
import {
  getQueryPackageNumber,
  hasQueryPackageNumber,
  type SearchMode,
  type SearchQuery,
} from '@postnook/domain/search/searchQuery';
import {getUnitKey} from '@postnook/domain/text/searchWords';
import {searchRecipients} from '@postnook/domain/typeAhead/recipientIndex';
import {partition} from 'es-toolkit/array';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Users from 'lucide-react-native/icons/users';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {ItemList} from '@app/features/packages/components/ItemList';
import {useMembership} from '@app/hooks/contexts';
import {useRecipientIndex, useRoster} from '@app/hooks/useRoster';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {space} from '@app/theme/tokens';
import {formatDayAndTime} from '@app/utils/format';
import {formatMatch} from '../formatMatch';
import {useSearchQuery, type SearchResult} from '../hooks/useSearchQuery';
import {PeopleCard} from './PeopleCard';
import {TrackingSuffixHint} from './TrackingSuffixHint';

const MAX_PEOPLE_COUNT = 3;
const PEOPLE_MODES: SearchMode[] = ['all', 'recipient', 'unit'];

interface SearchResultsProps {
  query: SearchQuery;
  onChange: (changes: Partial<SearchQuery>) => void;
}

function ResultsFooter({query, onChange, result}: SearchResultsProps & {result: SearchResult}) {
  const {t} = useTranslation();
  const {timeZone} = useMembership().organisation;
  const {items, searchedBackTo, error} = result;
  if (!items) return <SkeletonList rowCount={4} />;
  if (error && items.length === 0) return <ErrorState error={error} onRetry={result.retry} isCompact />;

  const searchAllAction = {label: t('search.noResults.searchAll'), onPress: () => onChange({mode: 'all'})};
  return (
    <Column gap="xs">
      {searchedBackTo !== null && (
        <>
          <AppText variant="label" color="textSecondary" align="center">
            {items.length === 0 && `${t('search.noRecentResults')} `}
            {t('search.searchedBackTo', {date: formatDayAndTime(searchedBackTo, timeZone)})}
          </AppText>
          <AppButton
            label={t('search.searchOlder')}
            variant="secondary"
            requiresConnection
            isLoading={result.isSearchingOlder}
            onPress={result.searchOlder}
          />
        </>
      )}
      {searchedBackTo === null && items.length === 0 && (
        <EmptyState
          icon={PackageSearch}
          title={t('search.noResults.title', {text: query.text})}
          message={t('search.noResults.message')}
          action={query.mode === 'all' ? undefined : searchAllAction}
        />
      )}
      {error ? (
        <AppButton label={t('common.retry')} variant="secondary" onPress={result.retry} />
      ) : (
        <AppButton
          label={t(query.includeVoided ? 'search.excludeRemoved' : 'search.includeRemoved')}
          variant="link"
          size="compact"
          onPress={() => onChange({includeVoided: !query.includeVoided})}
        />
      )}
    </Column>
  );
}

export function SearchResults({query, onChange}: SearchResultsProps) {
  const {t} = useTranslation();
  const result = useSearchQuery(query);
  const recipientIndex = useRecipientIndex();
  const people = useMemo(
    () =>
      PEOPLE_MODES.includes(query.mode)
        ? searchRecipients(recipientIndex, query.text, {maxCount: MAX_PEOPLE_COUNT})
        : [],
    [recipientIndex, query],
  );
  const {recipientsById} = useRoster();
  const {numberedItems, unitItems, otherItems} = useMemo(() => {
    const [matches, rest] = partition(result.items ?? [], item => hasQueryPackageNumber(item, query));
    return {numberedItems: matches, ...partitionByUnit(rest, recipientsById, query)};
  }, [result.items, recipientsById, query]);
  const topSections = [
    {heading: t('common.packageNumber', {number: getQueryPackageNumber(query) ?? ''}), items: numberedItems},
    {heading: t('common.unit', {unit: getUnitKey(query.text).toUpperCase()}), items: unitItems},
  ];

  const isErrorStateShown = result.error !== null && result.items?.length === 0;
  const header = (
    <Column gap="xs" style={{paddingBottom: space.xs}}>
      {numberedItems.length === 0 && <TrackingSuffixHint query={query} />}
      <PeopleCard people={people} />
      {result.isSavedOnly && !isErrorStateShown && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('search.saved.title')}
          message={result.error ? getErrorMessage(result.error) : t('search.saved.offline')}
        />
      )}
      {result.isRosterSkipped && (
        <Notice
          tone="info"
          icon={Users}
          title={t('search.rosterSkipped.title')}
          message={t('search.rosterSkipped.message')}
        />
      )}
    </Column>
  );

  return (
    <ItemList
      key={JSON.stringify(query)}
      items={otherItems}
      topSections={topSections}
      showsMailroom
      getCaption={item => formatMatch(item, recipientsById.get(item.recipientId ?? ''), query)}
      onRefresh={result.refresh}
      ListHeaderComponent={header}
      ListFooterComponent={<ResultsFooter query={query} onChange={onChange} result={result} />}
    />
  );
}
