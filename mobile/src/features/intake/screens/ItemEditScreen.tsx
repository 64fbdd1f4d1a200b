import {updateItemCallable} from '@postnook/domain/intake/callables';
import type {Item} from '@postnook/domain/items/item';
import {isActionAllowed, isClosedStatus} from '@postnook/domain/items/status';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {ErrorState} from '@app/components/primitives/empty-state';
import {LabelPhoto} from '@app/components/mailroom/label-photo';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {FieldError} from '@app/components/primitives/text-field';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useItemQuery} from '@app/hooks/useItemQuery';
import type {ScreenProps} from '@app/navigation/routes';
import {showAliasToast} from '../aliasToast';
import {ItemForm} from '../components/ItemForm';
import {useItemForm} from '../hooks/useItemForm';
import {useRemoveEntryMutation} from '../hooks/useRemoveEntryMutation';

function ItemEditor({item}: {item: Item}) {
  const {t} = useTranslation();
  const {form, isDirty, getEnteredDetails} = useItemForm(item);
  const updateItem = useCallableMutation(updateItemCallable, {
    onSuccess: ({isAliasSaved}, {saveAlias}) => saveAlias && showAliasToast(isAliasSaved),
  });
  const removeEntry = useRemoveEntryMutation();
  const [isRemoveVisible, setIsRemoveVisible] = useState(false);
  const isClosed = isClosedStatus(item.status) && removeEntry.isIdle;
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  const save = form.handleSubmit(values => {
    const recipientId = values.recipientId === item.recipientId ? null : values.recipientId;
    updateItem.mutate({
      itemId: item.id,
      details: getEnteredDetails(values),
      recipientId,
      clearRecipient: item.recipientId !== null && values.recipientId === null,
      saveAlias: values.saveAlias,
    });
  });

  return (
    <Screen
      title={t('intake.edit.title')}
      footer={
        <>
          {hasFieldErrors && <FieldError message={t('intake.edit.checkFields')} />}
          {isClosed && <Notice tone="warning" icon={Lock} title={t('intake.edit.closed')} />}
          <AppButton
            label={t('common.save')}
            requiresConnection
            disabled={isClosed}
            isLoading={updateItem.isPending}
            onPress={() => void save()}
          />
        </>
      }
    >
      <LabelPhoto item={item} />
      <ItemForm form={form} item={item} />
      {isActionAllowed(item.status, 'remove') && (
        <AppButton
          label={t('intake.edit.remove')}
          icon={Trash}
          variant="dangerLink"
          requiresConnection
          onPress={() => setIsRemoveVisible(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isRemoveVisible}
        onClose={() => setIsRemoveVisible(false)}
        title={t('intake.edit.removeTitle')}
        message={t('intake.edit.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        isLoading={removeEntry.isPending}
        onConfirm={() => removeEntry.mutate(item.id, {onSettled: () => setIsRemoveVisible(false)})}
      />
      <UnsavedChangesGuard isDirty={isDirty} isSaved={updateItem.isSuccess || removeEntry.isSuccess} />
    </Screen>
  );
}

export function ItemEditScreen({route}: ScreenProps<'ItemEdit'>) {
  const {t} = useTranslation();
  const {data: item, error, retry} = useItemQuery(route.params.itemId);
  if (item) return <ItemEditor item={item} />;
  return (
    <Screen title={t('intake.edit.title')}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList rowCount={3} />}
    </Screen>
  );
}
