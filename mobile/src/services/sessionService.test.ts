import {MemoryStorage} from '@postnook/dev/app/memoryStores';
import {createSessionStore} from '@app/store/sessionStore';
import {createSessionService} from './sessionService';

const ACCOUNT = {uid: 'jo', email: 'jo@example.com', orgId: 'harlow'};
const mockAuthentication = {signInWithPassword: jest.fn(), signOut: jest.fn()};

jest.mock('@app/firebase/authentication', () => ({createAuthentication: () => mockAuthentication}));

function createTestSession() {
  const sessionStore = createSessionStore();
  const services = {firebase: {}, secureStorage: new MemoryStorage()};
  return {sessionStore, sessionService: createSessionService(services, sessionStore)};
}

/** Lets a sign-in time out, and returns the function that makes its request succeed. */
async function timeOutSignIn(sessionService) {
  let resolveRequest;
  mockAuthentication.signInWithPassword.mockReturnValueOnce(new Promise(resolve => (resolveRequest = resolve)));
  sessionService.signInWithPassword(ACCOUNT.email, 'password').catch(() => undefined);
  await jest.advanceTimersByTimeAsync(15_000);
  return async () => {
    resolveRequest(ACCOUNT);
    await jest.advanceTimersByTimeAsync(0);
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAuthentication.signOut.mockClear();
  mockAuthentication.signInWithPassword.mockResolvedValue(ACCOUNT);
});

afterEach(() => jest.useRealTimers());

test('a sign-in that succeeds after its timeout is signed out of Firebase', async () => {
  const completeRequest = await timeOutSignIn(createTestSession().sessionService);

  await completeRequest();

  expect(mockAuthentication.signOut).toHaveBeenCalledTimes(1);
});

test('a late sign-in does not end the session of its retry', async () => {
  const {sessionService} = createTestSession();
  const completeRequest = await timeOutSignIn(sessionService);
  await sessionService.signInWithPassword(ACCOUNT.email, 'password');

  await completeRequest();

  expect(mockAuthentication.signOut).not.toHaveBeenCalled();
});

test('after a reload, a new session counts as restored', async () => {
  const {sessionService, sessionStore} = createTestSession();
  await sessionService.signInWithPassword(ACCOUNT.email, 'password');

  sessionService.markSessionRestored();

  expect(sessionStore.getState().session).toEqual({...ACCOUNT, origin: 'restored'});
});
