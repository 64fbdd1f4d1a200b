import {getApps, initializeApp, type App} from 'firebase-admin/app';
import {PROJECT_ID} from '../config';
import {EMULATOR_ENVIRONMENT} from './environment';

/** Returns this process's Admin SDK app for `projectId`, connected to the emulators. */
export function getEmulatorApp(projectId: string = PROJECT_ID): App {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const name = projectId === PROJECT_ID ? '[DEFAULT]' : projectId;
  // With a `serviceAccountId` the SDK does not ask a metadata server who signs custom tokens.
  const options = {projectId, serviceAccountId: 'emulator@example.test'};
  return getApps().find(app => app.name === name) ?? initializeApp(options, name);
}
