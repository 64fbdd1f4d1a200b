import {MAX_CHANGE_ITEM_COUNT} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {findMailroom} from '@postnook/domain/mailrooms/mailroom';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {transferItemsCallable, type TransferStep} from '@postnook/domain/transfers/callables';
import {chunk, uniq} from 'es-toolkit/array';
import {useTranslation} from 'react-i18next';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {useRoster} from '@app/hooks/useRoster';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';

type TransferredItem = Pick<Item, 'id' | 'recipientId'>;

export function useTransferItemsMutation(onSuccess?: () => void) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {organisation} = useMembership();
  const {recipientsById} = useRoster();

  /** Names the recipients whom no e-mail tells of the arrival. */
  function formatInPersonAdvice(items: TransferredItem[]): string | undefined {
    const names = uniq(items.flatMap(item => recipientsById.get(item.recipientId ?? '') ?? []))
      .filter(recipient => recipient.email === null)
      .map(recipient => getDisplayName(recipient));
    return names.length > 0 ? t('transfers.tellInPerson', {names: names.join(', ')}) : undefined;
  }

  const {mutate, isPending, variables} = useIdempotentMutation({
    async mutationFn({items, step}: {items: TransferredItem[]; step: TransferStep}, changeId) {
      const itemIds = items.map(item => item.id);
      for (const [index, chunkIds] of chunk(itemIds, MAX_CHANGE_ITEM_COUNT).entries()) {
        await backend.call(transferItemsCallable, {changeId: `${changeId}-${index}`, itemIds: chunkIds, step});
      }
    },
    onSuccess(_response, {items, step}) {
      const mailroom = step.action === 'undo' ? undefined : findMailroom(organisation, step.mailroomId);
      playHaptic('success');
      const title = t(`transfers.done.${step.action}`, {count: items.length, mailroom: mailroom?.name ?? ''});
      const advice = step.action === 'receive' ? formatInPersonAdvice(items) : undefined;
      showToast(advice ? 'info' : 'success', title, advice);
      onSuccess?.();
    },
  });

  return {
    transferItems: (items: Item[], step: TransferStep) =>
      mutate({items: items.map(({id, recipientId}) => ({id, recipientId})), step}),
    pendingStep: isPending ? variables.step : null,
  };
}
