import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ConnectionBanner} from '@app/components/mailroom/connection-banner';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {ErrorState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {useListContentStyle} from '@app/components/mailroom/screen';
import {Section} from '@app/components/primitives/section';
import {WaitingParcelsCard} from '@app/features/outbound/components/WaitingParcelsCard';
import {useMembership} from '@app/hooks/contexts';
import {useIsShortWindow} from '@app/hooks/useIsShortWindow';
import {AttentionList} from '../components/AttentionList';
import {CountTiles} from '../components/CountTiles';
import {ExpectedPickups} from '../components/ExpectedPickups';
import {HomeHeader} from '../components/HomeHeader';
import {NotifyProgress} from '../components/NotifyProgress';
import {QuickActions} from '../components/QuickActions';
import {SetupChecklist} from '../components/SetupChecklist';
import {TellInPersonList} from '../components/TellInPersonList';
import {TodayCard} from '../components/TodayCard';
import {TransferSummary} from '../components/TransferSummary';
import {UnfinishedBatches} from '../components/UnfinishedBatches';
import {useHomeQueries} from '../hooks/useHomeQueries';
import {useStyles} from './HomeScreen.styles';

/** The index of the connection banner's wrapper among the scroll view's children. */
const BANNER_INDEX = 1;

export function HomeScreen() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const contentStyle = useListContentStyle();
  const isShortWindow = useIsShortWindow();
  const {isAdmin} = useMembership();
  const {countsQuery, refresh, batches, hasHistory} = useHomeQueries();
  const counts = countsQuery.data;

  return (
    <View style={styles.screen}>
      <View style={styles.overscrollBackground} />
      <View style={[styles.statusBarCover, {height: top}]} />
      <ScrollView
        stickyHeaderIndices={[BANNER_INDEX]}
        refreshControl={<PullToRefresh onRefresh={refresh} isOnDark />}
        contentContainerStyle={styles.scrollContent}
      >
        <HomeHeader counts={counts} />
        <View>
          <ConnectionBanner savedAt={countsQuery.updatedAt} />
        </View>
        <Column gap="md" style={[styles.content, contentStyle]}>
          <NotifyProgress />
          <ExpectedPickups />
          {isAdmin && hasHistory !== undefined && <SetupChecklist hasHistory={hasHistory} />}
          <Column gap="sm">
            {!countsQuery.error && <CountTiles counts={counts} />}
            <QuickActions />
          </Column>
          {counts && counts.inPerson > 0 && <TellInPersonList itemCount={counts.inPerson} />}
          {counts && <TransferSummary counts={counts.transfers} />}
          {batches.length > 0 && <UnfinishedBatches batches={batches} />}
          {countsQuery.error ? (
            <ErrorState error={countsQuery.error} onRetry={countsQuery.retry} isCompact={isShortWindow} />
          ) : (
            <>
              <Section title={t('home.attention.title')}>
                <AttentionList counts={counts} />
                <WaitingParcelsCard count={counts?.waitingForCourier ?? 0} />
              </Section>
              <Section title={t('home.today')}>
                <TodayCard counts={counts} />
              </Section>
            </>
          )}
        </Column>
      </ScrollView>
    </View>
  );
}
