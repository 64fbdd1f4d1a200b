import {AppError} from '@postnook/domain/shared/errors';
import {createConnectionStore} from '@app/store/connectionStore';
import {createSessionStore} from '@app/store/sessionStore';
import {createBackend} from './backend';

const AUTH_ERROR = new AppError('permission_denied', 'Permission denied');

function createTestBackend() {
  const sessionStore = createSessionStore();
  sessionStore.setState({session: {uid: 'jo'}});
  const connectionStore = createConnectionStore();
  const sessionService = {verifySession: jest.fn(async () => {})};
  return {
    backend: createBackend({sessionService, sessionStore, connectionStore}),
    sessionService,
    sessionStore,
    connectionStore,
  };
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

test('an auth error is retried once while the session holds', async () => {
  const {backend} = createTestBackend();

  const result = await backend.runRequest(jest.fn().mockRejectedValueOnce(AUTH_ERROR).mockResolvedValue('data'));

  expect(result).toBe('data');
});

test('an auth error is not retried once the check has ended the session', async () => {
  const {backend, sessionService, sessionStore} = createTestBackend();
  sessionService.verifySession.mockImplementation(async () => sessionStore.setState({session: null}));
  const sendRequest = jest.fn().mockRejectedValue(AUTH_ERROR);

  await expect(backend.runRequest(sendRequest)).rejects.toBe(AUTH_ERROR);
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('offline, a request fails without being sent', async () => {
  const {backend, connectionStore} = createTestBackend();
  connectionStore.setState({isConnected: false});
  const sendRequest = jest.fn();

  await expect(backend.runRequest(sendRequest)).rejects.toMatchObject({code: 'offline'});
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a listener with no value after 10 seconds marks the server as not responding', () => {
  jest.useFakeTimers();
  const {backend, connectionStore} = createTestBackend();
  backend.subscribeToSource(() => () => {}, jest.fn(), jest.fn());

  jest.advanceTimersByTime(10_000);

  expect(connectionStore.getState().isServerResponding).toBe(false);
});

test("a callable's response does not mark the server as responding", async () => {
  const {backend, connectionStore} = createTestBackend();
  connectionStore.setState({isServerResponding: false});

  await backend.runRequest(async () => 'data');

  expect(connectionStore.getState().isServerResponding).toBe(false);
});

test('a failed listener starts again after 5 seconds', () => {
  jest.useFakeTimers();
  const {source, listeners} = createTestSource();
  const onValue = jest.fn();
  createTestBackend().backend.subscribeToSource(source, onValue, jest.fn());
  listeners[0].onError(new AppError('unknown', 'Internal error'));

  jest.advanceTimersByTime(5000);
  listeners[1].onValue('data');

  expect(onValue).toHaveBeenCalledWith('data');
});

test("a listener's next auth error repeats a session check that got no answer", async () => {
  jest.useFakeTimers();
  const {backend, sessionService} = createTestBackend();
  const {source, listeners} = createTestSource();
  sessionService.verifySession.mockRejectedValueOnce(new AppError('offline', 'No network'));
  backend.subscribeToSource(source, jest.fn(), jest.fn());
  listeners[0].onError(AUTH_ERROR);
  await jest.advanceTimersByTimeAsync(5000);

  listeners[1].onError(AUTH_ERROR);

  expect(sessionService.verifySession).toHaveBeenCalledTimes(2);
});

test('a failed listener does not start again once it is unsubscribed', () => {
  jest.useFakeTimers();
  const {source, listeners} = createTestSource();
  const unsubscribe = createTestBackend().backend.subscribeToSource(source, jest.fn(), jest.fn());
  listeners[0].onError(new AppError('unknown', 'Internal error'));

  unsubscribe();
  jest.runAllTimers();

  expect(listeners).toHaveLength(1);
});
