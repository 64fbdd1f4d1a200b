import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import type {Database} from './database';

const lastTransactionsByPath = new Map<string, Promise<unknown>>();

/**
 * Runs a transaction after this instance's earlier ones that name any of `contendedDocuments`. Two that read and then
 * write the same batch or counter at once deadlock until Firestore aborts one. The queue only saves that wait:
 * Firestore's locks alone keep them correct, as they must across instances.
 */
export async function runQueuedTransaction<Result>(
  {firestore}: Database,
  contendedDocuments: Pick<DocumentReference, 'path'>[],
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const paths = contendedDocuments.map(({path}) => path);
  const earlierTransactions = paths.map(path => lastTransactionsByPath.get(path));
  const result = Promise.allSettled(earlierTransactions).then(() => firestore.runTransaction(updateDocuments));
  for (const path of paths) lastTransactionsByPath.set(path, result);
  try {
    return await result;
  } finally {
    for (const path of paths) {
      if (lastTransactionsByPath.get(path) === result) lastTransactionsByPath.delete(path);
    }
  }
}
