import {COLLECTION_NAMES} from '@postnook/domain/shared/collections';
import {SECOND_MS} from '@postnook/domain/shared/time';
import type {Firestore} from 'firebase-admin/firestore';

const REFRESH_INTERVAL_MS = 2 * SECOND_MS;

/**
 * The Firestore emulator drops a write that commits while a listener starts, until the next commit to that collection.
 * Deleting a document that does not exist is such a commit, and changes no data.
 */
export function startListenerRefresh(getFirestore: () => Firestore): NodeJS.Timeout {
  function refreshListeners(): void {
    // One commit to several collections would deadlock with a transaction that queries two of them.
    for (const name of COLLECTION_NAMES) getFirestore().doc(`${name}/nonexistent`).delete().catch(console.error);
  }

  return setInterval(refreshListeners, REFRESH_INTERVAL_MS).unref();
}
