import {MAX_SELECTED_ITEM_COUNT} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import type {ItemCriteria} from '@postnook/domain/items/itemFilter';
import type {ItemList} from '@postnook/domain/items/itemPager';
import {isClosedStatus} from '@postnook/domain/items/status';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {useRuntime, useScope} from '@app/hooks/contexts';
import {useIsOnline} from '@app/hooks/useConnection';
import {watchMatchingItems} from '@app/repositories/itemLists';
import {showErrorToast, showToast} from '@app/utils/toast';

/** A "Select all" of a list that has more pages. `items` is `null` until the server has answered. */
interface FullList {
  criteria: ItemCriteria;
  items: Item[] | null;
}

/** Multi-select over the items that match `criteria`. An item that closes or stops matching leaves the selection. */
export function useItemSelection(list: ItemList | undefined, criteria: ItemCriteria) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const scope = useScope();
  const isOnline = useIsOnline();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [fullList, setFullList] = useState<FullList | null>(null);
  const isActive = selectedIds !== null;
  const openItems = (fullList?.items ?? list?.items ?? []).filter(item => !isClosedStatus(item.status));
  const selectItems = (items: Item[]) => setSelectedIds(new Set(items.map(item => item.id)));

  const stop = useCallback(() => {
    setSelectedIds(null);
    setFullList(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, stop]),
  );

  /** Only the first value is selected, so an item that arrives later is not. */
  const receiveItems = useEffectEvent((items: Item[]) => {
    if (!fullList) return;
    if (!fullList.items && items.length > MAX_SELECTED_ITEM_COUNT) {
      showToast('error', t('packages.selection.limit', {count: MAX_SELECTED_ITEM_COUNT}));
      return setFullList(null);
    }
    if (!fullList.items) selectItems(items);
    setFullList({...fullList, items});
  });

  const fullCriteria = fullList?.criteria;
  useEffect(() => {
    if (!fullCriteria) return;
    return backend.subscribeToSource(
      watchMatchingItems(scope, fullCriteria, MAX_SELECTED_ITEM_COUNT + 1),
      receiveItems,
      error => {
        showErrorToast(error);
        stop();
      },
    );
  }, [backend, scope, fullCriteria, stop]);

  function selectAll(): void {
    if (fullList?.items || !list?.hasMore) return selectItems(openItems);
    setFullList({
      criteria: {...criteria, statuses: criteria.statuses.filter(status => !isClosedStatus(status))},
      items: null,
    });
  }

  function toggle({id}: Item): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  return {
    isActive,
    canStart: openItems.length > 0,
    canSelectAll: isOnline || !list?.hasMore,
    isSelectingAll: fullList?.items === null,
    selectedItems: openItems.filter(item => selectedIds?.has(item.id)),
    isSelected: ({id}: Item) => selectedIds?.has(id) ?? false,
    start: () => selectItems([]),
    stop,
    selectAll,
    toggle,
  };
}

export type ItemSelection = ReturnType<typeof useItemSelection>;
