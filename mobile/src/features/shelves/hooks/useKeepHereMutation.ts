import {changeItemsCallable, logItemAgainCallable} from '@postnook/domain/items/callables';
import type {ItemCode} from '@postnook/domain/shelves/itemCode';
import type {UnexpectedItem} from '@postnook/domain/shelves/unexpectedItems';
import {transferItemsCallable} from '@postnook/domain/transfers/callables';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showToast} from '@app/utils/toast';
import type {ActiveCheck} from './useShelfCheck';

interface Correction {
  itemId: string;
  reason: UnexpectedItem['reason'];
}

/** Records an unexpected item on the shelf that is being checked. Each step is safe to repeat. */
export function useKeepHereMutation(check: ActiveCheck, code: ItemCode) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {mailroomId, shelf} = check.reference;

  /** Returns the id of the open item in this mailroom that stands for `itemId`. */
  async function bringToMailroom({itemId, reason}: Correction, retryId: string): Promise<string> {
    if (reason === 'closed') {
      return (await backend.call(logItemAgainCallable, {itemId: retryId, closedItemId: itemId, mailroomId})).itemId;
    }
    if (reason === 'other_mailroom' || reason === 'in_transit') {
      const step = {action: 'receive', mailroomId, location: shelf} as const;
      await backend.call(transferItemsCallable, {changeId: `${retryId}-receive`, itemIds: [itemId], step});
    }
    return itemId;
  }

  return useIdempotentMutation({
    async mutationFn(correction: Correction, retryId) {
      const itemId = await bringToMailroom(correction, retryId);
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
