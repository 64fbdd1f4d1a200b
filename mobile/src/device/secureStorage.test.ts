import AsyncStorage from '@react-native-async-storage/async-storage';
import {createSecureStorage} from './secureStorage';

const mockKeychain = {values: new Map(), remainingWriteCount: Infinity};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// The limits are SecureStore's documented ones.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async key => mockKeychain.values.get(key) ?? null,
  deleteItemAsync: async key => mockKeychain.values.delete(key),
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
    if (Buffer.byteLength(value) > 2048) throw new Error('Value too large');
    if (mockKeychain.remainingWriteCount-- <= 0) throw new Error('Interrupted');
    mockKeychain.values.set(key, value);
  },
}));

const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';

beforeEach(async () => {
  Object.assign(mockKeychain, {values: new Map(), remainingWriteCount: Infinity});
  await AsyncStorage.clear();
});

test("stores a value over 2 KB under one of Firebase's keys", async () => {
  const secureStorage = createSecureStorage();
  const value = '語'.repeat(3000);

  await secureStorage.setItem(FIREBASE_KEY, value);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(value);
});

test('an interrupted write leaves the earlier value whole', async () => {
  const secureStorage = createSecureStorage();
  await secureStorage.setItem(FIREBASE_KEY, 'a'.repeat(2000));
  mockKeychain.remainingWriteCount = 2;

  await secureStorage.setItem(FIREBASE_KEY, 'b'.repeat(2000)).catch(() => undefined);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('a'.repeat(2000));
});

test('removing a replaced value leaves nothing in the keychain', async () => {
  const secureStorage = createSecureStorage();
  await secureStorage.setItem(FIREBASE_KEY, 'a'.repeat(3000));
  await secureStorage.setItem(FIREBASE_KEY, 'b');

  await secureStorage.removeItem(FIREBASE_KEY);

  expect(mockKeychain.values.size).toBe(0);
});

test('a value outlasts a relaunch', async () => {
  const secureStorage = createSecureStorage();
  await secureStorage.setItem(FIREBASE_KEY, 'token');

  expect(await createSecureStorage().getItem(FIREBASE_KEY)).toBe('token');
});

test('a reinstall deletes the value of the earlier installation', async () => {
  const secureStorage = createSecureStorage();
  await secureStorage.setItem(FIREBASE_KEY, 'token');
  await AsyncStorage.clear();

  expect(await createSecureStorage().getItem(FIREBASE_KEY)).toBeNull();
  expect(mockKeychain.values.size).toBe(0);
});

describe('a value stored by 1.0.0', () => {
  beforeEach(() => {
    mockKeychain.values.set('account', '{"slot":0,"chunkCount":1}').set('account.0.0', 'session');
  });

  test('is kept by an upgrade', async () => {
    await AsyncStorage.setItem('preferences', '{}');

    expect(await createSecureStorage().getItem('account')).toBe('session');
  });

  test('is discarded by a reinstall', async () => {
    expect(await createSecureStorage().getItem('account')).toBeNull();
  });
});
