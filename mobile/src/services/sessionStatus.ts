import {getSessionStatusCallable} from '@postnook/domain/auth/callables';
import type {SessionStatus} from '@postnook/domain/auth/sessionStatus';
import {createAuthentication} from '@app/firebase/authentication';
import {callFunction} from '@app/firebase/callables';
import type {FirebaseClient} from '@app/firebase/client';
import {isAuthError} from '@app/firebase/errors';

/** Asks the server about the current sign-in. Throws when there is no answer. */
export async function fetchSessionStatus({auth, functions}: FirebaseClient): Promise<SessionStatus> {
  try {
    return (await callFunction(functions, getSessionStatusCallable, {})).status;
  } catch (error) {
    if (!isAuthError(error)) throw error;
  }
  // The SDK sends no token when it cannot refresh one, for any reason. Only Authentication knows which.
  try {
    await createAuthentication(auth).verifyUser();
    return 'active';
  } catch (error) {
    if (isAuthError(error)) return 'revoked';
    throw error;
  }
}
