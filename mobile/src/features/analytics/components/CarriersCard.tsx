import type {Analytics} from '@postnook/domain/analytics/callables';
import type {CarrierCount} from '@postnook/domain/analytics/carriers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {useFontScale} from '@app/theme/useFontScale';
import {formatPercent} from '@app/utils/format';
import {useStyles} from './CarriersCard.styles';

const COLLAPSED_CARRIER_COUNT = 5;
const NAME_WIDTH = 92;
const PERCENT_WIDTH = 38;

function sumCounts(carriers: CarrierCount[]): number {
  return carriers.reduce((sum, carrier) => sum + carrier.count, 0);
}

interface CarrierRowProps extends CarrierCount {
  totalCount: number;
  /** The count that fills the track. */
  maxCount: number;
}

function CarrierRow({name, count, totalCount, maxCount}: CarrierRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const fraction = count / totalCount;
  const percent = fraction < 0.01 ? t('analytics.underOnePercent') : formatPercent(fraction);
  return (
    <Row gap="xs" accessible aria-label={`${name}, ${t('common.packageCount', {count})}, ${percent}`}>
      <AppText numberOfLines={2} style={[styles.name, {width: NAME_WIDTH * fontScale}]}>
        {name}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${(count / maxCount) * 100}%`}]} />
      </View>
      <AppText variant="label" weight="bold" align="right" style={{minWidth: PERCENT_WIDTH * fontScale}}>
        {percent}
      </AppText>
    </Row>
  );
}

export function CarriersCard({analytics: {carriers, receivedCount}}: {analytics: Analytics}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedCount = isExpanded ? carriers.length : COLLAPSED_CARRIER_COUNT;
  const rows = [
    ...carriers.slice(0, listedCount),
    {name: t('analytics.otherCarriers'), count: sumCounts(carriers.slice(listedCount))},
    {name: t('analytics.noCarrier'), count: receivedCount - sumCounts(carriers)},
  ].filter(row => row.count > 0);
  const maxCount = Math.max(...rows.map(row => row.count));

  return (
    <Card style={useStyles().card}>
      <AppText variant="title" role="heading">
        {t('analytics.carriers')}
      </AppText>
      {rows.map((row, index) => (
        <CarrierRow key={index} {...row} totalCount={receivedCount} maxCount={maxCount} />
      ))}
      {carriers.length > COLLAPSED_CARRIER_COUNT && (
        <AppButton
          variant="link"
          size="compact"
          label={
            isExpanded ? t('analytics.showFewerCarriers') : t('analytics.showAllCarriers', {count: carriers.length})
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
