import type {Analytics} from '@postnook/domain/analytics/callables';
import {addCalendarMonths, formatMonth, getPercentageChange, type Period} from '@postnook/domain/analytics/period';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {Pill} from '@app/components/primitives/pill';
import {space} from '@app/theme/tokens';
import {DailyChart} from './DailyChart';

function ChangePill({change, baseline}: {change: number; baseline: string}) {
  const {t} = useTranslation();
  if (change === 0) return <Pill tone="neutral" label={t('analytics.unchanged', {baseline})} />;

  const isIncrease = change > 0;
  const values = {percent: Math.abs(change), baseline};
  return (
    <View
      accessible
      aria-label={t(isIncrease ? 'analytics.changeUp' : 'analytics.changeDown', values)}
      style={{flexShrink: 1}}
    >
      <Pill
        tone={isIncrease ? 'success' : 'neutral'}
        icon={isIncrease ? TrendingUp : TrendingDown}
        label={t('analytics.change', values)}
      />
    </View>
  );
}

interface ReceivedCardProps {
  analytics: Analytics;
  period: Period;
  isCurrentMonth: boolean;
}

export function ReceivedCard({
  analytics: {days, receivedCount, previousReceivedCount},
  period,
  isCurrentMonth,
}: ReceivedCardProps) {
  const {t} = useTranslation();
  const change = getPercentageChange(receivedCount, previousReceivedCount);

  function getBaseline(): string {
    if (typeof period === 'number') return t('analytics.daysBefore', {count: period});
    return isCurrentMonth ? t('analytics.lastMonthSoFar') : formatMonth(addCalendarMonths(period, -1));
  }

  return (
    <Card style={{gap: space.xxs}}>
      <Column>
        <AppText variant="label" color="textSecondary" role="heading">
          {t('analytics.received')}
        </AppText>
        <Row wrap style={{columnGap: space.sm}}>
          <AppText variant="display">{t('analytics.number', {value: receivedCount})}</AppText>
          {change !== null && <ChangePill change={change} baseline={getBaseline()} />}
        </Row>
      </Column>
      <DailyChart days={days} />
    </Card>
  );
}
