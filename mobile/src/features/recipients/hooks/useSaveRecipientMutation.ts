import {addRecipientCallable, updateRecipientCallable} from '@postnook/domain/recipients/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {RecipientDetails} from '@postnook/domain/recipients/recipientFields';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {pickChangedFields} from '@app/utils/forms';

/** Updates `recipient`, or adds a new one when there is none. */
export function useSaveRecipientMutation(recipient: Recipient | undefined) {
  const {backend} = useRuntime();
  return useIdempotentMutation({
    isSingleRecord: true,
    mutationFn: (fields: RecipientDetails, newId) =>
      recipient
        ? backend.call(updateRecipientCallable, {
            recipientId: recipient.id,
            fields: pickChangedFields(fields, {...recipient, email: recipient.email ?? ''}),
          })
        : backend.call(addRecipientCallable, {recipientId: newId, fields}),
    // The form shows each error.
    onError: undefined,
  });
}
