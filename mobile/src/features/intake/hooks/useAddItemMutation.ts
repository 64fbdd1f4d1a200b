import {
  addItemCallable,
  createBatchCallable,
  updateItemCallable,
  type ItemDetails,
} from '@postnook/domain/intake/callables';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showAliasToast} from '../aliasToast';

export function useAddItemMutation(batchId: string) {
  const {backend} = useRuntime();
  const {staffUser} = useMembership();
  return useIdempotentMutation({
    isSingleRecord: true,
    async mutationFn(entry: {details: ItemDetails; recipientId: string | null; saveAlias: boolean}, itemId) {
      await backend.call(createBatchCallable, {batchId, takenBy: staffUser.id});
      const response = await backend.call(addItemCallable, {itemId, batchId, ...entry});
      if (response.isCreated) return response;
      // An earlier attempt arrived, and the form may have changed since.
      return backend.call(updateItemCallable, {itemId, ...entry, clearRecipient: entry.recipientId === null});
    },
    onSuccess: ({isAliasSaved}, {saveAlias}) => saveAlias && showAliasToast(isAliasSaved),
  });
}
