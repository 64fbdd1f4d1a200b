import {useMutation} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {useIsOnline} from '@app/hooks/useConnection';
import {useSession} from '@app/hooks/useSession';
import {useStaffPreferencesMutation} from '@app/hooks/useStaffPreferencesMutation';
import {createBiometricLock, MAX_FAILURE_COUNT, type BiometricLock} from '@app/services/biometricLock';
import {showErrorToast, showToast} from '@app/utils/toast';

export const BiometricLockContext = createContext<BiometricLock | null>(null);

/** Creates the signed-in user's lock, loads it, and tells it when the app leaves and returns. */
export function useCreateBiometricLock(): BiometricLock {
  const {t} = useTranslation();
  const {services, sessionService} = useRuntime();
  const {staffUser} = useMembership();
  const {session} = useSession();

  const [lock] = useState(() =>
    createBiometricLock({
      services,
      session: {uid: staffUser.id, origin: session?.origin ?? 'restored'},
      promptLabels: {message: t('biometrics.prompt'), cancel: t('common.cancel')},
      getTime: () => Date.now(),
      endSession() {
        showToast('info', t('biometrics.lock.sessionEnded'), t('biometrics.lock.sessionEndedMessage'));
        return sessionService.signOut();
      },
    }),
  );

  useEffect(() => {
    void lock.load();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') lock.enterBackground();
      if (appState === 'active') void lock.enterForeground();
    });
    return () => subscription.remove();
  }, [lock]);

  return lock;
}

export function useBiometricLock() {
  const lock = useContext(BiometricLockContext);
  if (!lock) throw new Error('BiometricLockContext has no provider above this component');
  const state = useStore(lock.store);
  return {...state, lock, remainingAttemptCount: MAX_FAILURE_COUNT - state.settings.failureCount};
}

/** Turns the lock on or off for this device. The staff document only records the latest choice, when online. */
export function useBiometricSettingMutation() {
  const {t} = useTranslation();
  const {lock} = useBiometricLock();
  const {staffUser} = useMembership();
  const isOnline = useIsOnline();
  const {mutate: updatePreferences} = useStaffPreferencesMutation();

  async function enableLock(): Promise<void> {
    const result = await lock.enable();
    if (result === 'success') showToast('success', t('biometrics.turnedOn'));
    else if (result !== 'cancelled') showToast('error', t('biometrics.notRecognised'), t('biometrics.notTurnedOn'));
  }

  return useMutation({
    mutationFn: (shouldEnable: boolean) => (shouldEnable ? enableLock() : lock.disable()),
    onSuccess() {
      const biometricEnabled = lock.store.getState().settings.isEnabled === true;
      if (isOnline && biometricEnabled !== staffUser.biometricEnabled) updatePreferences({biometricEnabled});
    },
    onError: showErrorToast,
  });
}
