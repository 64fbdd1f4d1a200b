import {zodResolver} from '@hookform/resolvers/zod';
import {archiveFormSchema, archiveRecipientsCallable} from '@postnook/domain/recipients/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useLiveForm} from '@app/hooks/useLiveForm';
import {showToast} from '@app/utils/toast';

/** Archives `recipient` with a forwarding address, or changes that of an archived one. A dismissed sheet keeps its text. */
export function useArchiveForm({id, forwardAddress}: Recipient, successMessage: string) {
  const [isVisible, setIsVisible] = useState(false);
  const {control, handleSubmit} = useLiveForm({
    resolver: zodResolver(archiveFormSchema),
    values: {forwardAddress},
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
