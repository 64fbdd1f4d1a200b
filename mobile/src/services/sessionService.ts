import {SECOND_MS} from '@postnook/domain/shared/time';
import {withTimeout} from '@postnook/domain/shared/timeout';
import {z} from 'zod';
import {accountSchema, createAuthentication, type Account} from '@app/firebase/authentication';
import type {Session, SessionStore} from '@app/store/sessionStore';
import {QUERY_CACHE_KEY} from './queryCache';
import type {Services} from './services';

const SIGN_IN_TIMEOUT_MS = 15 * SECOND_MS;
const ACCOUNT_KEY = 'account';
const FORMAT_VERSION = 1;

const storedAccountSchema = z.object({version: z.literal(FORMAT_VERSION), account: accountSchema});

export function createSessionService(services: Services, sessionStore: SessionStore) {
  const {secureStorage, storage, cacheFiles, localAlerts, reportError} = services;
  const authentication = createAuthentication(services.firebase.auth);
  let pendingSignInCount = 0;

  async function openSession(account: Account, origin: Session['origin']): Promise<void> {
    await secureStorage.setItem(ACCOUNT_KEY, JSON.stringify({version: FORMAT_VERSION, account}));
    sessionStore.setState({session: {...account, origin}, wasRefused: false});
  }

  async function signOutUserWithoutSession(): Promise<void> {
    if (!sessionStore.getState().session && pendingSignInCount === 0) await authentication.signOut();
  }

  async function completeSignIn(request: Promise<Account>, origin: Session['origin']): Promise<void> {
    pendingSignInCount++;
    try {
      await openSession(await withTimeout(request, SIGN_IN_TIMEOUT_MS), origin);
    } catch (error) {
      // The request can succeed after its timeout, which would leave a refresh token on the device with no session.
      Promise.allSettled([request]).then(signOutUserWithoutSession).catch(reportError);
      throw error;
    } finally {
      pendingSignInCount--;
    }
  }

  /** Ends the session and deletes everything cached for it. Queued captures stay. */
  async function signOut({wasRefused = false} = {}): Promise<void> {
    sessionStore.setState({session: null, wasRefused});
    const results = await Promise.allSettled([
      secureStorage.removeItem(ACCOUNT_KEY),
      authentication.signOut(),
      storage.removeItem(QUERY_CACHE_KEY),
      cacheFiles.deleteAllFiles(),
      localAlerts.clearAlerts(),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') reportError(result.reason);
    }
  }

  /** Reads the account that was saved at sign-in, because Firebase restores its own user only after a request. */
  async function restoreSession(): Promise<void> {
    try {
      const json = await secureStorage.getItem(ACCOUNT_KEY);
      if (json)
        sessionStore.setState({session: {...storedAccountSchema.parse(JSON.parse(json)).account, origin: 'restored'}});
    } catch (error) {
      reportError(error);
    }
    sessionStore.setState({isLoaded: true});
  }

  return {
    /** Restores the saved session, and ends it when Firebase no longer has its user. Returns the stop function. */
    start(): () => void {
      const subscription = restoreSession().then(() =>
        authentication.watchUserId(uid => {
          const {session} = sessionStore.getState();
          if (session && session.uid !== uid) void signOut({wasRefused: true});
        }),
      );
      return () => void subscription.then(unsubscribe => unsubscribe());
    },

    signInWithPassword: (email: string, password: string) =>
      completeSignIn(authentication.signInWithPassword(email, password), 'password'),

    signInWithToken: (customToken: string) => completeSignIn(authentication.signInWithToken(customToken), 'code'),

    /** Makes a reload after a crash count as a launch, so that it cannot bypass the biometric lock. */
    markSessionRestored(): void {
      sessionStore.setState(({session}) => ({session: session && {...session, origin: 'restored'}}));
    },

    /** Fetches a new token, and moves the session to the organisation that its claims now name. */
    async refreshSession(): Promise<void> {
      const account = await withTimeout(authentication.refreshAccount(), SIGN_IN_TIMEOUT_MS);
      const {session} = sessionStore.getState();
      if (session?.uid === account.uid && session.orgId !== account.orgId) await openSession(account, session.origin);
    },

    setPassword: (password: string) => withTimeout(authentication.setPassword(password), SIGN_IN_TIMEOUT_MS),
    signOut,
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
