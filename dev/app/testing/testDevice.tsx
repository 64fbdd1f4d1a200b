import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {disableNetwork} from 'firebase/firestore';
import {Pressable} from 'react-native';
import {createFirebaseClient} from '@app/firebase/client';
import {createFirestoreMediaStore} from '@app/repositories/firestoreMediaStore';
import type {PickedDocument, Services, SignaturePadProps} from '@app/services/services';
import {LOOPBACK_HOST, PRIVACY_POLICY_URL} from '../../config';
import {FakeMediaStore} from '../../FakeMediaStore';
import {EMULATOR_FIREBASE_OPTIONS, connectToEmulators} from '../emulatorClient';
import {FakeBiometrics} from '../FakeBiometrics';
import {FakeConnectivity} from '../FakeConnectivity';
import {FakeLocalAlerts} from '../FakeLocalAlerts';
import {MemoryFileStore, MemoryStorage} from '../memoryStores';
import {testCamera} from './jest/cameraMock';
import type {RemoteMailroom} from './remoteMailroom';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A test signs by pressing it. */
function TestSignaturePad({onChange}: SignaturePadProps) {
  return <Pressable testID="signature-pad" onPress={() => onChange(ONE_PIXEL_PNG)} />;
}

/** A phone whose storage outlasts a relaunch of the app. Photo URIs are file paths. */
export function createTestDevice({projectId, functionsPort}: RemoteMailroom) {
  const firebase = createFirebaseClient({...EMULATOR_FIREBASE_OPTIONS, projectId}, inMemoryPersistence, randomUUID());
  connectToEmulators(firebase, LOOPBACK_HOST, functionsPort);
  const imageFiles = new MemoryFileStore();

  /** Set the first two to what the user will pick; the others record what the app did. */
  const state = {
    libraryPhotoUris: [] as string[],
    pickedDocument: null as PickedDocument | null,
    sharedFiles: [] as {fileName: string; bytes: Uint8Array}[],
    sharedHtmlFiles: [] as {fileName: string; html: string}[],
    systemSettingsOpenCount: 0,
    reportedErrors: [] as unknown[],
  };

  const services = {
    firebase,
    mediaStore: new FakeMediaStore(createFirestoreMediaStore(firebase, imageFiles)),
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    captureFiles: new MemoryFileStore(),
    cacheFiles: new MemoryFileStore(),
    imageFiles,
    connectivity: new FakeConnectivity(),
    biometrics: new FakeBiometrics(),
    localAlerts: new FakeLocalAlerts(),
    photos: {
      pickPhotos: async maxCount => state.libraryPhotoUris.slice(0, maxCount),
      shrinkPhoto: uri => readFile(uri),
      shrinkLogo: uri => readFile(uri),
      readBarcodes: async () => testCamera.photoBarcodes,
    },
    documents: {
      pickDocument: async () => state.pickedDocument,
      shareFile: async (fileName, bytes) => void state.sharedFiles.push({fileName, bytes}),
      async createHtmlFile(fileName) {
        const parts: string[] = [];
        return {
          append: html => void parts.push(html),
          share: async () => void state.sharedHtmlFiles.push({fileName, html: parts.join('')}),
        };
      },
    },
    SignaturePad: TestSignaturePad,
    openSystemSettings: async () => void state.systemSettingsOpenCount++,
    reportError: error => void state.reportedErrors.push(error),
    createId: randomUUID,
    version: '1.0.0',
    privacyPolicyUrl: PRIVACY_POLICY_URL,
  } satisfies Services;

  return {
    services,
    state,
    /** Firestore stays disconnected until the app reconnects it, as it does on a phone during its backoff. */
    async setOnline(isOnline: boolean): Promise<void> {
      if (!isOnline) await disableNetwork(firebase.firestore);
      services.connectivity.setConnected(isOnline);
    },
    dispose: () => deleteApp(firebase.app),
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
