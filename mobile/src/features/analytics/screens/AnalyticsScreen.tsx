import {exportItemsCallable} from '@postnook/domain/analytics/callables';
import {PERIOD_DAY_COUNTS, formatMonth, type Period} from '@postnook/domain/analytics/period';
import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {AnalyticsSkeleton} from '../components/AnalyticsSkeleton';
import {BusiestHoursCard} from '../components/BusiestHoursCard';
import {CarriersCard} from '../components/CarriersCard';
import {ExportAction} from '../components/ExportAction';
import {PickupCards} from '../components/PickupCards';
import {ReceivedCard} from '../components/ReceivedCard';
import {ScopeChips} from '../components/ScopeChips';
import {useAnalyticsQuery} from '../hooks/useAnalyticsQuery';
import {useMonths} from '../hooks/useMonths';

export function AnalyticsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentMonth} = useMonths();
  const [period, setPeriod] = useState<Period>(30);
  const [mailroomId, setMailroomId] = useState<string | null>(null);
  const {data: analytics, error, retry, refresh, updatedAt} = useAnalyticsQuery({period, mailroomId});

  const month = typeof period === 'string' ? period : null;
  const periodOptions: {value: Period; label: string}[] = [
    ...PERIOD_DAY_COUNTS.map(value => ({value, label: t('analytics.period', {count: value})})),
    {value: month ?? currentMonth, label: t('analytics.month')},
  ];

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!analytics) return <AnalyticsSkeleton />;
    if (analytics.receivedCount === 0 && analytics.staleCount === 0 && analytics.averagePickupMs === null) {
      const isPastMonth = month !== null && month !== currentMonth;
      return (
        <EmptyState
          icon={ChartColumn}
          title={
            typeof period === 'number'
              ? t('analytics.emptyTitle', {count: period})
              : t('analytics.emptyMonthTitle', {month: formatMonth(period)})
          }
          message={t(isPastMonth ? 'analytics.emptyPastMessage' : 'analytics.emptyMessage')}
          action={isPastMonth ? undefined : {label: t('analytics.scan'), onPress: () => navigation.navigate('Scan')}}
        />
      );
    }
    return (
      <Column key={`${period}:${mailroomId}`} gap="xs">
        <ReceivedCard analytics={analytics} period={period} isCurrentMonth={month === currentMonth} />
        <PickupCards analytics={analytics} mailroomId={mailroomId} />
        {analytics.receivedCount > 0 && <CarriersCard analytics={analytics} />}
        <BusiestHoursCard analytics={analytics} />
      </Column>
    );
  }

  return (
    <Screen
      title={t('analytics.title')}
      savedAt={updatedAt}
      onRefresh={refresh}
      headerRight={
        <ExportAction
          title={
            typeof period === 'number'
              ? t('analytics.export.title', {count: period})
              : t('analytics.export.monthTitle', {month: formatMonth(period)})
          }
          message={t('analytics.export.message')}
          mailroomId={mailroomId}
          fetchExport={(backend, format, cursor) =>
            backend.call(exportItemsCallable, {period, mailroomId, format, cursor})
          }
        />
      }
    >
      <Column gap="xs">
        <SegmentedControl options={periodOptions} value={period} onChange={setPeriod} />
        <ScopeChips month={month} mailroomId={mailroomId} onMonthChange={setPeriod} onMailroomChange={setMailroomId} />
        {renderContent()}
        <ListCard>
          <ListRow
            leading={<IconTile icon={FileChartColumn} tone="accent" />}
            title={t('reports.title')}
            subtitle={t('reports.hint')}
            onPress={() => navigation.navigate('MonthlyReport', {month: month ?? undefined, mailroomId})}
          />
        </ListCard>
      </Column>
    </Screen>
  );
}
