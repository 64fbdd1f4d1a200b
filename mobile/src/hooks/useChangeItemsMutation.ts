import {MAX_CHANGE_ITEM_COUNT, changeItemsCallable, type StaffChange} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {chunk} from 'es-toolkit/array';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showToast} from '@app/utils/toast';
import {useRuntime} from './contexts';
import {useIdempotentMutation} from './useIdempotentMutation';

interface ItemsChange {
  itemIds: string[];
  change: StaffChange;
}

/**
 * Calls `changeItems` for any number of items, one chunk after another, and stops at the first error.
 * `onFinished` runs on success, and on a conflict, which no second try would resolve.
 */
export function useChangeItemsMutation(onFinished?: () => void) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const [completedCount, setCompletedCount] = useState(0);

  async function sendChunks({itemIds, change}: ItemsChange, changeId: string): Promise<void> {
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

  const {mutate, isPending, variables} = useIdempotentMutation({
    mutationFn: sendChunks,
    onSuccess(_response, {itemIds, change}) {
      showToast('success', t(`packages.changed.${change.action}`, {count: itemIds.length}));
      onFinished?.();
    },
    onError(error) {
      if (hasErrorCode(error, 'item_closed', 'status_conflict')) onFinished?.();
    },
  });

  return {
    changeItems: (items: Pick<Item, 'id'>[], change: StaffChange) =>
      mutate({itemIds: items.map(item => item.id), change}),
    pendingAction: isPending ? variables.change.action : null,
    progress: isPending ? {completedCount, totalCount: variables.itemIds.length} : null,
  };
}
