import {MAX_CHANGE_ITEM_COUNT, changeItemsCallable, type StaffChange} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useMutation} from '@tanstack/react-query';
import {chunk} from 'es-toolkit/array';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showToast} from '@app/utils/toast';
import {useRuntime} from './contexts';

interface ItemsChange {
  changeId: string;
  itemIds: string[];
  change: StaffChange;
}

/**
 * Calls `changeItems` for any number of items, one chunk after another, and stops at the first error.
 * `onFinished` runs on success, and on a conflict, which no second try would resolve.
 */
export function useChangeItemsMutation(onFinished?: () => void) {
  const {t} = useTranslation();
  const {backend, services} = useRuntime();
  const [completedCount, setCompletedCount] = useState(0);

  async function sendChunks({changeId, itemIds, change}: ItemsChange): Promise<void> {
    for (const [index, chunkIds] of chunk(itemIds, MAX_CHANGE_ITEM_COUNT).entries()) {
      const count = index * MAX_CHANGE_ITEM_COUNT;
      setCompletedCount(count);
      try {
        await backend.call(changeItemsCallable, {changeId: `${changeId}-${index}`, itemIds: chunkIds, change});
      } catch (error) {
        const progress = count > 0 ? t('packages.changed.partly', {count, totalCount: itemIds.length}) : undefined;
        showToast('error', getErrorMessage(error), progress);
        throw error;
      }
    }
  }

  const {mutate, isPending, isError, variables} = useMutation({
    mutationFn: sendChunks,
    onSuccess(_response, {itemIds, change}) {
      showToast('success', t(`packages.changed.${change.action}`, {count: itemIds.length}));
      onFinished?.();
    },
    onError(error) {
      if (hasErrorCode(error, 'item_closed', 'status_conflict')) onFinished?.();
    },
  });

  /** A request that timed out may still have been applied, so trying the same one again keeps its id. */
  function changeItems(items: Pick<Item, 'id'>[], change: StaffChange): void {
    const itemIds = items.map(item => item.id);
    const isRetry =
      isError && JSON.stringify([variables.itemIds, variables.change]) === JSON.stringify([itemIds, change]);
    mutate({changeId: isRetry ? variables.changeId : services.createId(), itemIds, change});
  }

  return {
    changeItems,
    pendingAction: isPending ? variables.change.action : null,
    progress: isPending ? {completedCount, totalCount: variables.itemIds.length} : null,
  };
}
