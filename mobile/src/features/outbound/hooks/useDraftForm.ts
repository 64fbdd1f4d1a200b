import {updateItemCallable} from '@postnook/domain/intake/callables';
import {changeItemsCallable} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useItemForm, type ItemFormValues} from '@app/features/intake/hooks/useItemForm';
import {useRuntime} from '@app/hooks/contexts';
import {queryKeys} from '@app/hooks/queryKeys';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showErrorToast, showToast} from '@app/utils/toast';

export function useDraftForm(item: Item) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const queryClient = useQueryClient();
  const {form, isDirty, getEnteredDetails} = useItemForm(item);

  const updateItem = (values: ItemFormValues) =>
    backend.call(updateItemCallable, {
      itemId: item.id,
      recipientId: values.recipientId,
      details: getEnteredDetails(values),
    });

  const saveMutation = useMutation({
    mutationFn: updateItem,
    onSuccess(_response, values) {
      // Saving closes the screen, which can end the item's listener before it delivers the change.
      const savedFields = {...getEnteredDetails(values), recipientId: values.recipientId};
      queryClient.setQueryData<Item | null>(
        queryKeys.items.detail(item.id),
        cached => cached && {...cached, ...savedFields},
      );
      showToast('success', t('outbound.review.draftSaved'));
    },
    onError: showErrorToast,
  });

  const sendMutation = useIdempotentMutation({
    async mutationFn(values: ItemFormValues, changeId) {
      await updateItem(values);
      await backend.call(changeItemsCallable, {
        changeId,
        itemIds: [item.id],
        change: {action: 'mark_sent'},
      });
    },
  });

  const reportInvalidFields = () => showToast('error', t('intake.edit.checkFields'));

  function submitAsSent(values: ItemFormValues): void {
    if (values.recipientId) return sendMutation.mutate(values);
    const message = t('outbound.review.senderRequired');
    form.setError('recipientId', {message});
    // The sender may have scrolled out of view.
    showToast('error', message);
  }

  return {
    control: form.control,
    isDirty,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    isSending: sendMutation.isPending,
    saveDraft: () => void form.handleSubmit(values => saveMutation.mutate(values), reportInvalidFields)(),
    markSent: () => void form.handleSubmit(submitAsSent, reportInvalidFields)(),
  };
}

export type DraftFormControl = ReturnType<typeof useDraftForm>['control'];
