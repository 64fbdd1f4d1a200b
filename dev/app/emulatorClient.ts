import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseClient} from '@app/firebase/client';
import {FUNCTIONS_REGION, PORTS, PROJECT_ID} from '../config';

export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'emulator',
  appId: 'emulator',
  functionsRegion: FUNCTIONS_REGION,
};

export function connectToEmulators(
  {auth, firestore, functions}: FirebaseClient,
  host: string,
  functionsPort: number = PORTS.functions,
): void {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, functionsPort);
}
