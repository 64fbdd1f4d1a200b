import {useStore} from 'zustand';
import {useRuntime, useScope} from '@app/hooks/contexts';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {getMailroomKey} from '@app/store/preferencesStore';

/** The camera's settings, which the phone keeps from one batch to the next. */
export function useScanPreferences() {
  const {preferencesStore} = useRuntime();
  const key = getMailroomKey(useScope().orgId, useCurrentMailroom().id);
  return {
    isAutoCaptureOn: useStore(preferencesStore, state => state.isAutoCaptureOn),
    setIsAutoCaptureOn: (isAutoCaptureOn: boolean) => void preferencesStore.setState({isAutoCaptureOn}),
    location: useStore(preferencesStore, state => state.lastShelfByMailroom[key] ?? null),
    setLocation: (location: string | null) =>
      void preferencesStore.setState(state => ({lastShelfByMailroom: {...state.lastShelfByMailroom, [key]: location}})),
  };
}
