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
