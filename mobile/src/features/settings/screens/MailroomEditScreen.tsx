import {saveMailroomCallable} from '@postnook/domain/mailrooms/callables';
import {buildMailroom, findMailroom, hasSeveralMailrooms} from '@postnook/domain/mailrooms/mailroom';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {useMembership} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {ScreenProps} from '@app/navigation/routes';
import {showErrorToast, showToast} from '@app/utils/toast';
import {CollectionSection} from '../components/CollectionSection';
import {CloseMailroomRow, ClosedMailroomNotice} from '../components/MailroomClosing';
import {ShelvesSection} from '../components/ShelvesSection';
import {useMailroomForm} from '../hooks/useMailroomForm';

/** Edits a mailroom, or adds it when the organisation has none with the route's id. */
export function MailroomEditScreen({route}: ScreenProps<'MailroomEdit'>) {
  const {t} = useTranslation();
  const {mailroomId} = route.params;
  const {organisation} = useMembership();
  const storedMailroom = findMailroom(organisation, mailroomId);
  const [isNew] = useState(!storedMailroom);
  const mailroom = storedMailroom ?? buildMailroom({id: mailroomId, name: ''});
  const form = useMailroomForm(mailroom);
  const {isDirty} = form.formState;
  const {mutate, isPending, isSuccess, isError} = useCallableMutation(saveMailroomCallable, {
    onSuccess: () => showToast('success', t(isNew ? 'mailrooms.added' : 'mailrooms.saved')),
    onError: error =>
      hasErrorCode(error, 'mailroom_name_in_use')
        ? form.setError('name', {message: getErrorMessage(error)}, {shouldFocus: true})
        : showErrorToast(error),
  });
  const saveMailroom = form.handleSubmit(
    changes => mutate({mailroomId, changes}),
    () => showToast('error', t('settings.invalidFields')),
  );

  return (
    <Screen
      title={isNew ? t('mailrooms.newTitle') : mailroom.name}
      footer={
        <AppButton
          label={t('common.save')}
          onPress={saveMailroom}
          disabled={!isDirty && !isError}
          isLoading={isPending}
          requiresConnection
        />
      }
    >
      {mailroom.isClosed && <ClosedMailroomNotice mailroom={mailroom} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('mailrooms.name')}
        placeholder={t('mailrooms.namePlaceholder')}
        autoCapitalize="words"
      />
      <CollectionSection form={form} />
      <ShelvesSection form={form} />
      {!isNew && !mailroom.isClosed && hasSeveralMailrooms(organisation) && <CloseMailroomRow mailroom={mailroom} />}
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSuccess} />
    </Screen>
  );
}
