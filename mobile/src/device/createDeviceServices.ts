import {DAY_MS} from '@postnook/domain/shared/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {randomUUID} from 'expo-crypto';
import {Directory, Paths} from 'expo-file-system';
import {openSettings} from 'expo-linking';
import {getReactNativePersistence} from 'firebase/auth';
import {AppState} from 'react-native';
import {createFirebaseClient, type FirebaseSettings} from '@app/firebase/client';
import {createFirestoreMediaStore} from '@app/repositories/firestoreMediaStore';
import type {Services} from '@app/services/services';
import {biometrics} from './biometrics';
import {createConnectivity} from './connectivity';
import {startCrashReports} from './crashReports';
import {createDocuments, deleteTemporaryFile} from './documents';
import {createFileStore, deleteFilesOlderThan} from './fileStore';
import {createPhotos} from './photos';
import {createSecureStorage} from './secureStorage';
import {SignaturePad} from './SignaturePad';

const MAX_IMAGE_AGE_MS = 30 * DAY_MS;

export interface AppConfig {
  firebase: FirebaseSettings;
  privacyPolicyUrl: string;
  sentryDsn?: string;
}

/** The file calls block the JavaScript thread, so they run when the app goes to the background. */
function scheduleImageExpiry(imageDirectory: Directory, reportError: Services['reportError']): void {
  AppState.addEventListener('change', appState => {
    if (appState !== 'background') return;
    try {
      deleteFilesOlderThan(imageDirectory, Date.now() - MAX_IMAGE_AGE_MS);
    } catch (error) {
      reportError(error);
    }
  });
}

/** Builds the phone's real services. The entry point adds `localAlerts`, whose native module Expo Go lacks. */
export function createDeviceServices(config: AppConfig): Omit<Services, 'localAlerts'> {
  const secureStorage = createSecureStorage();
  const version = Constants.expoConfig?.version ?? 'unknown';
  const firebase = createFirebaseClient(config.firebase, getReactNativePersistence(secureStorage));
  const reportError = startCrashReports(config.sentryDsn);
  const cacheDirectory = new Directory(Paths.cache, 'account');
  const cacheFiles = createFileStore(cacheDirectory);
  const imageDirectory = new Directory(cacheDirectory, 'images');
  const imageFiles = createFileStore(imageDirectory);
  scheduleImageExpiry(imageDirectory, reportError);

  return {
    firebase,
    mediaStore: createFirestoreMediaStore(firebase, imageFiles),
    storage: AsyncStorage,
    secureStorage,
    captureFiles: createFileStore(new Directory(Paths.document, 'captures')),
    cacheFiles,
    imageFiles,
    connectivity: createConnectivity(),
    biometrics,
    photos: createPhotos(deleteTemporaryFile),
    documents: createDocuments(cacheFiles),
    SignaturePad,
    openSystemSettings: openSettings,
    reportError,
    createId: randomUUID,
    version,
    privacyPolicyUrl: config.privacyPolicyUrl,
  };
}
