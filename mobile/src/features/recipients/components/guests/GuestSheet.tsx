import {zodResolver} from '@hookform/resolvers/zod';
import {designateGuestCallable, guestFormSchema} from '@postnook/domain/guests/callables';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {ToggleRow} from '@app/components/primitives/list-row';
import {Sheet} from '@app/components/primitives/sheet';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showToast} from '@app/utils/toast';
import {useEndDateFormatter} from '../../hooks/useRecipientStatus';
import {EndDatePicker} from '../EndDatePicker';

interface GuestSheetProps {
  recipient: Recipient;
  isVisible: boolean;
  onClose: () => void;
}

/** The form lives outside the sheet's content, so that a dismissed sheet keeps the typed name. */
export function GuestSheet({recipient, isVisible, onClose}: GuestSheetProps) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const formatEndDate = useEndDateFormatter();
  const [hasEndDate, setHasEndDate] = useState(false);
  const form = useForm({resolver: zodResolver(guestFormSchema), defaultValues: {name: '', endDate: null}});
  const {field: endDateField} = useController({control: form.control, name: 'endDate'});
  const endDate = endDateField.value;

  const {mutate, isPending} = useIdempotentMutation({
    mutationFn: (values: z.output<typeof guestFormSchema>, guestId) =>
      backend.call(designateGuestCallable, {...values, guestId, recipientId: recipient.id}),
    isSingleRecord: true,
    onSuccess(_response, {name}) {
      onClose();
      form.reset();
      setHasEndDate(false);
      showToast('success', t('recipients.pickupPerson.saved', {name}));
    },
  });
  const submitForm = form.handleSubmit(values => mutate(values));

  function toggleEndDate(isEnabled: boolean): void {
    setHasEndDate(isEnabled);
    endDateField.onChange(null);
  }

  function getButtonLabel(): string {
    if (endDate) return t('recipientStatus.guests.saveUntil', {date: formatEndDate(endDate)});
    return t(hasEndDate ? 'recipientStatus.guests.chooseDate' : 'recipientStatus.guests.save');
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('recipientStatus.guests.add')}>
      <AppText color="textSecondary">{t('recipientStatus.guests.message', {name: getDisplayName(recipient)})}</AppText>
      <FormTextField
        control={form.control}
        name="name"
        label={t('recipientStatus.guests.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ToggleRow title={t('recipientStatus.guests.hasEndDate')} value={hasEndDate} onChange={toggleEndDate} />
      {hasEndDate && <EndDatePicker value={endDate} onChange={endDateField.onChange} />}
      <AppButton
        label={getButtonLabel()}
        requiresConnection
        disabled={hasEndDate && !endDate}
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
