import {useStore} from 'zustand';
import {useRuntime} from './contexts';

export function useSession() {
  return useStore(useRuntime().sessionStore);
}
