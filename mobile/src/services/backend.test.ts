import {AppError} from '@postnook/domain/shared/errors';
import {createConnectionStore} from '@app/store/connectionStore';
import {createSessionStore} from '@app/store/sessionStore';
import {createBackend} from './backend';

const REFUSAL = new AppError('permission_denied', 'Refused');

function createTestBackend() {
  const sessionStore = createSessionStore();
  sessionStore.setState({session: {uid: 'jo'}});
  const connectionStore = createConnectionStore();
  const sessionService = {refreshSession: jest.fn(async () => {}), signOut: jest.fn(async () => {})};
  return {backend: createBackend({sessionService, sessionStore, connectionStore}), sessionService, connectionStore};
}

/** A source whose listeners are collected, so that a test can deliver their values and errors. */
function createTestSource() {
  const listeners = [];
  function source(onValue, onError) {
    listeners.push({onValue, onError});
    return () => {};
  }
  return {source, listeners};
}

afterEach(() => jest.useRealTimers());

test('one refusal is retried with a fresh token', async () => {
  const {backend, sessionService} = createTestBackend();

  const result = await backend.run(jest.fn().mockRejectedValueOnce(REFUSAL).mockResolvedValue('data'));

  expect(result).toBe('data');
  expect(sessionService.signOut).not.toHaveBeenCalled();
});

test('a second refusal signs out', async () => {
  const {backend, sessionService} = createTestBackend();

  await backend.run(() => Promise.reject(REFUSAL)).catch(() => undefined);

  expect(sessionService.signOut).toHaveBeenCalledWith({wasRefused: true});
});

test('a refusal does not sign out when the token cannot be refreshed offline', async () => {
  const {backend, sessionService} = createTestBackend();
  sessionService.refreshSession.mockRejectedValue(new AppError('offline', 'No network'));

  await backend.run(() => Promise.reject(REFUSAL)).catch(() => undefined);

  expect(sessionService.signOut).not.toHaveBeenCalled();
});

test('offline, a request fails without being sent', async () => {
  const {backend, connectionStore} = createTestBackend();
  connectionStore.setState({isConnected: false});
  const sendRequest = jest.fn();

  await expect(backend.run(sendRequest)).rejects.toMatchObject({code: 'offline'});
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a listener with no value after 10 seconds marks the server as not responding', () => {
  jest.useFakeTimers();
  const {backend, connectionStore} = createTestBackend();
  backend.watch(() => () => {}, jest.fn(), jest.fn());

  jest.advanceTimersByTime(10_000);

  expect(connectionStore.getState().isServerResponding).toBe(false);
});

test("a callable's response does not mark the server as responding", async () => {
  const {backend, connectionStore} = createTestBackend();
  connectionStore.setState({isServerResponding: false});

  await backend.run(async () => 'data');

  expect(connectionStore.getState().isServerResponding).toBe(false);
});

test('a failed listener starts again after 5 seconds', () => {
  jest.useFakeTimers();
  const {source, listeners} = createTestSource();
  const onValue = jest.fn();
  createTestBackend().backend.watch(source, onValue, jest.fn());
  listeners[0].onError(new AppError('unknown', 'Internal error'));

  jest.advanceTimersByTime(5000);
  listeners[1].onValue('data');

  expect(onValue).toHaveBeenCalledWith('data');
});

test('a refused listener whose token refresh failed tries another refresh before it signs out', async () => {
  jest.useFakeTimers();
  const {backend, sessionService} = createTestBackend();
  const {source, listeners} = createTestSource();
  sessionService.refreshSession.mockRejectedValueOnce(new AppError('offline', 'No network'));
  backend.watch(source, jest.fn(), jest.fn());
  listeners[0].onError(REFUSAL);
  await jest.advanceTimersByTimeAsync(5000);

  listeners[1].onError(REFUSAL);

  expect(sessionService.refreshSession).toHaveBeenCalledTimes(2);
  expect(sessionService.signOut).not.toHaveBeenCalled();
});

test('a failed listener does not start again once it is unsubscribed', () => {
  jest.useFakeTimers();
  const {source, listeners} = createTestSource();
  const unsubscribe = createTestBackend().backend.watch(source, jest.fn(), jest.fn());
  listeners[0].onError(new AppError('unknown', 'Internal error'));

  unsubscribe();
  jest.runAllTimers();

  expect(listeners).toHaveLength(1);
});
