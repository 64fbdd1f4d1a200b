import {useNavigation} from '@react-navigation/native';
import type {Item} from '@postnook/domain/items/item';
import {isItemWaiting} from '@postnook/domain/items/itemOutcome';
import type {ExpectedPickup} from '@postnook/domain/pickups/expectedPickup';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {sortBy, uniqBy} from 'es-toolkit/array';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PackageBadge} from '@app/components/mailroom/package-badge';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {useCollectableItemsQuery} from '@app/features/pickup/hooks/useCollectableItemsQuery';
import {useNow} from '@app/hooks/useNow';
import {useRecipient} from '@app/hooks/useRoster';
import {formatBuildingAndUnit, formatTimeAgo, joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import {useExpectedPickups} from '../hooks/useExpectedPickups';

const COLLAPSED_ROW_COUNT = 4;
const MAX_BADGE_COUNT = 4;

/** Orders the items by shelf. Those without a number that share a shelf need one badge. */
function listBadgeItems(items: Item[]): Item[] {
  const labelledItems = items.filter(({packageNumber, location}) => packageNumber !== null || location);
  const distinctItems = uniqBy(labelledItems, ({packageNumber, location}) => packageNumber ?? location);
  return sortBy(distinctItems, [item => item.location ?? '', item => item.packageNumber ?? 0]);
}

function ExpectedPickupRow({pickup: {id: recipientId, createdAt}, now}: {pickup: ExpectedPickup; now: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const recipient = useRecipient(recipientId);
  const items = useCollectableItemsQuery(recipientId).data?.filter(isItemWaiting);
  const name = recipient ? getDisplayName(recipient) : t('home.expected.unknownName');
  const badgeItems = listBadgeItems(items ?? []);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={joinParts(name, formatBuildingAndUnit(recipient?.building, recipient?.unit))}
      subtitle={joinParts(items && t('home.expected.packages', {count: items.length}), formatTimeAgo(createdAt, now))}
      trailingLabel={badgeItems.map(item => formatPackageBadge(item.packageNumber, item.location)).join(', ')}
      trailing={
        <Row gap="xs" wrap justify="flex-end" style={{flexShrink: 1}}>
          {badgeItems.slice(0, MAX_BADGE_COUNT).map(({id, packageNumber, location}) => (
            <PackageBadge key={id} packageNumber={packageNumber} location={location} />
          ))}
          {badgeItems.length > MAX_BADGE_COUNT && (
            <AppText weight="bold" color="textSecondary">
              {t('home.expected.moreBadges', {count: badgeItems.length - MAX_BADGE_COUNT})}
            </AppText>
          )}
        </Row>
      }
      onPress={() => navigation.navigate('Pickup', {recipientId})}
    />
  );
}

/** The recipients who have said "I'm on my way", with what to fetch for them. */
export function ExpectedPickups() {
  const {t} = useTranslation();
  const now = useNow();
  const pickups = useExpectedPickups(now);
  const [isExpanded, setIsExpanded] = useState(false);
  if (pickups.length === 0) return null;
  // The newest are shown, because the older ones include those who did not come.
  const visiblePickups = isExpanded ? pickups : pickups.slice(-COLLAPSED_ROW_COUNT);

  return (
    <Section title={t('home.expected.title')}>
      <ListCard>
        {visiblePickups.map(pickup => (
          <ExpectedPickupRow key={pickup.id} pickup={pickup} now={now} />
        ))}
      </ListCard>
      {pickups.length > COLLAPSED_ROW_COUNT && (
        <AppButton
          variant="link"
          size="compact"
          label={isExpanded ? t('home.expected.showFewer') : t('home.expected.showAll', {count: pickups.length})}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
