import {resolveShelf} from '@postnook/domain/shelves/shelfNames';
import {useStore} from 'zustand';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {getMailroomKey} from '@app/store/preferencesStore';

/** The camera's settings, which the phone keeps from one batch to the next. */
export function useScanPreferences() {
  const {preferencesStore} = useRuntime();
  const {organisation} = useMembership();
  const {id: mailroomId} = useCurrentMailroom();
  const key = getMailroomKey(organisation.id, mailroomId);
  const lastShelf = useStore(preferencesStore, state => state.lastShelfByMailroom[key] ?? null);
  return {
    isAutoCaptureOn: useStore(preferencesStore, state => state.isAutoCaptureOn),
    setIsAutoCaptureOn: (isAutoCaptureOn: boolean) => void preferencesStore.setState({isAutoCaptureOn}),
    location: resolveShelf(organisation, mailroomId, lastShelf),
    setLocation: (location: string | null) =>
      void preferencesStore.setState(state => ({lastShelfByMailroom: {...state.lastShelfByMailroom, [key]: location}})),
  };
}
