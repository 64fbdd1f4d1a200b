import {revokeEarlierSessionsCallable, verifySignInCodeCallable} from '@postnook/domain/auth/callables';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {SECOND_MS} from '@postnook/domain/shared/time';
import {withTimeout} from '@postnook/domain/shared/timeout';
import {z} from 'zod';
import {accountSchema, createAuthentication, type Account} from '@app/firebase/authentication';
import {callFunction} from '@app/firebase/callables';
import type {Session, SessionStore, SignOutReason} from '@app/store/sessionStore';
import {QUERY_CACHE_KEY} from './queryCache';
import type {Services} from './services';
import {fetchSessionStatus} from './sessionStatus';

const SIGN_IN_TIMEOUT_MS = 15 * SECOND_MS;
const ACCOUNT_KEY = 'account';
const FORMAT_VERSION = 1;

const storedAccountSchema = z.object({version: z.literal(FORMAT_VERSION), account: accountSchema});

export function createSessionService(services: Services, sessionStore: SessionStore) {
  const {firebase, secureStorage, storage, cacheFiles, imageFiles, localAlerts, reportError} = services;
  const authentication = createAuthentication(firebase.auth);
  let pendingSignInCount = 0;
  let pendingVerification: Promise<void> | undefined;
  /** Lasts until a code signs this phone in, so that a code whose response was lost can be entered again. */
  let codeSignInId: string | undefined;

  /** A signed-in user who authenticates again keeps their session's origin. */
  async function openSession(account: Account, origin: Session['origin']): Promise<void> {
    await secureStorage.setItem(ACCOUNT_KEY, JSON.stringify({version: FORMAT_VERSION, account}));
    sessionStore.setState(({session}) => ({
      session: {...account, origin: session?.origin ?? origin},
      signOutReason: null,
    }));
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
  async function signOut(signOutReason: SignOutReason | null = null): Promise<void> {
    sessionStore.setState({session: null, signOutReason});
    const results = await Promise.allSettled([
      secureStorage.removeItem(ACCOUNT_KEY),
      authentication.signOut(),
      storage.removeItem(QUERY_CACHE_KEY),
      cacheFiles.deleteAllFiles(),
      imageFiles.deleteAllFiles(),
      localAlerts.clearAlerts(),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') reportError(result.reason);
    }
  }

  async function signOutInactiveSession(): Promise<void> {
    const {session} = sessionStore.getState();
    if (!session) return;
    const status = await withTimeout(fetchSessionStatus(firebase), SIGN_IN_TIMEOUT_MS);
    // A sign-in that started in the meantime replaces the token that `status` describes.
    const isSameSignIn = pendingSignInCount === 0 && session === sessionStore.getState().session;
    if (status !== 'active' && isSameSignIn) await signOut(status);
  }

  /**
   * A password change revokes this phone's sign-in too, so the session continues on a new one. That sign-in also shows
   * whether an update whose response was lost took effect.
   */
  async function replacePassword(email: string, password: string): Promise<Account> {
    const [update] = await Promise.allSettled([authentication.setPassword(password)]);
    try {
      return await authentication.signInWithPassword(email, password);
    } catch (error) {
      throw update.status === 'rejected' && hasErrorCode(error, 'wrong_credentials') ? update.reason : error;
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
          if (session && session.uid !== uid && pendingSignInCount === 0) void signOut('revoked');
        }),
      );
      return () => void subscription.then(unsubscribe => unsubscribe());
    },

    signInWithPassword: (email: string, password: string) =>
      completeSignIn(authentication.signInWithPassword(email, password), 'password'),

    async signInWithCode(email: string, code: string): Promise<void> {
      codeSignInId ??= services.createId();
      const request = {email, code, signInId: codeSignInId};
      const {customToken} = await callFunction(firebase.functions, verifySignInCodeCallable, request);
      await completeSignIn(authentication.signInWithToken(customToken), 'code');
      codeSignInId = undefined;
    },

    /** Signs out unless the server still accepts the session. Concurrent calls share one request. */
    verifySession: () =>
      (pendingVerification ??= signOutInactiveSession().finally(() => (pendingVerification = undefined))),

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

    /** Saves `password` and signs the account's other phones out. It is safe to repeat after a failure. */
    async setPassword(email: string, password: string): Promise<void> {
      await completeSignIn(replacePassword(email, password), 'password');
      await callFunction(firebase.functions, revokeEarlierSessionsCallable, {});
    },

    signOut,
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
