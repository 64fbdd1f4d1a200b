import {zodResolver} from '@hookform/resolvers/zod';
import {isNameConfirmed} from '@postnook/domain/erasure/subject';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Column} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {Sheet} from '@app/components/primitives/sheet';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {Erasure} from '../../hooks/useErasure';

interface EraseFormProps {
  recipient: Recipient;
  /** Says what is erased. */
  message: string;
  erasure: Erasure;
  onClose: () => void;
}

function EraseForm({recipient, message, erasure, onClose}: EraseFormProps) {
  const {t} = useTranslation();
  const schema = z.object({
    confirmedName: z.string().refine(name => isNameConfirmed(recipient, name), t('errors.name_mismatch')),
  });
  const {control, handleSubmit} = useForm({resolver: zodResolver(schema), defaultValues: {confirmedName: ''}});
  const submitForm = handleSubmit(({confirmedName}) => erasure.startErasure(confirmedName));
  const {householdNames} = recipient;

  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      {householdNames.length > 0 && (
        <Notice tone="warning" icon={Users} title={t('erasure.erase.household')} message={householdNames.join(', ')} />
      )}
      <FormTextField
        control={control}
        name="confirmedName"
        label={t('erasure.erase.nameLabel', {name: getDisplayName(recipient)})}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {erasure.error && <Notice tone="danger" icon={CircleAlert} title={getErrorMessage(erasure.error)} />}
      <Column gap="xs">
        <AppButton
          variant="danger"
          label={t('erasure.erase.confirm')}
          requiresConnection
          isLoading={erasure.isRunning}
          onPress={() => void submitForm()}
        />
        <AppButton variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </>
  );
}

interface EraseSheetProps extends EraseFormProps {
  isVisible: boolean;
  openItemCount?: number;
}

export function EraseSheet({recipient, message, erasure, openItemCount = 0, isVisible, onClose}: EraseSheetProps) {
  const {t} = useTranslation();

  function closeSheet(): void {
    erasure.clearError();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('erasure.erase.title', {name: getDisplayName(recipient)})}
    >
      {openItemCount > 0 ? (
        <>
          <Notice
            tone="warning"
            icon={Package}
            title={t('recipients.archive.openItems', {count: openItemCount})}
            message={t('erasure.erase.openItemsHint')}
          />
          <AppButton variant="secondary" label={t('erasure.erase.back')} onPress={closeSheet} />
        </>
      ) : (
        <EraseForm recipient={recipient} message={message} erasure={erasure} onClose={closeSheet} />
      )}
    </Sheet>
  );
}
