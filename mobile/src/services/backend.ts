import {getBackoffDelayMs} from '@postnook/domain/shared/backoff';
import type {Callable, CallableRequest} from '@postnook/domain/shared/callable';
import {AppError} from '@postnook/domain/shared/errors';
import {MINUTE_MS, SECOND_MS} from '@postnook/domain/shared/time';
import {withTimeout} from '@postnook/domain/shared/timeout';
import {callFunction} from '@app/firebase/callables';
import type {FirebaseClient} from '@app/firebase/client';
import type {LiveSource} from '@app/firebase/documents';
import {convertToAppError, isAuthError} from '@app/firebase/errors';
import type {ConnectionStore} from '@app/store/connectionStore';
import type {SessionStore} from '@app/store/sessionStore';
import type {SessionService} from './sessionService';

const DEFAULT_READ_TIMEOUT_MS = 10 * SECOND_MS;
/** The delay before a failed listener starts again; it doubles with each further failure. */
const RESUBSCRIBE_BACKOFF = {initialDelayMs: 5 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS};

interface BackendDependencies {
  firebase: FirebaseClient;
  sessionService: Pick<SessionService, 'verifySession'>;
  sessionStore: SessionStore;
  connectionStore: ConnectionStore;
  readTimeoutMs?: number;
}

/**
 * Applies the app's policy to every request: offline and timeout states, and a check of the session after an auth
 * error. The error alone does not end the session, because a member whose role has just changed gets the same one.
 */
export function createBackend({
  firebase,
  sessionService,
  sessionStore,
  connectionStore,
  readTimeoutMs = DEFAULT_READ_TIMEOUT_MS,
}: BackendDependencies) {
  const getSessionUid = () => sessionStore.getState().session?.uid;

  function setServerResponding(isServerResponding: boolean): void {
    if (connectionStore.getState().isServerResponding !== isServerResponding)
      connectionStore.setState({isServerResponding});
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

  /** Runs a request that has a timeout of its own. After an auth error it tries once more, if the session holds. */
  async function runRequest<Value>(sendRequest: () => Promise<Value>): Promise<Value> {
    const uid = getSessionUid();
    try {
      return await runOnce(sendRequest);
    } catch (error) {
      if (!isAuthError(error) || !uid) throw error;
      await sessionService.verifySession();
      if (uid !== getSessionUid()) throw error;
      return runOnce(sendRequest);
    }
  }

  /**
   * Subscribes to `source`. It reports a `timeout` when the first value is late, and keeps listening. Firestore ends a
   * listener at its first error, so it subscribes again after one.
   */
  function subscribeToSource<Value>(
    source: LiveSource<Value>,
    onValue: (value: Value) => void,
    onError: (error: AppError) => void,
  ) {
    let isActive = true;
    let failureCount = 0;

    let timer = setTimeout(() => {
      setServerResponding(false);
      onError(new AppError('timeout', `A listener got no value within ${readTimeoutMs} ms`));
    }, readTimeoutMs);

    function resubscribe(): void {
      if (!isActive) return;
      unsubscribe();
      unsubscribe = source(handleValue, handleError);
    }

    function handleValue(value: Value): void {
      clearTimeout(timer);
      failureCount = 0;
      // No other response counts: a callable or a count can be answered while the listeners are stalled.
      setServerResponding(true);
      onValue(value);
    }

    function handleError(error: AppError): void {
      if (!isActive) return;
      clearTimeout(timer);
      timer = setTimeout(resubscribe, getBackoffDelayMs(RESUBSCRIBE_BACKOFF, failureCount));
      failureCount++;
      // When the check gets no answer, the next subscription's error repeats it.
      if (isAuthError(error)) sessionService.verifySession().catch(() => undefined);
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
    runRequest,
    subscribeToSource,
    /** Runs a Firestore request, which the SDK would otherwise wait for without a limit. */
    runWithTimeout: <Value>(sendRequest: () => Promise<Value>, timeoutMs = readTimeoutMs) =>
      runRequest(() => withTimeout(sendRequest(), timeoutMs)),
    call: <Contract extends Callable>(contract: Contract, request: CallableRequest<Contract>) =>
      runRequest(() => callFunction(firebase.functions, contract, request)),
  };
}

export type Backend = ReturnType<typeof createBackend>;
