import {createStore} from 'zustand/vanilla';
import type {Account} from '@app/firebase/authentication';

export interface Session extends Account {
  /** `restored` when the session comes from an earlier launch. */
  origin: 'restored' | 'password' | 'code';
}

interface SessionState {
  isLoaded: boolean;
  session: Session | null;
  /** True when the server ended the last session, so that the sign-in screen can say why. */
  wasRefused: boolean;
}

export function createSessionStore() {
  return createStore<SessionState>(() => ({isLoaded: false, session: null, wasRefused: false}));
}

export type SessionStore = ReturnType<typeof createSessionStore>;
