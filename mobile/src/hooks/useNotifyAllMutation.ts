import {notifyAllCallable} from '@postnook/domain/notifications/callables';
import {useTranslation} from 'react-i18next';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';
import {useCallableMutation} from './useCallableMutation';

/** Calls `notifyAll`, and reports how many e-mails went out or failed. */
export function useNotifyAllMutation() {
  const {t} = useTranslation();
  return useCallableMutation(notifyAllCallable, {
    onSuccess({sentCount, failedCount}) {
      playHaptic(failedCount > 0 ? 'failure' : 'success');
      if (failedCount > 0) {
        showToast('error', t('common.notified.failed', {count: failedCount}), t('common.notified.failedHint'));
      } else if (sentCount > 0) {
        showToast('success', t('common.notified.sent', {count: sentCount}));
      } else {
        showToast('info', t('common.notified.nobody'));
      }
    },
  });
}
