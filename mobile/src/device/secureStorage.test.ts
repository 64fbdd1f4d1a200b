import {secureStorage} from './secureStorage';

const mockKeychain = {values: new Map(), remainingWriteCount: Infinity};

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

beforeEach(() => Object.assign(mockKeychain, {values: new Map(), remainingWriteCount: Infinity}));

test("stores a value over 2 KB under one of Firebase's keys", async () => {
  const value = '語'.repeat(3000);

  await secureStorage.setItem(FIREBASE_KEY, value);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(value);
});

test('an interrupted write leaves the earlier value whole', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'a'.repeat(2000));
  mockKeychain.remainingWriteCount = 2;

  await secureStorage.setItem(FIREBASE_KEY, 'b'.repeat(2000)).catch(() => undefined);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('a'.repeat(2000));
});

test('removing a replaced value leaves nothing in the keychain', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'a'.repeat(3000));
  await secureStorage.setItem(FIREBASE_KEY, 'b');

  await secureStorage.removeItem(FIREBASE_KEY);

  expect(mockKeychain.values.size).toBe(0);
});
