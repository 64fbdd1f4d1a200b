import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ConnectionBanner} from '@app/components/connection-banner';
import {ErrorState} from '@app/components/empty-state';
import {Column} from '@app/components/layout';
import {useListContentStyle} from '@app/components/screen';
import {Section} from '@app/components/section';
import {useMembership} from '@app/hooks/contexts';
import {useIsShortWindow} from '@app/hooks/useIsShortWindow';
import {AttentionList} from '../components/AttentionList';
import {CountTiles} from '../components/CountTiles';
import {HomeHeader} from '../components/HomeHeader';
import {QuickActions, SearchButton} from '../components/QuickActions';
import {SetupChecklist} from '../components/SetupChecklist';
import {TodayCard} from '../components/TodayCard';
import {UnfinishedBatches} from '../components/UnfinishedBatches';
import {useHomeQueries} from '../hooks/useHomeQueries';
import {useStyles} from './HomeScreen.styles';

export function HomeScreen() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const contentStyle = useListContentStyle();
  const isShortWindow = useIsShortWindow();
  const {isAdmin} = useMembership();
  const {countsQuery, batches, hasNoHistory} = useHomeQueries();
  const counts = countsQuery.data;

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false}>
        <HomeHeader counts={counts} batchId={batches[0]?.id} hasError={countsQuery.error !== null} />
        <ConnectionBanner savedAt={countsQuery.updatedAt} />
        <Column gap="md" style={[styles.content, contentStyle]}>
          {hasNoHistory && isAdmin && <SetupChecklist />}
          <Column gap="sm">
            <SearchButton />
            {!countsQuery.error && <CountTiles counts={counts} />}
            <QuickActions />
          </Column>
          {batches.length > 0 && <UnfinishedBatches batches={batches} />}
          {countsQuery.error ? (
            <ErrorState error={countsQuery.error} onRetry={countsQuery.retry} isCompact={isShortWindow} />
          ) : (
            <>
              <Section title={t('home.today')}>
                <TodayCard counts={counts} />
              </Section>
              <Section title={t('home.attention.title')}>
                <AttentionList counts={counts} />
              </Section>
            </>
          )}
        </Column>
      </ScrollView>
      <View style={[styles.statusBarCover, {height: top}]} />
    </View>
  );
}
