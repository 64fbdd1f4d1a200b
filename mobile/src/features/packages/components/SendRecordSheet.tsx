import type {Item} from '@postnook/domain/items/item';
import {sendItemRecordCallable} from '@postnook/domain/records/callables';
import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Notice} from '@app/components/primitives/notice';
import type {SheetProps} from '@app/components/primitives/sheet';
import {showDeliveryToast} from '@app/features/emails/showDeliveryToast';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {useRecipient} from '@app/hooks/useRoster';

interface SendRecordSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  item: Item;
}

export function SendRecordSheet({item: {id: itemId, recipientId}, isVisible, onClose}: SendRecordSheetProps) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const recipient = useRecipient(recipientId);
  const {mutate, isPending} = useIdempotentMutation({
    mutationFn: (ids: {itemId: string; recipientId: string}, emailId) =>
      backend.call(sendItemRecordCallable, {...ids, emailId}),
    onSuccess({delivery}) {
      onClose();
      showDeliveryToast(delivery, t('packages.record.delivery', {returnObjects: true}));
    },
  });
  if (!recipientId) return null;

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('packages.record.title')}
      message={t('packages.record.message')}
      confirmLabel={t('packages.record.button')}
      onConfirm={() => mutate({itemId, recipientId})}
      isLoading={isPending}
      requiresConnection
    >
      {recipient && <Notice tone="neutral" icon={Mail} title={recipient.name} message={recipient.email} />}
    </ConfirmSheet>
  );
}
