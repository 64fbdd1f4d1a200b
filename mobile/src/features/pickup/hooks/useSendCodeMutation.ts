import {sendPickupCodeCallable} from '@postnook/domain/pickups/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {useServices} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {showToast} from '@app/utils/toast';

export function useSendCodeMutation({id: recipientId, name}: Recipient) {
  const {t} = useTranslation();
  const {createId} = useServices();
  const {mutate, isPending} = useCallableMutation(sendPickupCodeCallable, {
    onSuccess({isQueued}) {
      if (isQueued) showToast('info', t('pickup.code.sending', {name}), t('pickup.code.sendingHint'));
      else showToast('info', t('pickup.code.nothingToSend'), t('pickup.code.nothingToSendHint', {name}));
    },
  });
  return {sendCode: () => mutate({emailId: createId(), recipientId}), isPending};
}
