import {
  getPickupCodeLockCallable,
  verifyPickupCodeCallable,
  type PickupPartyIds,
} from '@postnook/domain/pickups/callables';
import type {CodeLockState} from '@postnook/domain/pickups/codeLock';
import {PICKUP_CODE_LENGTH} from '@postnook/domain/pickups/pickupCode';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {queryKeys} from '@app/hooks/queryKeys';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useCallableQuery} from '@app/hooks/useServerQuery';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';

/** Holds the entered code, has the server check it once it is complete, and follows the server's lock. */
export function useCodeEntry(partyIds: PickupPartyIds, initialCode: string | undefined) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const mailroomId = useCurrentMailroom().id;
  const [code, setCode] = useState(initialCode ?? '');

  const lockQuery = useCallableQuery(queryKeys.pickups.codeLock(partyIds), getPickupCodeLockCallable, partyIds, {
    refetchInterval: ({state}) => state.data?.remainingLockMs || false,
    gcTime: 0,
    meta: {isPersisted: false},
  });

  const verification = useCallableMutation(verifyPickupCodeCallable, {
    onSuccess: ({lock}, request) => queryClient.setQueryData<CodeLockState>(queryKeys.pickups.codeLock(request), lock),
    onError: () => playHaptic('failure'),
  });

  function verifyCode(completeCode: string): void {
    verification.mutate(
      {...partyIds, code: completeCode, mailroomId},
      {
        onSuccess({result, lock}) {
          playHaptic(result === 'accepted' ? 'success' : 'failure');
          if (result === 'accepted') return Keyboard.dismiss();
          setCode('');
          // A scanned code is checked as the screen opens, when its status can be below the visible area.
          if (completeCode === initialCode)
            showToast('error', t(`pickup.code.${result}`, {count: lock.remainingAttemptCount}));
        },
      },
    );
  }

  function changeCode(text: string): void {
    if (text === code) return;
    setCode(text);
    if (text.length === PICKUP_CODE_LENGTH) verifyCode(text);
    else verification.reset();
  }

  const verifyInitialCode = useEffectEvent(() => {
    if (initialCode) verifyCode(initialCode);
  });
  useEffect(() => verifyInitialCode(), []);

  const lockDurationMs = lockQuery.data?.remainingLockMs ?? 0;
  return {
    code,
    changeCode,
    retryVerification: () => verifyCode(code),
    isVerifying: verification.isPending,
    error: verification.error,
    /** The last result. One that started or met a lock is left out: `lock` reports that for as long as it lasts. */
    check: verification.data?.lock.remainingLockMs === 0 ? verification.data : undefined,
    lock: lockDurationMs > 0 ? {startsAt: lockQuery.updatedAt, durationMs: lockDurationMs} : null,
  };
}

export type CodeEntry = ReturnType<typeof useCodeEntry>;
