import {callFunction} from './callables';

jest.mock('firebase/functions', () => ({httpsCallable: () => () => new Promise(() => {})}));

afterEach(() => jest.useRealTimers());

test('a call times out even if the SDK never starts its own timer', async () => {
  jest.useFakeTimers();
  const failure = callFunction({}, {name: 'notifyAll'}, {}).catch(error => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await failure).toMatchObject({code: 'timeout'});
});
