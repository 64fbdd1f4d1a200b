import {FakeBiometrics} from '@postnook/dev/app/FakeBiometrics';
import {MemoryStorage} from '@postnook/dev/app/memoryStores';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {createBiometricLock} from './biometricLock';

function createDevice() {
  const biometrics = Object.assign(new FakeBiometrics(), {kind: 'fingerprint'});
  const device = {biometrics, secureStorage: new MemoryStorage(), time: 0, endSession: jest.fn(async () => {})};

  async function launch({origin = 'restored', uid = 'jo', results = []} = {}) {
    biometrics.results = results;
    const lock = createBiometricLock({
      services: {biometrics, secureStorage: device.secureStorage, reportError: () => {}},
      session: {uid, origin},
      promptLabels: {message: 'Unlock', cancel: 'Cancel'},
      endSession: device.endSession,
      getTime: () => device.time,
    });
    await lock.load();
    return lock;
  }

  return Object.assign(device, {launch});
}

async function createDeviceWithLock() {
  const device = createDevice();
  const lock = await device.launch({origin: 'password', results: ['success']});
  await lock.enable();
  return {device, lock};
}

function getStatus(lock) {
  return lock.store.getState().status;
}

test('stays off when the prompt that turns it on fails', async () => {
  const device = createDevice();
  const lock = await device.launch({origin: 'password', results: ['failure']});

  await lock.enable();

  expect(getStatus(await device.launch())).toBe('unlocked');
});

test('does not lock another user of the same device', async () => {
  const {device} = await createDeviceWithLock();

  expect(getStatus(await device.launch({uid: 'alex'}))).toBe('unlocked');
});

test('does not count a cancelled prompt as a failure', async () => {
  const {device} = await createDeviceWithLock();

  const lock = await device.launch({results: ['cancelled']});

  expect(lock.store.getState()).toMatchObject({status: 'locked', settings: {failureCount: 0}});
});

test('ends the session at the third failure when each follows a relaunch', async () => {
  const {device} = await createDeviceWithLock();
  await device.launch({results: ['failure']});
  await device.launch({results: ['failure']});
  expect(device.endSession).not.toHaveBeenCalled();

  await device.launch({results: ['failure']});

  expect(device.endSession).toHaveBeenCalledTimes(1);
});

test('allows no fourth attempt when the app was killed before the session ended', async () => {
  const {device} = await createDeviceWithLock();
  for (let index = 0; index < 3; index++) await device.launch({results: ['failure']});

  expect(getStatus(await device.launch({results: ['success']}))).toBe('locked');
});

test.each([
  ['an unlock', {results: ['success']}],
  ['a full sign-in', {origin: 'password'}],
])('resets the failure count after %s', async (_description, launchOptions) => {
  const {device} = await createDeviceWithLock();
  await device.launch({results: ['failure']});

  await device.launch(launchOptions);

  expect((await device.launch()).store.getState().settings).toMatchObject({isEnabled: true, failureCount: 0});
});

test.each(['lockout', 'unavailable'])('ends the session when the system reports %s', async result => {
  const {device} = await createDeviceWithLock();

  await device.launch({results: [result]});

  expect(device.endSession).toHaveBeenCalledTimes(1);
});

test('ends a restored session when the stored settings are unreadable', async () => {
  const {device} = await createDeviceWithLock();
  await device.secureStorage.setItem('biometrics.jo', '{');

  const lock = await device.launch();

  expect(device.endSession).toHaveBeenCalledTimes(1);
  expect(getStatus(lock)).toBe('loading');
});

test('turns itself off at a full sign-in when nothing is enrolled any more', async () => {
  const {device} = await createDeviceWithLock();
  device.biometrics.kind = null;

  await device.launch({origin: 'password'});

  expect(getStatus(await device.launch())).toBe('unlocked');
});

test.each([
  [5 * MINUTE_MS - 1, 'unlocked'],
  [5 * MINUTE_MS, 'locked'],
  [-MINUTE_MS, 'locked'],
])('after %d ms in the background it is %s', async (durationMs, expectedStatus) => {
  const {device, lock} = await createDeviceWithLock();
  lock.enterBackground();
  device.time += durationMs;

  await lock.enterForeground();

  expect(getStatus(lock)).toBe(expectedStatus);
});
