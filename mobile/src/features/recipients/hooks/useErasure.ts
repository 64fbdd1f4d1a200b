import {eraseRecipientCallable} from '@postnook/domain/erasure/callables';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';

interface ErasureOptions {
  householdId?: string;
  onComplete?: () => void;
}

/** Calls `eraseRecipient` until the erasure is complete, also after the screen has closed. Its caller shows `error`. */
export function useErasure(recipientId: string, {householdId, onComplete}: ErasureOptions = {}) {
  const {backend} = useRuntime();
  const [completedPercent, setCompletedPercent] = useState(0);
  const {mutate, reset, isPending, isSuccess, error} = useMutation({
    async mutationFn(confirmedName: string) {
      for (;;) {
        const progress = await backend.call(eraseRecipientCallable, {recipientId, confirmedName, householdId});
        setCompletedPercent(progress.completedPercent);
        if (progress.isComplete) return;
      }
    },
    onSuccess: onComplete,
  });

  return {
    completedPercent,
    error,
    isRunning: isPending,
    isComplete: isSuccess,
    startErasure: (confirmedName: string) => mutate(confirmedName),
    continueErasure: () => mutate(''),
    clearError: () => error && reset(),
  };
}

export type Erasure = ReturnType<typeof useErasure>;
