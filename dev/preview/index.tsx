import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {browserLocalPersistence} from 'firebase/auth';
import {createPhotos} from '@app/device/photos';
import {createFirebaseClient} from '@app/firebase/client';
import {registerApp} from '@app/registerApp';
import {createFirestoreMediaStore} from '@app/repositories/firestoreMediaStore';
import type {Services} from '@app/services/services';
import {EMULATOR_FIREBASE_OPTIONS, connectToEmulators} from '../app/emulatorClient';
import {FakeBiometrics} from '../app/FakeBiometrics';
import {signInDevice} from '../app/signInDevice';
import {createToastAlerts} from '../app/toastAlerts';
import {PORTS, PRIVACY_POLICY_URL} from '../config';
import {installBarcodeDecoder} from './barcodeDecoder';
import {browserConnectivity, browserDocuments, createBrowserFileStore, prepareBrowser} from './browserServices';
import {CanvasSignaturePad} from './CanvasSignaturePad';
import {installFontScale} from './fontScale';
import type {PreviewSettings} from './previewSettings';

const settings: PreviewSettings = window.previewSettings ?? {};
const firebase = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence);
connectToEmulators(firebase, location.hostname, settings.functionsPort ?? PORTS.functions);
const imageFiles = createBrowserFileStore('images');

const services: Services = {
  firebase,
  mediaStore: createFirestoreMediaStore(firebase, imageFiles),
  storage: AsyncStorage,
  secureStorage: AsyncStorage,
  captureFiles: createBrowserFileStore('captures'),
  cacheFiles: createBrowserFileStore('cache'),
  imageFiles,
  connectivity: browserConnectivity,
  biometrics: Object.assign(new FakeBiometrics(), settings.biometrics),
  localAlerts: createToastAlerts(),
  photos: createPhotos(URL.revokeObjectURL),
  documents: browserDocuments,
  SignaturePad: CanvasSignaturePad,
  openSystemSettings: async () => alert('On a phone this opens the system settings. Here, use the address bar.'),
  reportError: console.error,
  createId: randomUUID,
  version: '1.0.0',
  privacyPolicyUrl: PRIVACY_POLICY_URL,
};

async function startPreview(): Promise<void> {
  prepareBrowser();
  installBarcodeDecoder();
  installFontScale();
  // An automated run signs in once; a reload then restores whatever state the app left.
  if (settings.login && !sessionStorage.getItem('hasSignedIn')) {
    sessionStorage.setItem('hasSignedIn', 'true');
    await signInDevice(services, settings.login.email, settings.login.password);
  }
  registerApp(services);
}

void startPreview();
