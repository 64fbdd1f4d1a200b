import {zodResolver} from '@hookform/resolvers/zod';
import {shelfNameSchema} from '@postnook/domain/mailrooms/mailroomChanges';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {renameShelfCallable} from '@postnook/domain/shelves/callables';
import type {ShelfReference} from '@postnook/domain/shelves/shelfCheck';
import {useQueryClient} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Sheet, type SheetProps} from '@app/components/primitives/sheet';
import {queryKeys} from '@app/hooks/queryKeys';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showErrorToast, showToast} from '@app/utils/toast';

type RenameSheetProps = Pick<SheetProps, 'isVisible' | 'onClose'> & ShelfReference;

function RenameForm({mailroomId, shelf: oldName, onClose}: Omit<RenameSheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const newNameSchema = shelfNameSchema.refine(name => name !== oldName, t('shelves.rename.sameName'));
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(z.object({newName: newNameSchema})),
    defaultValues: {newName: oldName},
  });
  const {mutate, isPending} = useCallableMutation(renameShelfCallable, {
    onSuccess(_response, {newName}) {
      showToast('success', t('shelves.rename.done', {oldName, newName}));
      onClose();
    },
    onError(error) {
      if (hasErrorCode(error, 'shelf_exists')) setError('newName', {message: getErrorMessage(error)});
      else showErrorToast(error);
    },
    onSettled: () => void queryClient.invalidateQueries({queryKey: queryKeys.shelves.counts}),
  });
  const submitName = handleSubmit(({newName}) => mutate({mailroomId, oldName, newName}));

  return (
    <>
      <AppText color="textSecondary">{t('shelves.rename.message')}</AppText>
      <FormTextField control={control} name="newName" label={t('shelves.rename.name')} autoCorrect={false} />
      <AppButton
        label={t('shelves.rename.button')}
        isLoading={isPending}
        requiresConnection
        onPress={() => void submitName()}
      />
    </>
  );
}

export function RenameSheet({isVisible, ...props}: RenameSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={props.onClose} title={t('shelves.rename.title', {shelf: props.shelf})}>
      <RenameForm {...props} />
    </Sheet>
  );
}
