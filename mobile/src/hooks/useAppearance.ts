import {useStore} from 'zustand';
import type {Appearance} from '@app/store/preferencesStore';
import {useRuntime} from './contexts';

export function useAppearance() {
  const {preferencesStore} = useRuntime();
  return {
    appearance: useStore(preferencesStore, state => state.appearance),
    setAppearance: (appearance: Appearance) => void preferencesStore.setState({appearance}),
  };
}
