import type {SessionStatus} from '@postnook/domain/auth/sessionStatus';
import {createStore} from 'zustand/vanilla';
import type {Account} from '@app/firebase/authentication';

export interface Session extends Account {
  /** `restored` when the session comes from an earlier launch. */
  origin: 'restored' | 'password' | 'code';
}

export type SignOutReason = Exclude<SessionStatus, 'active'>;

interface SessionState {
  isLoaded: boolean;
  session: Session | null;
  /** Set when the server ended the last session, so that the sign-in screen can say why. */
  signOutReason: SignOutReason | null;
}

export function createSessionStore() {
  return createStore<SessionState>(() => ({isLoaded: false, session: null, signOutReason: null}));
}

export type SessionStore = ReturnType<typeof createSessionStore>;
