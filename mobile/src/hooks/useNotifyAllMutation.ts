import {notifyAllCallable} from '@postnook/domain/notifications/callables';
import type {CallableResponse} from '@postnook/domain/shared/callable';
import {useMutationState} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {joinParts} from '@app/utils/format';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';
import {useCallableMutation} from './useCallableMutation';

const MUTATION_KEY = [notifyAllCallable.name];

/** Calls `notifyAll`, and reports how many e-mails are queued. Home shows what becomes of them. */
export function useNotifyAllMutation() {
  const {t} = useTranslation();
  return useCallableMutation(notifyAllCallable, {
    mutationKey: MUTATION_KEY,
    // Home reads the result after the screen that called it has closed.
    gcTime: Infinity,
    onSuccess({queuedCount, alreadyQueuedCount, duplicateCount, inPersonCount}) {
      playHaptic('success');
      const skipped = duplicateCount > 0 ? t('intake.review.duplicatesSkipped', {count: duplicateCount}) : undefined;
      const inPerson = inPersonCount > 0 ? t('people.inPerson.toast', {count: inPersonCount}) : undefined;
      const leftOut = joinParts(skipped, inPerson) || undefined;
      if (queuedCount > 0) showToast('info', t('emails.queued', {count: queuedCount + alreadyQueuedCount}), leftOut);
      else if (alreadyQueuedCount > 0)
        showToast('info', t('emails.alreadyQueued', {count: alreadyQueuedCount}), leftOut);
      else if (inPerson) showToast('info', inPerson, joinParts(t('people.inPerson.toastHint'), skipped));
      else if (skipped) showToast('info', skipped, t('intake.review.duplicatesSkippedHint', {count: duplicateCount}));
      else showToast('info', t('emails.nobody'));
    },
  });
}

/** Returns the e-mails of this phone's latest Notify all that had any, while React Query retains that mutation. */
export function useLatestEmailGroup() {
  const groups = useMutationState({
    filters: {mutationKey: MUTATION_KEY, status: 'success'},
    select({state}) {
      const {groupId, queuedCount, alreadyQueuedCount} = state.data as CallableResponse<typeof notifyAllCallable>;
      return {groupId, emailCount: queuedCount + alreadyQueuedCount};
    },
  });
  return groups.filter(group => group.emailCount > 0).at(-1);
}
