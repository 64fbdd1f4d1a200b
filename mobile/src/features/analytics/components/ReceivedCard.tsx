import type {Analytics} from '@postnook/domain/analytics/callables';
import {getPercentageChange} from '@postnook/domain/analytics/period';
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

function ChangePill({change, dayCount}: {change: number; dayCount: number}) {
  const {t} = useTranslation();
  if (change === 0) return <Pill tone="neutral" label={t('analytics.unchanged', {count: dayCount})} />;

  const isIncrease = change > 0;
  const values = {percent: Math.abs(change), count: dayCount};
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

export function ReceivedCard({analytics: {days, receivedCount, previousReceivedCount}}: {analytics: Analytics}) {
  const {t} = useTranslation();
  const change = getPercentageChange(receivedCount, previousReceivedCount);
  return (
    <Card style={{gap: space.xxs}}>
      <Column>
        <AppText variant="label" color="textSecondary" role="heading">
          {t('analytics.received')}
        </AppText>
        <Row wrap style={{columnGap: space.sm}}>
          <AppText variant="display">{t('analytics.number', {value: receivedCount})}</AppText>
          {change !== null && <ChangePill change={change} dayCount={days.length} />}
        </Row>
      </Column>
      <DailyChart key={days.length} days={days} />
    </Card>
  );
}
