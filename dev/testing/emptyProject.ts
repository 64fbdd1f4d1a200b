import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp, type App} from 'firebase-admin/app';
import {onTestFinished} from 'vitest';

/** Returns the Admin SDK app of a new project on the emulators, for a test that reads or writes whole collections. */
export function createEmptyProject(): App {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({projectId, serviceAccountId: 'emulator@example.test'}, projectId);
  onTestFinished(() => deleteApp(app));
  return app;
}
