import {useStore} from 'zustand';
import {useRuntime} from './contexts';

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectionStore, state => state.isConnected);
}

export function useIsServerResponding(): boolean {
  return useStore(useRuntime().connectionStore, state => state.isServerResponding);
}
