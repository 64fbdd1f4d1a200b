import {randomBytes} from 'node:crypto';
import {FirebaseAuthError, type Auth, type UserRecord} from 'firebase-admin/auth';

function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

export function isSupportAccount(account: UserRecord): boolean {
  return account.customClaims?.support === true;
}

export async function findAccount(auth: Auth, email: string): Promise<UserRecord | undefined> {
  const {users} = await auth.getUsers([{email}]);
  return users[0];
}

export async function getOrCreateAccount(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.createUser({email});
  } catch (error) {
    if (hasAuthErrorCode(error, 'auth/email-already-exists')) return auth.getUserByEmail(email);
    throw error;
  }
}

/**
 * Leaves the e-mailed code as the account's only credential. Anyone can register an address with the public API key,
 * so this runs before an account first gets claims. It sets `email` in case the registrant has just changed it.
 */
export async function resetCredentials(auth: Auth, uid: string, email: string): Promise<void> {
  // The suffix satisfies any password policy that the project enforces.
  await auth.updateUser(uid, {email, password: `${randomBytes(24).toString('base64url')}-Aa1`});
  await auth.revokeRefreshTokens(uid);
}
