import {sendPickupCodeCallable} from '@postnook/domain/pickups/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {showToast} from '@app/utils/toast';

export function useSendCodeMutation({id: recipientId, name}: Recipient) {
  const {t} = useTranslation();
  const {backend} = useRuntime();
  const {mutate, isPending} = useIdempotentMutation({
    mutationFn: (request: {recipientId: string}, emailId) =>
      backend.call(sendPickupCodeCallable, {...request, emailId}),
    onSuccess({isQueued}) {
      if (isQueued) showToast('info', t('pickup.code.sending', {name}), t('pickup.code.sendingHint'));
      else showToast('info', t('pickup.code.nothingToSend'), t('pickup.code.nothingToSendHint', {name}));
    },
  });
  return {sendCode: () => mutate({recipientId}), isPending};
}
