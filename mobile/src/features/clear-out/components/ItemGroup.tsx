import type {Item} from '@postnook/domain/items/item';
import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useItemTitle} from '@app/components/mailroom/item-row/useItemTitle';
import {PackageBadge} from '@app/components/mailroom/package-badge';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Divider} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {useTheme} from '@app/theme/ThemeContext';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';

const PAGE_SIZE = 30;
const SHELF_COLLATOR = new Intl.Collator('en', {numeric: true});

/** The order in which staff walk the shelves. */
function compareByShelf(first: Item, second: Item): number {
  const shelfOrder = SHELF_COLLATOR.compare(first.location ?? '', second.location ?? '');
  return shelfOrder || (first.packageNumber ?? 0) - (second.packageNumber ?? 0);
}

function GroupItemRow({item}: {item: Item}) {
  const navigation = useNavigation();
  const {name, unit} = useItemTitle(item);
  return (
    <>
      <Divider />
      <ListRow
        title={name}
        subtitle={joinParts(unit, item.carrier, formatTimeAgo(item.receivedAt))}
        trailing={<PackageBadge packageNumber={item.packageNumber} location={item.location} />}
        trailingLabel={formatPackageBadge(item.packageNumber, item.location)}
        onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
      />
    </>
  );
}

interface ItemGroupProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  items: Item[];
}

/** A row with the count of `items`, which a tap expands to list them. */
export function ItemGroup({items, ...rowProps}: ItemGroupProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const visibleItems = isExpanded ? [...items].sort(compareByShelf).slice(0, visibleCount) : [];

  return (
    <View>
      <ListRow
        {...rowProps}
        trailing={
          <Row gap="xxs">
            <AppText variant="title">{items.length}</AppText>
            <Chevron size={18} color={colors.textSecondary} />
          </Row>
        }
        trailingLabel={t('common.packageCount', {count: items.length})}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {visibleItems.map(item => (
        <GroupItemRow key={item.id} item={item} />
      ))}
      {isExpanded && visibleCount < items.length && (
        <AppButton
          label={t('clearOut.showMore')}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
