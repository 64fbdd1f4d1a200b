import {getApps, initializeApp, type App} from 'firebase-admin/app';
import {PROJECT_ID} from '../config';
import {EMULATOR_ENVIRONMENT} from './environment';

/** Returns this process's Admin SDK app, connected to the emulators. */
export function getEmulatorApp(): App {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  // With a `serviceAccountId` the SDK does not ask a metadata server who signs custom tokens.
  return getApps()[0] ?? initializeApp({projectId: PROJECT_ID, serviceAccountId: 'emulator@example.test'});
}
