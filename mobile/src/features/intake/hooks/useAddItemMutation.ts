import {
  addItemCallable,
  createBatchCallable,
  updateItemCallable,
  type ItemDetails,
} from '@postnook/domain/intake/callables';
import {useRef} from 'react';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showAliasToast} from '../aliasToast';

interface ItemEntry {
  details: ItemDetails;
  recipientId: string | null;
  saveAlias: boolean;
}

/** Returns the fields of `entry` that decide its recipient, as one comparable value. */
function getAddresseeKey({recipientId, details}: ItemEntry): string {
  return JSON.stringify([recipientId, details.recipientNameRaw, details.unitRaw]);
}

export function useAddItemMutation(batchId: string) {
  const {backend} = useRuntime();
  const {staffUser} = useMembership();
  const mailroomId = useCurrentMailroom().id;
  const sentAddresseeKeysRef = useRef(new Set<string>());
  return useIdempotentMutation({
    isSingleRecord: true,
    async mutationFn(entry: ItemEntry, itemId) {
      const addresseeKeys = sentAddresseeKeysRef.current.add(getAddresseeKey(entry));
      await backend.call(createBatchCallable, {batchId, mailroomId, takenBy: staffUser.id});
      const response = await backend.call(addItemCallable, {itemId, batchId, mailroomId, ...entry});
      if (response.isCreated) return response;
      // An earlier attempt arrived, and the form may have changed since. Its match stays only for the same addressee.
      const clearRecipient = entry.recipientId === null && addresseeKeys.size > 1;
      return backend.call(updateItemCallable, {itemId, ...entry, clearRecipient});
    },
    onSuccess: ({isAliasSaved}, {saveAlias}) => saveAlias && showAliasToast(isAliasSaved),
  });
}
