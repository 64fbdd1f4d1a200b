import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {resolveRequestCallable, type Resolution} from '@postnook/domain/requests/callables';
import {useTranslation} from 'react-i18next';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';
import {useRequesterName} from './useRequesterName';

/** Resolves `request`, and reports the result. */
export function useResolveRequestMutation(request: ActionRequest) {
  const {t} = useTranslation();
  const name = useRequesterName(request);
  const {mutate, isPending} = useCallableMutation(resolveRequestCallable, {
    onSuccess(_response, {resolution: {action}}) {
      playHaptic('success');
      if (action === 'accept' && request.type !== 'hold') return showToast('success', t('requests.result.accepted'));

      const title = t(`requests.result.${action === 'decline' ? 'declined' : request.type}`);
      showToast('success', title, t('requests.result.emailed', {name}));
    },
  });
  return {resolveRequest: (resolution: Resolution) => mutate({requestId: request.id, resolution}), isPending};
}
