import type {Callable, CallableRequest} from '@postnook/domain/shared/callable';
import {AppError, hasErrorCode} from '@postnook/domain/shared/errors';
import {MINUTE_MS, SECOND_MS} from '@postnook/domain/shared/time';
import {withTimeout} from '@postnook/domain/shared/timeout';
import {callFunction} from '@app/firebase/callables';
import type {FirebaseClient} from '@app/firebase/client';
import type {LiveSource} from '@app/firebase/documents';
import {convertToAppError} from '@app/firebase/errors';
import type {ConnectionStore} from '@app/store/connectionStore';
import type {SessionStore} from '@app/store/sessionStore';
import type {SessionService} from './sessionService';

const READ_TIMEOUT_MS = 10 * SECOND_MS;
/** The delay before a failed listener starts again; it doubles with each further failure. */
const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;
const MAX_RESUBSCRIBE_DELAY_MS = 5 * MINUTE_MS;

function isAuthError(error: unknown): boolean {
  return hasErrorCode(error, 'permission_denied', 'unauthenticated');
}

interface BackendDependencies {
  firebase: FirebaseClient;
  sessionService: Pick<SessionService, 'refreshSession' | 'signOut'>;
  sessionStore: SessionStore;
  connectionStore: ConnectionStore;
}

/** Applies the app's policy to every request: offline and timeout states, and sign-out on a repeated refusal. */
export function createBackend({firebase, sessionService, sessionStore, connectionStore}: BackendDependencies) {
  const getSessionUid = () => sessionStore.getState().session?.uid;

  function setServerResponding(isServerResponding: boolean): void {
    if (connectionStore.getState().isServerResponding !== isServerResponding)
      connectionStore.setState({isServerResponding});
  }

  /** Ends the session of `uid`, unless someone else has signed in since its request started. */
  async function endRefusedSession(uid: string | undefined): Promise<void> {
    if (uid && uid === getSessionUid()) await sessionService.signOut({wasRefused: true});
  }

  async function runOnce<Value>(sendRequest: () => Promise<Value>): Promise<Value> {
    if (!connectionStore.getState().isConnected) throw new AppError('offline', 'The device has no connection');
    try {
      return await sendRequest();
    } catch (error) {
      const appError = convertToAppError(error);
      if (appError.code === 'timeout') setServerResponding(false);
      throw appError;
    }
  }

  /** Runs a request that has a timeout of its own. After a refusal it refreshes the token and tries once more. */
  async function run<Value>(sendRequest: () => Promise<Value>): Promise<Value> {
    const uid = getSessionUid();
    try {
      return await runOnce(sendRequest);
    } catch (error) {
      if (!isAuthError(error) || !uid || uid !== getSessionUid()) throw error;
    }
    try {
      await sessionService.refreshSession();
      return await runOnce(sendRequest);
    } catch (error) {
      if (isAuthError(error)) await endRefusedSession(uid);
      throw error;
    }
  }

  /**
   * Subscribes to `source`. It reports a `timeout` when the first value is late, and keeps listening. Firestore ends a
   * listener at its first error, so it subscribes again after one.
   */
  function watch<Value>(
    source: LiveSource<Value>,
    onValue: (value: Value) => void,
    onError: (error: AppError) => void,
  ) {
    const uid = getSessionUid();
    let isActive = true;
    let hasRefreshedToken = false;
    let failureCount = 0;

    let timer = setTimeout(() => {
      setServerResponding(false);
      onError(new AppError('timeout', `A listener got no value within ${READ_TIMEOUT_MS} ms`));
    }, READ_TIMEOUT_MS);

    function resubscribe(): void {
      if (!isActive) return;
      unsubscribe();
      unsubscribe = source(handleValue, handleError);
    }

    function handleValue(value: Value): void {
      clearTimeout(timer);
      hasRefreshedToken = false;
      failureCount = 0;
      // No other response counts: a callable or a count can be answered while the listeners are stalled.
      setServerResponding(true);
      onValue(value);
    }

    function handleError(error: AppError): void {
      if (!isActive) return;
      if (isAuthError(error) && !hasRefreshedToken) {
        hasRefreshedToken = true;
        sessionService.refreshSession().then(resubscribe, handleError);
        return;
      }
      clearTimeout(timer);
      if (isAuthError(error)) {
        void endRefusedSession(uid);
      } else {
        hasRefreshedToken = false;
        timer = setTimeout(resubscribe, Math.min(RESUBSCRIBE_DELAY_MS * 2 ** failureCount, MAX_RESUBSCRIBE_DELAY_MS));
        failureCount++;
      }
      onError(error);
    }

    let unsubscribe = source(handleValue, handleError);
    return () => {
      isActive = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return {
    run,
    watch,
    /** Runs a Firestore request, which the SDK would otherwise wait for without a limit. */
    runWithTimeout: <Value>(sendRequest: () => Promise<Value>, timeoutMs = READ_TIMEOUT_MS) =>
      run(() => withTimeout(sendRequest(), timeoutMs)),
    call: <Contract extends Callable>(contract: Contract, request: CallableRequest<Contract>) =>
      run(() => callFunction(firebase.functions, contract, request)),
  };
}

export type Backend = ReturnType<typeof createBackend>;
