import {getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {useMemo} from 'react';
import {View} from 'react-native';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {AppText} from '@app/components/primitives/app-text';
import {useListContentStyle} from '@app/components/mailroom/screen';
import {useMembership} from '@app/hooks/contexts';
import {useNow} from '@app/hooks/useNow';
import {formatDay} from '@app/utils/format';
import type {ItemSelection} from '../hooks/useItemSelection';
import {useStyles} from './ItemList.styles';
import {ItemRow} from '@app/components/mailroom/item-row';

/** A heading, or an item. */
type ListEntry = string | Item;

/** A new item stays in view when the list is at its top, and does not move a list that is scrolled down. */
const CONTENT_POSITION = {autoscrollToTopThreshold: 40};

interface ItemListProps extends Pick<
  FlashListProps<ListEntry>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  /** Newest first. */
  items: Item[];
  /** Items that are listed first, under headings of their own. An empty section is left out. */
  topSections?: {heading: string; items: Item[]}[];
  getCaption?: (item: Item) => string;
  showsMailroom?: boolean;
  selection?: ItemSelection;
  onRefresh: () => Promise<unknown>;
}

/** Converts time zones once a day instead of once an item, because each conversion is a native call in Hermes. */
function insertDayHeadings(items: Item[], timeZone: string, now: number): ListEntry[] {
  const entries: ListEntry[] = [];
  let dayStart = Infinity;
  for (const item of items) {
    if (item.receivedAt < dayStart) {
      dayStart = getDayRange(getCalendarDate(item.receivedAt, timeZone), timeZone).start;
      entries.push(formatDay(item.receivedAt, timeZone, now));
    }
    entries.push(item);
  }
  return entries;
}

/** A long press starts a selection, during which a tap selects instead of opening. Closed items have no bulk action. */
function getSelectionProps(item: Item, {isActive, isSelected, toggle}: ItemSelection) {
  const isClosed = isClosedStatus(item.status);
  // `onLongPress` stays set once the selection starts; without it, lifting the finger would count as a tap.
  const onLongPress = isClosed ? undefined : () => toggle(item);
  if (!isActive) return {onLongPress};
  return {isSelected: !isClosed && isSelected(item), disabled: isClosed, onPress: () => toggle(item), onLongPress};
}

export function ItemList({
  items,
  topSections,
  getCaption,
  showsMailroom,
  selection,
  onRefresh,
  ...listProps
}: ItemListProps) {
  const styles = useStyles();
  const now = useNow();
  const {timeZone} = useMembership().organisation;
  const entries = useMemo(
    () => [
      ...(topSections ?? []).flatMap(section => (section.items.length > 0 ? [section.heading, ...section.items] : [])),
      ...insertDayHeadings(items, timeZone, now),
    ],
    [topSections, items, timeZone, now],
  );

  return (
    <FlashList
      {...listProps}
      data={entries}
      keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={entry => typeof entry}
      renderItem={({item: entry}) =>
        typeof entry === 'string' ? (
          <AppText variant="label" weight="bold" color="textSecondary" role="heading" style={styles.heading}>
            {entry}
          </AppText>
        ) : (
          <View style={styles.row}>
            <ItemRow
              item={entry}
              now={now}
              showsMailroom={showsMailroom}
              caption={getCaption?.(entry)}
              {...(selection && getSelectionProps(entry, selection))}
            />
          </View>
        )
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={useListContentStyle()}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
