import type {Analytics} from '@postnook/domain/analytics/callables';
import {getPercentageChange} from '@postnook/domain/analytics/period';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Card, TouchableCard} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {Pill} from '@app/components/primitives/pill';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useTheme} from '@app/theme/ThemeContext';
import {space} from '@app/theme/tokens';
import {formatDuration} from '../format';

const CARD_STYLE = {flex: 1, gap: 0};

function AveragePickupCard({analytics: {averagePickupMs, previousAveragePickupMs}}: {analytics: Analytics}) {
  const {t} = useTranslation();
  const change = getPercentageChange(averagePickupMs, previousAveragePickupMs);
  return (
    <Card style={CARD_STYLE}>
      <Row wrap style={{columnGap: space.xs}}>
        <AppText variant="heading">
          {averagePickupMs === null ? t('analytics.noPickups') : formatDuration(averagePickupMs)}
        </AppText>
        {change ? (
          <Pill
            tone={change < 0 ? 'success' : 'warning'}
            label={t(change < 0 ? 'analytics.faster' : 'analytics.slower', {percent: Math.abs(change)})}
          />
        ) : null}
      </Row>
      <AppText variant="label" color="textSecondary">
        {t('analytics.averagePickup')}
      </AppText>
    </Card>
  );
}

interface PickupCardsProps {
  analytics: Analytics;
  mailroomId: string | null;
}

/** It opens Packages only when that list, which shows this phone's mailroom, holds the packages that it counts. */
function StaleCard({analytics: {staleCount, staleDays}, mailroomId}: PickupCardsProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const opensList = useMailroomFilter() === mailroomId;
  const label = t('analytics.stale', {count: staleDays});
  const content = (
    <>
      <Row justify="space-between">
        <AppText variant="heading">{t('analytics.number', {value: staleCount})}</AppText>
        {opensList && <ChevronRight size={18} color={colors.textSecondary} />}
      </Row>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </>
  );
  if (!opensList) return <Card style={CARD_STYLE}>{content}</Card>;
  return (
    <TouchableCard
      label={`${label}, ${staleCount}`}
      style={CARD_STYLE}
      onPress={() => navigation.navigate('Tabs', {screen: 'Packages', params: {filter: {status: 'stale'}}})}
    >
      {content}
    </TouchableCard>
  );
}

export function PickupCards(props: PickupCardsProps) {
  return (
    <Row gap="xs" align="stretch">
      <AveragePickupCard analytics={props.analytics} />
      <StaleCard {...props} />
    </Row>
  );
}
