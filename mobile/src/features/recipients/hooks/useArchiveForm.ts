import {zodResolver} from '@hookform/resolvers/zod';
import {archiveFormSchema, archiveRecipientsCallable} from '@postnook/domain/recipients/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {KEEP_USER_EDITS} from '@app/utils/forms';
import {showToast} from '@app/utils/toast';

/** Archives `recipient` with a forwarding address, or changes that of an archived one. A dismissed sheet keeps its text. */
export function useArchiveForm({id, forwardAddress}: Recipient, successMessage: string) {
  const [isVisible, setIsVisible] = useState(false);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(archiveFormSchema),
    values: {forwardAddress},
    resetOptions: KEEP_USER_EDITS,
  });
  const {mutate, isPending} = useCallableMutation(archiveRecipientsCallable, {
    onSuccess() {
      setIsVisible(false);
      showToast('success', successMessage);
    },
  });
  const submitForm = handleSubmit(values => mutate({recipientIds: [id], ...values}));

  return {
    control,
    isPending,
    submitForm: () => void submitForm(),
    openSheet: () => setIsVisible(true),
    sheetProps: {isVisible, onClose: () => setIsVisible(false)},
  };
}
