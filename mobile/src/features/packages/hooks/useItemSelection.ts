import {useFocusEffect} from '@react-navigation/native';
import {MAX_CHANGE_ITEM_COUNT} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {showToast} from '@app/utils/toast';

/** Multi-select over `items`. An item that closes or leaves the list also leaves the selection. */
export function useItemSelection(items: Item[]) {
  const {t} = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isActive = selectedIds !== null;
  const openItems = items.filter(item => !isClosedStatus(item.status));
  const selectedItems = openItems.filter(item => selectedIds?.includes(item.id));

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  function selectItems(nextItems: Item[]): void {
    if (nextItems.length > MAX_CHANGE_ITEM_COUNT) {
      showToast('info', t('packages.selection.limit', {count: MAX_CHANGE_ITEM_COUNT}));
    }
    setSelectedIds(nextItems.slice(0, MAX_CHANGE_ITEM_COUNT).map(item => item.id));
  }

  return {
    isActive,
    canStart: openItems.length > 0,
    selectedItems,
    start: () => selectItems([]),
    stop: () => setSelectedIds(null),
    selectAll: () => selectItems(openItems),
    toggle: (item: Item) =>
      selectItems(
        selectedItems.includes(item) ? selectedItems.filter(other => other !== item) : [...selectedItems, item],
      ),
  };
}

export type ItemSelection = ReturnType<typeof useItemSelection>;
