import {updateMailroomSettingsCallable} from '@postnook/domain/organisations/callables';
import type {MailroomSettings} from '@postnook/domain/organisations/mailroomSettings';
import Hash from 'lucide-react-native/icons/hash';
import {useState} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ToggleRow} from '@app/components/primitives/list-row';
import {Screen} from '@app/components/mailroom/screen';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {useMembership} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {pickChangedFields} from '@app/utils/forms';
import {showToast} from '@app/utils/toast';
import {PhotoRetentionRow} from '../components/PhotoRetentionRow';
import {ShelvesSection} from '../components/ShelvesSection';
import {TimeZoneRow} from '../components/TimeZoneRow';
import {useMailroomForm} from '../hooks/useMailroomForm';

export function MailroomSettingsScreen() {
  const {t} = useTranslation();
  const {organisation} = useMembership();
  const storedShelves = useCurrentMailroom().shelves;
  const {control, formState, handleSubmit, shelves, setShelves, addNewShelves} = useMailroomForm();
  const photoRetentionDays = useWatch({control, name: 'photoRetentionDays'});
  const [unconfirmedSettings, setUnconfirmedSettings] = useState<Partial<MailroomSettings> | null>(null);
  const {mutate, isPending, isSuccess} = useCallableMutation(updateMailroomSettingsCallable, {
    onSuccess: () => showToast('success', t('settings.mailroom.saved')),
  });

  const saveSettings = handleSubmit(
    settings => {
      const shortensRetention =
        (settings.photoRetentionDays ?? Infinity) < (organisation.photoRetentionDays ?? Infinity);
      const changes = pickChangedFields(settings, {...organisation, shelves: storedShelves});
      if (shortensRetention) setUnconfirmedSettings(changes);
      else mutate(changes);
    },
    () => showToast('error', t('settings.invalidFields')),
  );

  return (
    <Screen
      title={t('settings.mailroom.title')}
      footer={
        <AppButton
          label={t('common.save')}
          onPress={saveSettings}
          disabled={!formState.isDirty}
          isLoading={isPending}
          requiresConnection
        />
      }
    >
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
      <ShelvesSection control={control} shelves={shelves} onChange={setShelves} onAdd={addNewShelves} />
      <ConfirmSheet
        isVisible={unconfirmedSettings !== null}
        onClose={() => setUnconfirmedSettings(null)}
        title={t('settings.mailroom.retentionTitle')}
        message={t('settings.mailroom.retentionMessage', {count: photoRetentionDays ?? 0})}
        confirmLabel={t('settings.mailroom.retentionConfirm')}
        isDestructive
        requiresConnection
        onConfirm={() => {
          if (unconfirmedSettings) mutate(unconfirmedSettings);
          setUnconfirmedSettings(null);
        }}
      />
      <UnsavedChangesGuard isDirty={formState.isDirty} isSaved={isSuccess} />
    </Screen>
  );
}
