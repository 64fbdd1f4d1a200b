import {PERIOD_DAY_COUNTS, type PeriodDayCount} from '@postnook/domain/analytics/period';
import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {IconButton} from '@app/components/primitives/icon-button';
import {Column} from '@app/components/primitives/layout';
import {Screen} from '@app/components/mailroom/screen';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {AnalyticsSkeleton} from '../components/AnalyticsSkeleton';
import {CarriersCard} from '../components/CarriersCard';
import {ExportSheet} from '../components/ExportSheet';
import {PickupCards} from '../components/PickupCards';
import {ReceivedCard} from '../components/ReceivedCard';
import {useAnalyticsQuery} from '../hooks/useAnalyticsQuery';

export function AnalyticsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState<PeriodDayCount>(30);
  const [isExportVisible, setIsExportVisible] = useState(false);
  const {data: analytics, error, retry, refresh, updatedAt} = useAnalyticsQuery(dayCount);

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!analytics) return <AnalyticsSkeleton />;
    if (analytics.receivedCount === 0 && analytics.staleCount === 0 && analytics.averagePickupMs === null) {
      return (
        <EmptyState
          icon={ChartColumn}
          title={t('analytics.emptyTitle', {count: dayCount})}
          message={t('analytics.emptyMessage')}
          action={{label: t('analytics.scan'), onPress: () => navigation.navigate('Scan')}}
        />
      );
    }
    return (
      <Column gap="xs">
        <ReceivedCard analytics={analytics} />
        <PickupCards analytics={analytics} />
        {analytics.receivedCount > 0 && <CarriersCard analytics={analytics} />}
      </Column>
    );
  }

  return (
    <Screen
      title={t('analytics.title')}
      savedAt={updatedAt}
      onRefresh={refresh}
      headerRight={
        <IconButton
          icon={Share}
          color="onDark"
          label={t('analytics.export.open')}
          onPress={() => setIsExportVisible(true)}
        />
      }
    >
      <SegmentedControl
        options={PERIOD_DAY_COUNTS.map(value => ({value, label: t('analytics.period', {count: value})}))}
        value={dayCount}
        onChange={setDayCount}
      />
      {renderContent()}
      <ExportSheet isVisible={isExportVisible} dayCount={dayCount} onClose={() => setIsExportVisible(false)} />
    </Screen>
  );
}
