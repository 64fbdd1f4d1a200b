import {useNavigation} from '@react-navigation/native';
import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {AppText} from '@app/components/app-text';
import {TouchableCard} from '@app/components/card';
import {CheckboxMark} from '@app/components/checkbox';
import {Column} from '@app/components/layout';
import {Thumbnail} from '@app/components/media-image';
import {ShelfBadge} from '@app/components/shelf-badge';
import {useStatusLabel} from '@app/components/status-pill';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {ItemPills, getItemFlags} from './ItemPills';
import {useStyles} from './styles';
import {useItemTitle} from './useItemTitle';

/** On a narrower screen, or with larger text, the pills do not fit between the photo and the shelf. */
const MIN_WIDE_LAYOUT_WIDTH = 350;

interface ItemRowProps {
  item: Item;
  now?: number;
  /** Defaults to opening Item detail. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Either value turns the row into a checkbox. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function ItemRow({item, now, onPress, onLongPress, isSelected, disabled}: ItemRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
  const pills = <ItemPills item={item} isCompact />;
  const {name, unit} = useItemTitle(item);
  const shelf = isClosedStatus(item.status) ? null : item.location;
  const source = joinParts(
    item.direction === 'outbound' && t('packages.directions.outbound'),
    item.carrier,
    item.retailer !== item.carrier && item.retailer,
  );
  const timeAgo = formatTimeAgo(item.receivedAt, now);
  const label = joinParts(
    name,
    unit,
    source,
    timeAgo,
    useStatusLabel(item),
    ...getItemFlags(item).map(flag => t(flag.labelKey)),
    shelf && t('common.shelfName', {shelf}),
  );

  return (
    <TouchableCard
      label={label}
      style={[styles.card, isSelected && styles.selected, disabled && styles.disabled]}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress ?? (() => navigation.navigate('ItemDetail', {itemId: item.id}))}
      onLongPress={onLongPress}
    >
      <View style={styles.main}>
        <View>
          <Thumbnail photoKey={item.photoKey} size={isNarrow ? 44 : 52} />
          {isSelected !== undefined && !disabled && (
            <View style={styles.checkbox}>
              <CheckboxMark isChecked={isSelected} />
            </View>
          )}
        </View>
        <Column fill>
          <View style={styles.line}>
            <AppText weight="bold" numberOfLines={2}>
              {name}
            </AppText>
            {unit ? (
              <AppText variant="label" weight="bold" color="textSecondary" numberOfLines={1}>
                {unit}
              </AppText>
            ) : null}
          </View>
          <AppText variant="label" color="textSecondary" numberOfLines={2} style={styles.source}>
            {joinParts(source, timeAgo)}
          </AppText>
          {!isNarrow && pills}
        </Column>
        <ShelfBadge location={shelf} />
      </View>
      {isNarrow && pills}
    </TouchableCard>
  );
}
