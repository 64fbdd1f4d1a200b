import {useNavigation} from '@react-navigation/native';
import type {Item} from '@postnook/domain/items/item';
import type {ExpectedPickup} from '@postnook/domain/pickups/expectedPickup';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {sortBy, uniqBy} from 'es-toolkit/array';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PackageBadge} from '@app/components/mailroom/package-badge';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {ListCard} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {useNow} from '@app/hooks/useNow';
import {useRecipient} from '@app/hooks/useRoster';
import {formatBuildingAndUnit, formatTimeAgo, joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import {useExpectedItems, useExpectedPickups} from '../hooks/useExpectedPickups';
import {ExpandButton} from './ExpandButton';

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
  const {items, hasMore} = useExpectedItems(recipientId);
  const name = recipient ? getDisplayName(recipient) : t('home.expected.unknownName');
  const badgeItems = listBadgeItems(items ?? []);
  const itemCount =
    items &&
    (hasMore
      ? t('home.expected.manyPackages', {count: items.length + 1})
      : t('home.expected.packages', {count: items.length}));

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={joinParts(name, formatBuildingAndUnit(recipient?.building, recipient?.unit))}
      subtitle={joinParts(itemCount, formatTimeAgo(createdAt, now))}
      trailingLabel={badgeItems.map(item => formatPackageBadge(item.packageNumber, item.location)).join(', ')}
      trailing={
        <Row gap="xs" wrap justify="flex-end" style={{flexShrink: 1}}>
          {badgeItems.map(({id, packageNumber, location}) => (
            <PackageBadge key={id} packageNumber={packageNumber} location={location} />
          ))}
          {hasMore && (
            <AppText weight="bold" color="textSecondary">
              {t('home.expected.moreBadges')}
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
  const [isExpanded, setIsExpanded] = useState(false);
  const {pickups, hasMore} = useExpectedPickups(now, isExpanded);
  if (pickups.length === 0) return null;

  return (
    <Section title={t('home.expected.title')}>
      <ListCard>
        {pickups.map(pickup => (
          <ExpectedPickupRow key={pickup.id} pickup={pickup} now={now} />
        ))}
      </ListCard>
      {hasMore && <ExpandButton label={t('home.expected.showAll')} isExpanded={isExpanded} onChange={setIsExpanded} />}
    </Section>
  );
}
