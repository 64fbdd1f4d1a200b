import {memoize} from 'es-toolkit/function';
import {Mutex} from 'es-toolkit/promise';
import type {Transaction} from 'firebase-admin/firestore';
import type {Database} from './database';

const getMutex = memoize((_orgId: string) => new Mutex());

/**
 * Runs a transaction after the queued ones of `orgId` in this instance. Uploads and leases arrive together, and each
 * reads and then writes the same batch or counter, so two at once deadlock until Firestore aborts one. Across
 * instances, Firestore's locks alone keep them correct.
 */
export async function runQueuedTransaction<Result>(
  {firestore}: Database,
  orgId: string,
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const mutex = getMutex(orgId);
  await mutex.acquire();
  try {
    return await firestore.runTransaction(updateDocuments);
  } finally {
    mutex.release();
  }
}
