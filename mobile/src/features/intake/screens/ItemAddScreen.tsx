import {buildItem} from '@postnook/domain/items/item';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Screen} from '@app/components/mailroom/screen';
import {FieldError} from '@app/components/primitives/text-field';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import type {ScreenProps} from '@app/navigation/routes';
import {ItemForm} from '../components/ItemForm';
import {useAddItemMutation} from '../hooks/useAddItemMutation';
import {useItemForm} from '../hooks/useItemForm';

export function ItemAddScreen({route}: ScreenProps<'ItemAdd'>) {
  const {t} = useTranslation();
  const {batchId, location} = route.params;
  const mailroomId = useCurrentMailroom().id;
  const [blankItem] = useState(() =>
    buildItem({id: '', orgId: '', createdBy: '', receivedAt: 0, direction: 'inbound', mailroomId, location}),
  );
  const {form, isDirty} = useItemForm(blankItem);
  const addItem = useAddItemMutation(batchId);
  const emptyFormError = form.formState.errors.root?.message;

  const save = form.handleSubmit(({recipientId, saveAlias, ...details}) => {
    const isIdentifiable = recipientId ?? details.recipientNameRaw ?? details.trackingNumber;
    if (isIdentifiable) addItem.mutate({details, recipientId, saveAlias});
    else form.setError('root', {message: t('intake.edit.nothingEntered')});
  });

  return (
    <Screen
      title={t('intake.edit.addTitle')}
      footer={
        <>
          {emptyFormError ? <FieldError message={emptyFormError} /> : null}
          <AppButton
            label={t('common.save')}
            requiresConnection
            isLoading={addItem.isPending}
            onPress={() => void save()}
          />
        </>
      }
    >
      <ItemForm form={form} item={blankItem} />
      <UnsavedChangesGuard isDirty={isDirty} isSaved={addItem.isSuccess} />
    </Screen>
  );
}
