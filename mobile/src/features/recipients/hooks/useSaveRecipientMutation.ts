import {addRecipientCallable, updateRecipientCallable} from '@postnook/domain/recipients/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {RecipientDetails} from '@postnook/domain/recipients/recipientFields';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useRuntime, useServices} from '@app/hooks/contexts';
import {pickChangedFields} from '@app/utils/forms';

/** Updates `recipient`, or adds a new one when there is none. */
export function useSaveRecipientMutation(recipient: Recipient | undefined) {
  const {backend} = useRuntime();
  const {createId} = useServices();
  const [newId] = useState(createId);
  return useMutation({
    mutationFn: (fields: RecipientDetails) =>
      recipient
        ? backend.call(updateRecipientCallable, {
            recipientId: recipient.id,
            fields: pickChangedFields(fields, recipient),
          })
        : backend.call(addRecipientCallable, {recipientId: newId, fields}),
  });
}
