import {FIRST_MAILROOM_ID, getMailroom} from '@postnook/domain/mailrooms/mailroom';
import type {MailroomChanges} from '@postnook/domain/mailrooms/mailroomChanges';
import type {MailroomSettings} from '@postnook/domain/organisations/mailroomSettings';
import Hash from 'lucide-react-native/icons/hash';
import {useState} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ToggleRow} from '@app/components/primitives/list-row';
import {Screen} from '@app/components/mailroom/screen';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {useMembership} from '@app/hooks/contexts';
import {pickChangedFields} from '@app/utils/forms';
import {showToast} from '@app/utils/toast';
import {CollectionSection} from '../components/CollectionSection';
import {MailroomList} from '../components/MailroomList';
import {PhotoRetentionRow} from '../components/PhotoRetentionRow';
import {ShelvesSection} from '../components/ShelvesSection';
import {TimeZoneRow} from '../components/TimeZoneRow';
import {useMailroomForm} from '../hooks/useMailroomForm';
import {useSaveSettingsMutation, type SettingsChanges} from '../hooks/useSaveSettingsMutation';
import {useSettingsForm} from '../hooks/useSettingsForm';

export function MailroomSettingsScreen() {
  const {t} = useTranslation();
  const {organisation} = useMembership();
  const {control, formState, handleSubmit} = useSettingsForm();
  const mailroomForm = useMailroomForm(getMailroom(organisation, FIRST_MAILROOM_ID));
  const photoRetentionDays = useWatch({control, name: 'photoRetentionDays'});
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<SettingsChanges | null>(null);
  const {mutate, isPending, isSuccess, isError} = useSaveSettingsMutation();
  const hasOneMailroom = organisation.mailrooms.length === 1;
  const isMailroomDirty = mailroomForm.formState.isDirty;
  const isDirty = formState.isDirty || isMailroomDirty;

  function saveChanges(settings: MailroomSettings, mailroomChanges: MailroomChanges): void {
    const shortensRetention = (settings.photoRetentionDays ?? Infinity) < (organisation.photoRetentionDays ?? Infinity);
    const changes = {
      settings: pickChangedFields(settings, organisation),
      firstMailroom: isMailroomDirty ? mailroomChanges : null,
    };
    if (shortensRetention) setUnconfirmedChanges(changes);
    else mutate(changes);
  }

  const showInvalidToast = () => showToast('error', t('settings.invalidFields'));
  const saveSettings = handleSubmit(
    settings => mailroomForm.handleSubmit(changes => saveChanges(settings, changes), showInvalidToast)(),
    showInvalidToast,
  );

  return (
    <Screen
      title={t(hasOneMailroom ? 'settings.mailroom.title' : 'settings.mailrooms.title')}
      footer={
        <AppButton
          label={t('common.save')}
          onPress={saveSettings}
          disabled={!isDirty && !isError}
          isLoading={isPending}
          requiresConnection
        />
      }
    >
      {!hasOneMailroom && (
        <>
          <MailroomList mailrooms={organisation.mailrooms} />
          <AppText variant="title" role="heading">
            {t('mailrooms.sharedSettings')}
          </AppText>
        </>
      )}
      <FormTextField control={control} name="name" label={t('settings.mailroom.name')} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="staleDays"
        label={t('settings.mailroom.staleDays')}
        hint={t('settings.mailroom.staleDaysHint')}
        inputMode="numeric"
      />
      <ListCard>
        <Controller
          control={control}
          name="timeZone"
          render={({field, fieldState}) => (
            <TimeZoneRow value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
        <Controller
          control={control}
          name="photoRetentionDays"
          render={({field}) => <PhotoRetentionRow value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="hasPackageNumbers"
          render={({field}) => (
            <ToggleRow
              leading={<IconTile icon={Hash} tone="accent" />}
              title={t('settings.mailroom.packageNumbers')}
              subtitle={t('settings.mailroom.packageNumbersHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListCard>
      {/* Unsaved edits stay in view when a second mailroom is added. */}
      {(hasOneMailroom || isMailroomDirty) && (
        <>
          <ShelvesSection form={mailroomForm} />
          <CollectionSection form={mailroomForm} />
        </>
      )}
      {hasOneMailroom && <MailroomList mailrooms={[]} />}
      <ConfirmSheet
        isVisible={unconfirmedChanges !== null}
        onClose={() => setUnconfirmedChanges(null)}
        title={t('settings.mailroom.retentionTitle')}
        message={t('settings.mailroom.retentionMessage', {count: photoRetentionDays ?? 0})}
        confirmLabel={t('settings.mailroom.retentionConfirm')}
        isDestructive
        requiresConnection
        onConfirm={() => {
          if (unconfirmedChanges) mutate(unconfirmedChanges);
          setUnconfirmedChanges(null);
        }}
      />
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSuccess} />
    </Screen>
  );
}
