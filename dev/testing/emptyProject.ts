import type {App} from 'firebase-admin/app';
import {getEmulatorApp} from '../functions/emulatorApp';
import {createProjectId} from './projectId';

/** Returns the Admin SDK app of a new project on the emulators, with no documents and no accounts. */
export function createEmptyProject(): App {
  return getEmulatorApp(createProjectId());
}
