import {zodResolver} from '@hookform/resolvers/zod';
import {itemDetailsSchema, updateItemCallable} from '@postnook/domain/intake/callables';
import {changeItemsCallable} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import {idSchema} from '@postnook/domain/shared/fields';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useRuntime} from '@app/hooks/contexts';
import {showErrorToast, showToast} from '@app/utils/toast';

const draftFormSchema = itemDetailsSchema
  .pick({recipientNameRaw: true, destinationAddress: true, carrier: true, trackingNumber: true})
  .extend({recipientId: idSchema.nullable()});

type DraftValues = z.output<typeof draftFormSchema>;

/** The form of an outbound draft. Fields that the user has not touched follow the live `item`. */
export function useDraftForm(item: Item) {
  const {t} = useTranslation();
  const {backend, services} = useRuntime();
  const {recipientNameRaw, destinationAddress, carrier, trackingNumber, recipientId} = item;
  const form = useForm({
    resolver: zodResolver(draftFormSchema),
    values: {recipientNameRaw, destinationAddress, carrier, trackingNumber, recipientId},
    resetOptions: {keepDirtyValues: true},
  });

  const updateItem = ({recipientId: senderId, ...details}: DraftValues) =>
    backend.call(updateItemCallable, {itemId: item.id, recipientId: senderId, details});

  const saving = useMutation({
    mutationFn: updateItem,
    onSuccess: () => showToast('success', t('outbound.review.draftSaved')),
    onError: showErrorToast,
  });

  const sending = useMutation({
    async mutationFn(values: DraftValues) {
      await updateItem(values);
      await backend.call(changeItemsCallable, {
        changeId: services.createId(),
        itemIds: [item.id],
        change: {action: 'mark_sent'},
      });
    },
    onError: showErrorToast,
  });

  function submitAsSent(values: DraftValues): void {
    if (values.recipientId) return sending.mutate(values);
    const message = t('outbound.review.senderRequired');
    form.setError('recipientId', {message});
    // The sender may have scrolled out of view.
    showToast('error', message);
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    isSending: sending.isPending,
    saveDraft: () => void form.handleSubmit(values => saving.mutate(values))(),
    markSent: () => void form.handleSubmit(submitAsSent)(),
  };
}

export type DraftFormControl = ReturnType<typeof useDraftForm>['control'];
