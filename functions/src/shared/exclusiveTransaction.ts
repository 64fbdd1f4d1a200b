import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getCollection} from './collection';
import type {Database} from './database';

/** The invariants that span documents: unique recipient addresses, one remaining admin, one open copy of an item. */
type LockName = 'recipientEmails' | 'admins' | 'itemCopies';

const lockSchema = z.object({
  orgId: z.string(),
  version: z.number(),
});

/**
 * Runs `updateDocuments` in a transaction that conflicts with every other that holds the same lock. It can therefore
 * check its invariant with a plain query: one made through the transaction would lock the whole range that it scans.
 */
export function runExclusiveTransaction<Result>(
  {firestore}: Database,
  orgId: string,
  lockName: LockName,
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const reference = getCollection(firestore, 'organisationLocks', lockSchema).doc(`${orgId}_${lockName}`);
  return firestore.runTransaction(async transaction => {
    const version = (await transaction.get(reference)).data()?.version ?? 0;
    const result = await updateDocuments(transaction);
    transaction.set(reference, {orgId, version: version + 1});
    return result;
  });
}
