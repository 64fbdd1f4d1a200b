import {verifySignInCodeCallable} from '@postnook/domain/auth/callables';
import {httpsCallable} from 'firebase/functions';
import {callFunction} from './callables';

jest.mock('firebase/functions', () => ({httpsCallable: jest.fn()}));

afterEach(() => jest.useRealTimers());

test('a call times out even if the SDK never starts its own timer', async () => {
  jest.useFakeTimers();
  httpsCallable.mockReturnValue(() => new Promise(() => {}));
  const failure = callFunction({}, verifySignInCodeCallable, {}).catch(error => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await failure).toMatchObject({code: 'timeout'});
});

test('a response that does not match its contract rejects the call', async () => {
  httpsCallable.mockReturnValue(async () => ({data: {customToken: null}}));

  await expect(callFunction({}, verifySignInCodeCallable, {})).rejects.toMatchObject({code: 'unknown'});
});
