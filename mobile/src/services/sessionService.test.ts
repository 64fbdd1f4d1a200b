import {FakeLocalAlerts} from '@postnook/dev/app/FakeLocalAlerts';
import {MemoryFileStore, MemoryStorage} from '@postnook/dev/app/memoryStores';
import {AppError} from '@postnook/domain/shared/errors';
import {callFunction} from '@app/firebase/callables';
import {createSessionStore} from '@app/store/sessionStore';
import {createSessionService} from './sessionService';

const ACCOUNT = {uid: 'jo', email: 'jo@example.com', orgId: 'harlow'};
const mockAuthentication = {
  signInWithPassword: jest.fn(),
  signOut: jest.fn(),
  verifyUser: jest.fn(),
  setPassword: jest.fn(),
};

jest.mock('@app/firebase/authentication', () => ({createAuthentication: () => mockAuthentication}));
jest.mock('@app/firebase/callables', () => ({callFunction: jest.fn()}));

function createTestSession() {
  const sessionStore = createSessionStore();
  const services = {
    firebase: {},
    secureStorage: new MemoryStorage(),
    storage: new MemoryStorage(),
    cacheFiles: new MemoryFileStore(),
    imageFiles: new MemoryFileStore(),
    localAlerts: new FakeLocalAlerts(),
  };
  return {sessionStore, sessionService: createSessionService(services, sessionStore)};
}

async function createSignedInSession() {
  const session = createTestSession();
  await session.sessionService.signInWithPassword(ACCOUNT.email, 'password');
  return session;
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
  [callFunction, ...Object.values(mockAuthentication)].forEach(mock => mock.mockReset());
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

describe('verifySession', () => {
  test('keeps an active session', async () => {
    const {sessionService, sessionStore} = await createSignedInSession();
    callFunction.mockResolvedValue({status: 'active'});

    await sessionService.verifySession();

    expect(sessionStore.getState().session).toMatchObject(ACCOUNT);
  });

  test.each(['deactivated', 'revoked', 'no_organisation'])('signs out on the status %s', async status => {
    const {sessionService, sessionStore} = await createSignedInSession();
    callFunction.mockResolvedValue({status});

    await sessionService.verifySession();

    expect(sessionStore.getState()).toMatchObject({session: null, signOutReason: status});
  });

  test.each([
    ['offline', null],
    ['unauthenticated', 'revoked'],
  ])('without a token, the Authentication error %s gives the sign-out reason %s', async (code, signOutReason) => {
    const {sessionService, sessionStore} = await createSignedInSession();
    callFunction.mockRejectedValue(new AppError('unauthenticated', 'No token'));
    mockAuthentication.verifyUser.mockRejectedValue(new AppError(code, 'Lookup failed'));

    await Promise.allSettled([sessionService.verifySession()]);

    expect(sessionStore.getState().signOutReason).toBe(signOutReason);
  });

  test('keeps the session while this phone changes the password', async () => {
    const {sessionService, sessionStore} = await createSignedInSession();
    mockAuthentication.setPassword.mockReturnValue(new Promise(() => {}));
    callFunction.mockResolvedValue({status: 'revoked'});
    void sessionService.setPassword(ACCOUNT.email, 'three blue parcels');

    await sessionService.verifySession();

    expect(sessionStore.getState().session).toMatchObject(ACCOUNT);
  });
});

describe('setPassword', () => {
  test("succeeds when the update's response is lost and the new password works", async () => {
    const {sessionService} = await createSignedInSession();
    mockAuthentication.setPassword.mockRejectedValue(new AppError('offline', 'Response lost'));

    await expect(sessionService.setPassword(ACCOUNT.email, 'three blue parcels')).resolves.toBeUndefined();
  });

  test("throws the update's error when the new password does not work", async () => {
    const {sessionService} = await createSignedInSession();
    mockAuthentication.setPassword.mockRejectedValue(new AppError('unauthenticated', 'Sign-in too old'));
    mockAuthentication.signInWithPassword.mockRejectedValue(new AppError('wrong_credentials', 'Wrong password'));

    await expect(sessionService.setPassword(ACCOUNT.email, 'three blue parcels')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
