import type {HomeCounts} from '@postnook/domain/home/callables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {Count} from './Count';
import {TREND_HEIGHT, useStyles} from './styles';

function Total({name, value}: {name: string; value: number | undefined}) {
  const {t} = useTranslation();
  return (
    <Column
      style={useStyles().total}
      accessible
      role="group"
      aria-label={t('home.countLabel', {name, value: value ?? t('common.loading')})}
    >
      <Count value={value} />
      <AppText variant="label" color="textSecondary">
        {name}
      </AppText>
    </Column>
  );
}

export function TodayCard({counts}: {counts: HomeCounts | undefined}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const dailyCounts = counts?.receivedByDay ?? [];
  const maxCount = Math.max(1, ...dailyCounts);

  return (
    <Card style={styles.today}>
      <Total name={t('home.received')} value={dailyCounts.at(-1)} />
      <Total name={t('home.pickedUp')} value={counts?.pickedUpToday} />
      {dailyCounts.length > 0 && (
        <Row
          align="flex-end"
          accessible
          role="img"
          aria-label={t('home.trend', {counts: dailyCounts.join(', ')})}
          style={styles.trend}
        >
          {dailyCounts.map((count, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                index === dailyCounts.length - 1 && styles.todayBar,
                {height: (count / maxCount) * TREND_HEIGHT},
              ]}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
