import {zodResolver} from '@hookform/resolvers/zod';
import {updateRecipientCallable} from '@postnook/domain/recipients/callables';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {hasName} from '@postnook/domain/recipients/household';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Screen} from '@app/components/mailroom/screen';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {EMAIL_INPUT_PROPS} from '@app/features/auth/emailInputProps';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useRecipient, useRoster} from '@app/hooks/useRoster';
import {useLiveForm} from '@app/hooks/useLiveForm';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {ScreenProps} from '@app/navigation/routes';
import {useAddedRecipientStore} from '@app/store/addedRecipientStore';
import {showErrorToast} from '@app/utils/toast';
import {JoinHouseholdOffer} from '../components/JoinHouseholdOffer';
import {MoreDetailsFields} from '../components/MoreDetailsFields';
import {useSaveRecipientMutation} from '../hooks/useSaveRecipientMutation';
import {getFormValues, recipientFormSchema} from '../recipientForm';
import {showSavedToast} from '../showSavedToast';

export function RecipientFormScreen({route}: ScreenProps<'RecipientForm'>) {
  const {t} = useTranslation();
  const {recipientId, pickerId, ...proposedFields} = route.params;
  const {recipientsById} = useRoster();
  const recipient = useRecipient(recipientId);
  const saveMutation = useSaveRecipientMutation(recipient);
  const joinMutation = useCallableMutation(updateRecipientCallable);
  const initialValues = getFormValues(recipient ?? proposedFields);
  const {control, formState, handleSubmit, setError} = useLiveForm({
    resolver: zodResolver(recipientFormSchema),
    values: initialValues,
  });
  const [typedName, typedEmail] = useWatch({control, name: ['name', 'email']});

  const {error: saveError} = saveMutation;
  const ownerId = hasErrorCode(saveError, 'email_in_use') ? String(saveError.parameters.recipientId) : null;
  const owner = useRecipient(ownerId);
  const canJoinHousehold =
    !recipient &&
    owner?.email === typedEmail?.trim().toLowerCase() &&
    owner?.archived === false &&
    !hasName(owner, typedName);

  function showSaveError(error: Error): void {
    if (hasErrorCode(error, 'external_id_in_use')) {
      return setError('externalId', {message: getErrorMessage(error)}, {shouldFocus: true});
    }
    if (!hasErrorCode(error, 'email_in_use')) return showErrorToast(error);
    const isArchived = recipientsById.get(String(error.parameters.recipientId))?.archived;
    const name = String(error.parameters.name);
    const message = t(`recipients.form.${isArchived ? 'emailInUseArchived' : 'emailInUse'}`, {name});
    setError('email', {message}, {shouldFocus: true});
  }

  function returnToPicker(savedId: string, householdName: string | null): void {
    if (pickerId) useAddedRecipientStore.setState({added: {pickerId, recipientId: savedId, householdName}});
  }

  const saveRecipient = handleSubmit(fields =>
    saveMutation.mutate(fields, {
      onSuccess(result) {
        showSavedToast(recipient ? t('common.saved') : t('recipients.form.added', {name: fields.name}), result);
        returnToPicker(result.recipientId, null);
      },
      onError: showSaveError,
    }),
  );

  function joinHousehold(household: Recipient): void {
    void handleSubmit(({name, householdNames}) =>
      joinMutation.mutate(
        {recipientId: household.id, fields: {householdNames: [...household.householdNames, name, ...householdNames]}},
        {
          onSuccess(result) {
            showSavedToast(t('people.form.joined', {name, ownerName: getDisplayName(household)}), result);
            returnToPicker(household.id, name);
          },
        },
      ),
    )();
  }

  return (
    <Screen
      title={t(recipient ? 'recipients.form.editTitle' : 'recipients.add')}
      footer={
        <AppButton
          label={t('common.save')}
          requiresConnection
          isLoading={saveMutation.isPending}
          onPress={saveRecipient}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('recipients.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('recipients.fields.email')}
        hint={t('people.form.emailHint')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      {canJoinHousehold && (
        <JoinHouseholdOffer
          name={typedName}
          owner={owner}
          isLoading={joinMutation.isPending}
          onJoin={() => joinHousehold(owner)}
        />
      )}
      <FormTextField
        control={control}
        name="unit"
        label={t('recipients.form.unitLabel')}
        hint={t('recipients.form.unitHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="businessName"
        label={t('recipients.form.businessLabel')}
        hint={t('recipients.form.businessHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MoreDetailsFields control={control} initialValues={initialValues} />
      <UnsavedChangesGuard isDirty={formState.isDirty} isSaved={saveMutation.isSuccess || joinMutation.isSuccess} />
    </Screen>
  );
}
