import {randomUUID} from 'node:crypto';

/**
 * Returns the id of a new project on the emulators. The Firestore emulator scans, locks and notifies whole collections,
 * so tests that share a project slow and disturb each other.
 */
export function createProjectId(): string {
  return `demo-${randomUUID().slice(0, 8)}`;
}
