import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type {KeyValueStorage} from '@app/services/services';

/** Some iOS versions refuse a value of more than 2 KB; a UTF-16 code unit takes up to three bytes. */
const CHUNK_LENGTH = 640;
const INSTALL_ID_KEY = 'installId';
const OPTIONS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

/** A value's chunks alternate between two slots, so that an interrupted write leaves the earlier value whole. */
interface Manifest {
  slot: number;
  chunkCount: number;
  /** The installation that wrote the value. */
  installId?: string;
}

/** SecureStore keys allow only word characters, dots and hyphens, and Firebase's contain colons and brackets. */
function getManifestKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

function getChunkKeys(key: string, {slot, chunkCount}: Manifest): string[] {
  return Array.from({length: chunkCount}, (_, index) => `${getManifestKey(key)}.${slot}.${index}`);
}

async function readManifest(key: string): Promise<Manifest | null> {
  const json = await SecureStore.getItemAsync(getManifestKey(key), OPTIONS);
  return json ? JSON.parse(json) : null;
}

async function deleteChunks(key: string, manifest: Manifest | null): Promise<void> {
  if (manifest)
    await Promise.all(getChunkKeys(key, manifest).map(chunkKey => SecureStore.deleteItemAsync(chunkKey, OPTIONS)));
}

async function removeItem(key: string): Promise<void> {
  const manifest = await readManifest(key);
  await SecureStore.deleteItemAsync(getManifestKey(key), OPTIONS);
  await deleteChunks(key, manifest);
}

/** Uninstalling empties AsyncStorage. An installation upgraded from 1.0.0 has no id, and neither have its values. */
async function loadInstallId(): Promise<string | undefined> {
  const isFreshInstall = (await AsyncStorage.getAllKeys()).length === 0;
  if (isFreshInstall) await AsyncStorage.setItem(INSTALL_ID_KEY, randomUUID());
  return (await AsyncStorage.getItem(INSTALL_ID_KEY)) ?? undefined;
}

/**
 * Stores values of any length in the keychain or keystore. iOS keeps the keychain across a reinstall, so a value from an
 * earlier installation is deleted when it is read. Call this before anything writes to AsyncStorage.
 */
export function createSecureStorage(): KeyValueStorage {
  const installIdPromise = loadInstallId();

  return {
    async getItem(key) {
      const manifest = await readManifest(key);
      if (!manifest) return null;
      if (manifest.installId !== (await installIdPromise)) {
        await removeItem(key);
        return null;
      }
      const chunks = await Promise.all(
        getChunkKeys(key, manifest).map(chunkKey => SecureStore.getItemAsync(chunkKey, OPTIONS)),
      );
      return chunks.includes(null) ? null : chunks.join('');
    },

    async setItem(key, value) {
      const installId = await installIdPromise;
      const previous = await readManifest(key);
      const manifest = {
        slot: previous?.slot === 0 ? 1 : 0,
        chunkCount: Math.ceil(value.length / CHUNK_LENGTH),
        installId,
      };
      await Promise.all(
        getChunkKeys(key, manifest).map((chunkKey, index) =>
          SecureStore.setItemAsync(chunkKey, value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH), OPTIONS),
        ),
      );
      await SecureStore.setItemAsync(getManifestKey(key), JSON.stringify(manifest), OPTIONS);
      await deleteChunks(key, previous);
    },

    removeItem,
  };
}
