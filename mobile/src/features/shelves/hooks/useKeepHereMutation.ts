import {changeItemsCallable, logItemAgainCallable} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import type {ItemCode} from '@postnook/domain/shelves/itemCode';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showToast} from '@app/utils/toast';
import type {ActiveCheck} from './useShelfCheck';

/** Records an unexpected item on the shelf that is being checked. A closed one is logged again first. */
export function useKeepHereMutation(check: ActiveCheck, code: ItemCode) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {mailroomId, shelf} = check.reference;

  return useIdempotentMutation({
    async mutationFn(item: Pick<Item, 'id' | 'status'>, retryId) {
      const {itemId} = isClosedStatus(item.status)
        ? await backend.call(logItemAgainCallable, {itemId: retryId, closedItemId: item.id, mailroomId})
        : {itemId: item.id};
      const change = {action: 'found', location: shelf} as const;
      await backend.call(changeItemsCallable, {changeId: retryId, itemIds: [itemId], change});
      return itemId;
    },
    onSuccess(itemId) {
      check.setSeen({id: itemId}, true);
      check.removeCode(code);
      showToast('success', t('shelves.unexpected.kept', {shelf}));
    },
  });
}
