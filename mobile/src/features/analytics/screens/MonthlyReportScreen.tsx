import {formatMonth} from '@postnook/domain/analytics/period';
import {exportMonthlyReportCallable} from '@postnook/domain/reports/callables';
import {normalizeText} from '@postnook/domain/text/normalize';
import {FlashList} from '@shopify/flash-list';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {Screen, useListContentStyle} from '@app/components/mailroom/screen';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {SearchField} from '@app/components/primitives/search-field';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {CardRow} from '@app/features/recipients/components/CardRow';
import type {ScreenProps} from '@app/navigation/routes';
import {space} from '@app/theme/tokens';
import {ExportAction} from '../components/ExportAction';
import {ReportSubscription} from '../components/ReportSubscription';
import {ReportTotalsCard} from '../components/ReportTotalsCard';
import {ScopeChips} from '../components/ScopeChips';
import {useMonthlyReportQuery} from '../hooks/useMonthlyReportQuery';
import {useMonths} from '../hooks/useMonths';
import {REPORT_GROUPINGS, formatCounts, listReportRows, type ReportGrouping} from '../reportRows';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_ROW_COUNT = 15;

export function MonthlyReportScreen({route: {params}}: ScreenProps<'MonthlyReport'>) {
  const {t} = useTranslation();
  const contentStyle = useListContentStyle();
  const {currentMonth, months} = useMonths();
  const [month, setMonth] = useState(params.month ?? months[1] ?? currentMonth);
  const [mailroomId, setMailroomId] = useState(params.mailroomId);
  const [chosenGrouping, setChosenGrouping] = useState<ReportGrouping>('recipients');
  const [text, setText] = useState('');
  const {data: report, error, retry, refresh, updatedAt} = useMonthlyReportQuery({month, mailroomId});

  const hasBusinesses = report?.businesses.some(({name}) => name !== null) ?? false;
  const grouping = hasBusinesses ? chosenGrouping : 'recipients';
  const allRows = useMemo(() => (report ? listReportRows(report, grouping) : []), [report, grouping]);
  const isSearchable = allRows.length >= MIN_SEARCHABLE_ROW_COUNT || text !== '';
  const query = useDeferredValue(text.trim());
  const normalizedQuery = normalizeText(query);
  const rows = allRows.filter(({searchText}) => searchText.includes(normalizedQuery));

  function renderEmptyState() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!report) return <SkeletonList rowCount={6} pictureSize={0} />;
    if (allRows.length > 0) return <EmptyState icon={SearchX} title={t('reports.noResults', {query})} />;
    return (
      <EmptyState
        icon={FileChartColumn}
        title={t('analytics.emptyMonthTitle', {month: formatMonth(month)})}
        message={t('reports.emptyMessage')}
      />
    );
  }

  const header = (
    <Column gap="xs" style={{paddingVertical: space.xs}}>
      <ScopeChips month={month} mailroomId={mailroomId} onMonthChange={setMonth} onMailroomChange={setMailroomId} />
      {report && allRows.length > 0 && (
        <ReportTotalsCard totals={report.totals} isInProgress={month === currentMonth} />
      )}
      <ReportSubscription />
      {hasBusinesses && (
        <SegmentedControl
          options={REPORT_GROUPINGS.map(value => ({value, label: t(`reports.${value}`)}))}
          value={grouping}
          onChange={setChosenGrouping}
        />
      )}
      {isSearchable && <SearchField placeholder={t('reports.searchPlaceholder')} value={text} onChangeText={setText} />}
    </Column>
  );

  return (
    <Screen
      title={t('reports.title')}
      isScrollable={false}
      savedAt={updatedAt}
      headerRight={
        <ExportAction
          title={t('reports.exportTitle', {month: formatMonth(month)})}
          message={t('reports.exportMessage')}
          mailroomId={mailroomId}
          fetchExport={(backend, format) => backend.call(exportMonthlyReportCallable, {month, mailroomId, format})}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        renderItem={({item: {title, details, counts}, index}) => (
          <CardRow index={index} rowCount={rows.length}>
            <ListRow title={title} subtitle={details} highlight={formatCounts(counts)} />
          </CardRow>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        maintainVisibleContentPosition={{disabled: true}}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
