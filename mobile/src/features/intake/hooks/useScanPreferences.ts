import {useStore} from 'zustand';
import {useRuntime, useScope} from '@app/hooks/contexts';

/** The camera's settings, which the phone keeps from one batch to the next. */
export function useScanPreferences() {
  const {preferencesStore} = useRuntime();
  const {orgId} = useScope();
  return {
    isAutoCaptureOn: useStore(preferencesStore, state => state.isAutoCaptureOn),
    setIsAutoCaptureOn: (isAutoCaptureOn: boolean) => void preferencesStore.setState({isAutoCaptureOn}),
    location: useStore(preferencesStore, state => state.lastShelfByOrgId[orgId] ?? null),
    setLocation: (location: string | null) =>
      void preferencesStore.setState(state => ({lastShelfByOrgId: {...state.lastShelfByOrgId, [orgId]: location}})),
  };
}
