import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {randomUUID} from 'expo-crypto';
import {Directory, Paths} from 'expo-file-system';
import {openSettings} from 'expo-linking';
import type {FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {createFirebaseClient} from '@app/firebase/client';
import {createFirestoreMediaStore} from '@app/repositories/firestoreMediaStore';
import type {Services} from '@app/services/services';
import {biometrics} from './biometrics';
import {createConnectivity} from './connectivity';
import {startCrashReports} from './crashReports';
import {createDocuments, deleteTemporaryFile} from './documents';
import {createFileStore} from './fileStore';
import {createPhotos} from './photos';
import {secureStorage} from './secureStorage';
import {SignaturePad} from './SignaturePad';

export interface AppConfig {
  firebase: FirebaseOptions;
  sentryDsn?: string;
}

/** Builds the phone's real services. The entry point adds `localAlerts`, whose native module Expo Go lacks. */
export function createDeviceServices(config: AppConfig): Omit<Services, 'localAlerts'> {
  const version = Constants.expoConfig?.version ?? 'unknown';
  const firebase = createFirebaseClient(config.firebase, getReactNativePersistence(secureStorage));
  const cacheFiles = createFileStore(new Directory(Paths.cache, 'account'));
  return {
    firebase,
    mediaStore: createFirestoreMediaStore(firebase, cacheFiles),
    storage: AsyncStorage,
    secureStorage,
    captureFiles: createFileStore(new Directory(Paths.document, 'captures')),
    cacheFiles,
    connectivity: createConnectivity(),
    biometrics,
    photos: createPhotos(deleteTemporaryFile),
    documents: createDocuments(cacheFiles),
    SignaturePad,
    openSystemSettings: openSettings,
    reportError: startCrashReports(config.sentryDsn, `postnook@${version}`),
    createId: randomUUID,
    version,
  };
}
