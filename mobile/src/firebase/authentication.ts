import {
  onAuthStateChanged,
  reload,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';
import {AppError} from '@postnook/domain/shared/errors';
import {z} from 'zod';
import {convertToAppError} from './errors';

export const accountSchema = z.object({uid: z.string(), email: z.string(), orgId: z.string().nullable()});
export type Account = z.infer<typeof accountSchema>;

function rethrowAsAppError(error: unknown): never {
  throw convertToAppError(error);
}

async function readAccount(user: User, forceRefresh = false): Promise<Account> {
  const {claims} = await user.getIdTokenResult(forceRefresh);
  return {uid: user.uid, email: user.email ?? '', orgId: typeof claims.orgId === 'string' ? claims.orgId : null};
}

/** Firebase Authentication without its SDK types. Every failure is an `AppError`. */
export function createAuthentication(auth: Auth) {
  async function getCurrentUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new AppError('unauthenticated', 'No user is signed in');
    return auth.currentUser;
  }

  return {
    signInWithPassword: (email: string, password: string) =>
      signInWithEmailAndPassword(auth, email, password)
        .then(({user}) => readAccount(user))
        .catch(rethrowAsAppError),
    signInWithToken: (customToken: string) =>
      signInWithCustomToken(auth, customToken)
        .then(({user}) => readAccount(user))
        .catch(rethrowAsAppError),
    /** Fetches a new ID token, and returns the account as its claims now describe it. */
    refreshAccount: () =>
      getCurrentUser()
        .then(user => readAccount(user, true))
        .catch(rethrowAsAppError),
    /** Throws `unauthenticated` when Firebase Authentication has revoked the sign-in. */
    verifyUser: () => getCurrentUser().then(reload).catch(rethrowAsAppError),
    setPassword: (password: string) =>
      getCurrentUser()
        .then(user => updatePassword(user, password))
        .catch(rethrowAsAppError),
    signOut: () => signOut(auth),
    watchUserId: (onUserId: (uid: string | null) => void) =>
      onAuthStateChanged(auth, user => onUserId(user?.uid ?? null)),
  };
}
