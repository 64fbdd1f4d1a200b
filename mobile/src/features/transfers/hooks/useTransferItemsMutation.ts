import {MAX_CHANGE_ITEM_COUNT} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {findMailroom} from '@postnook/domain/mailrooms/mailroom';
import {transferItemsCallable, type TransferStep} from '@postnook/domain/transfers/callables';
import {chunk} from 'es-toolkit/array';
import {useTranslation} from 'react-i18next';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';

export function useTransferItemsMutation(onSuccess?: () => void) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {organisation} = useMembership();
  const {mutate, isPending, variables} = useIdempotentMutation({
    async mutationFn({itemIds, step}: {itemIds: string[]; step: TransferStep}, changeId) {
      for (const [index, chunkIds] of chunk(itemIds, MAX_CHANGE_ITEM_COUNT).entries()) {
        await backend.call(transferItemsCallable, {changeId: `${changeId}-${index}`, itemIds: chunkIds, step});
      }
    },
    onSuccess(_response, {itemIds, step}) {
      const mailroom = step.action === 'undo' ? undefined : findMailroom(organisation, step.mailroomId);
      playHaptic('success');
      showToast('success', t(`transfers.done.${step.action}`, {count: itemIds.length, mailroom: mailroom?.name ?? ''}));
      onSuccess?.();
    },
  });

  return {
    transferItems: (items: Pick<Item, 'id'>[], step: TransferStep) =>
      mutate({itemIds: items.map(item => item.id), step}),
    pendingStep: isPending ? variables.step : null,
  };
}
