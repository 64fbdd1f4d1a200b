import {useNavigation} from '@react-navigation/native';
import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {getOpenPackageNumber} from '@postnook/domain/packageNumbers/packageNumber';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MailroomName} from '@app/components/mailroom/mailroom-name';
import {AppText} from '@app/components/primitives/app-text';
import {TouchableCard} from '@app/components/primitives/card';
import {CheckboxMark} from '@app/components/primitives/checkbox';
import {ItemHeading} from '@app/components/mailroom/item-heading';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {useStatusLabel} from '@app/components/mailroom/status-pill';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {useRecipient} from '@app/hooks/useRoster';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {formatBuildingAndUnit, formatTimeAgo, joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import {ItemPills, getItemFlags} from './ItemPills';
import {useStyles} from './styles';
import {useItemTitle} from './useItemTitle';

interface ItemRowProps {
  item: Item;
  now?: number;
  /** One more line under the carrier, such as what a search matched. */
  caption?: string;
  /** Names the item's mailroom when there are several, for a list that covers them all. */
  showsMailroom?: boolean;
  /** Defaults to opening Item detail. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Either value turns the row into a checkbox. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function ItemRow({item, now, caption, showsMailroom, onPress, onLongPress, isSelected, disabled}: ItemRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  // In a narrow window, the pills do not fit between the photo and the shelf.
  const isNarrow = useIsNarrowWindow();
  const pills = <ItemPills item={item} isCompact />;
  const {name, unit} = useItemTitle(item);
  const shelf = isClosedStatus(item.status) ? null : item.location;
  const packageNumber = getOpenPackageNumber(item);
  const recipient = useRecipient(item.recipientId);
  const buildingAndUnit = formatBuildingAndUnit(recipient?.building, unit);
  const mailroomLabel = useMailroomLabel(item.mailroomId);
  const mailroomName = showsMailroom ? mailroomLabel : undefined;
  const source = joinParts(
    recipient?.archived && !item.isErased && t('common.movedOut'),
    item.direction === 'outbound' && t('packages.directions.outbound'),
    item.carrier,
    item.retailer !== item.carrier && item.retailer,
  );
  const timeAgo = formatTimeAgo(item.receivedAt, now);
  const label = joinParts(
    name,
    buildingAndUnit,
    source,
    timeAgo,
    useStatusLabel(item),
    ...getItemFlags(item).map(flag => t(flag.labelKey)),
    mailroomName,
    formatPackageBadge(packageNumber, shelf),
    caption,
  );

  const picture = (
    <View>
      <Thumbnail item={item} size={isNarrow ? 44 : 52} />
      {isSelected !== undefined && !disabled && (
        <View style={styles.checkbox}>
          <CheckboxMark isChecked={isSelected} />
        </View>
      )}
    </View>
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
      <ItemHeading picture={picture} title={name} unit={buildingAndUnit} packageNumber={packageNumber} shelf={shelf}>
        <AppText variant="label" color="textSecondary" numberOfLines={3} style={styles.source}>
          {joinParts(source, timeAgo)}
        </AppText>
        {mailroomName ? <MailroomName name={mailroomName} /> : null}
        {caption ? (
          <AppText variant="label" weight="medium" color="accentText" numberOfLines={3} style={styles.source}>
            {caption}
          </AppText>
        ) : null}
        {!isNarrow && pills}
      </ItemHeading>
      {isNarrow && pills}
    </TouchableCard>
  );
}
