import {changeItemsCallable, type StaffChange} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useTranslation} from 'react-i18next';
import {useServices} from './contexts';
import {useCallableMutation} from './useCallableMutation';
import {showErrorToast, showToast} from '@app/utils/toast';

/** Calls `changeItems`. `onFinished` runs on success, and on a conflict, which no second try would resolve. */
export function useChangeItemsMutation(onFinished?: () => void) {
  const {t} = useTranslation();
  const {createId} = useServices();
  const {mutate, isPending, isError, variables} = useCallableMutation(changeItemsCallable, {
    onSuccess(_response, {itemIds, change}) {
      showToast('success', t(`packages.changed.${change.action}`, {count: itemIds.length}));
      onFinished?.();
    },
    onError(error) {
      showErrorToast(error);
      if (hasErrorCode(error, 'item_closed', 'status_conflict')) onFinished?.();
    },
  });

  /** A request that timed out may still have been applied, so trying the same one again keeps its id. */
  function changeItems(items: Pick<Item, 'id'>[], change: StaffChange): void {
    const itemIds = items.map(item => item.id);
    const isRetry =
      isError && JSON.stringify([variables.itemIds, variables.change]) === JSON.stringify([itemIds, change]);
    mutate({changeId: isRetry ? variables.changeId : createId(), itemIds, change});
  }

  return {changeItems, pendingAction: isPending ? variables.change.action : null};
}
