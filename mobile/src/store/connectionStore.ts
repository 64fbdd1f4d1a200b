import {createStore} from 'zustand/vanilla';

interface ConnectionState {
  isConnected: boolean;
  /** False from a timeout until a listener's next value. */
  isServerResponding: boolean;
}

export function createConnectionStore() {
  return createStore<ConnectionState>(() => ({isConnected: true, isServerResponding: true}));
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>;
