import {zodResolver} from '@hookform/resolvers/zod';
import {MAX_REASON_LENGTH, declineFormSchema} from '@postnook/domain/requests/callables';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/primitives/chip';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Row} from '@app/components/primitives/layout';
import {useRequesterName} from '../hooks/useRequesterName';
import {useResolveRequestMutation} from '../hooks/useResolveRequestMutation';
import type {RequestSheetProps} from './requestSheetProps';

/** The form lives outside the sheet's content, so the typed reason is still there when the sheet is opened again. */
export function DeclineSheet({request, isVisible, onClose}: RequestSheetProps) {
  const {t} = useTranslation();
  const name = useRequesterName(request);
  const {resolveRequest, isPending} = useResolveRequestMutation(request);
  const {control, handleSubmit, setValue} = useForm({
    resolver: zodResolver(declineFormSchema),
    defaultValues: {reason: ''},
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('requests.decline.title')}
      message={t('requests.decline.message', {name})}
      confirmLabel={t('requests.decline.confirm')}
      onConfirm={handleSubmit(({reason}) => resolveRequest({action: 'decline', reason}))}
      isLoading={isPending}
      requiresConnection
    >
      <Row gap="xxs" wrap>
        {t(`requests.decline.suggestions.${request.type}`, {returnObjects: true}).map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => setValue('reason', suggestion, {shouldValidate: true})}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="reason"
        label={t('requests.decline.reason')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
