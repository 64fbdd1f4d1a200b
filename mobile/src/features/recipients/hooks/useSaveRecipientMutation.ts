import {addRecipientCallable, updateRecipientCallable} from '@postnook/domain/recipients/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {pickChangedFields} from '@app/utils/forms';
import type {RecipientFormValues} from '../recipientForm';

/** A change of business ends `isMailContact` on the server, unless the request has that field too. */
function getChanges(fields: RecipientFormValues, recipient: Recipient): Partial<RecipientFormValues> {
  const changes = pickChangedFields(fields, recipient);
  return changes.businessName ? {...changes, isMailContact: fields.isMailContact} : changes;
}

/** Updates `recipient`, or adds a new one when there is none. */
export function useSaveRecipientMutation(recipient: Recipient | undefined) {
  const {backend} = useRuntime();
  return useIdempotentMutation({
    isSingleRecord: true,
    async mutationFn(fields: RecipientFormValues, newId) {
      const recipientId = recipient?.id ?? newId;
      const result = recipient
        ? await backend.call(updateRecipientCallable, {recipientId, fields: getChanges(fields, recipient)})
        : await backend.call(addRecipientCallable, {recipientId, fields});
      return {...result, recipientId};
    },
    // The form shows each error.
    onError: undefined,
  });
}
