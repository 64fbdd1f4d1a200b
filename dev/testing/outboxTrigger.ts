import {handleOutboxWrite} from '@postnook/functions/outbox/outboxTrigger';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import type {DocumentData, Firestore, Transaction} from 'firebase-admin/firestore';

/** Makes `transaction` put the fields that it writes to an outbox entry into `writes`, by the entry's id. */
function recordOutboxWrites(transaction: Transaction, writes: Map<string, DocumentData>): Transaction {
  for (const method of ['create', 'update'] as const) {
    const writeDocument = Reflect.get(Object.getPrototypeOf(transaction), method).bind(transaction);
    transaction[method] = (reference: {id: string; path: string}, fields: unknown) => {
      if (reference.path.startsWith('outbox/')) writes.set(reference.id, fields as DocumentData);
      return writeDocument(reference, fields);
    };
  }
  return transaction;
}

/**
 * Stands in for the Firestore trigger, which only the Functions emulator runs. After each commit through
 * `dependencies`, it passes the outbox writes to the trigger's handler, and the committer does not wait for it.
 * A listener could not do this: tests share one emulator, and each has an inbox and a clock of its own.
 */
export function attachOutboxTrigger(dependencies: Dependencies) {
  const {firestore} = dependencies.database;
  const entriesById = new Map<string, DocumentData>();
  const runningHandlers = new Set<Promise<void>>();
  let isEnabled = true;

  function startHandler(emailId: string, fields: DocumentData): void {
    // An entry that this process did not create is one that a test stored as pending.
    const before = entriesById.get(emailId);
    const after = {status: 'pending', ...before, ...fields};
    entriesById.set(emailId, after);
    if (!isEnabled) return;
    const handler = handleOutboxWrite(dependencies, {emailId, before, after})
      .catch(error => dependencies.logger.error('The outbox trigger failed', {error: String(error)}))
      .finally(() => runningHandlers.delete(handler));
    runningHandlers.add(handler);
  }

  const runTransaction: Firestore['runTransaction'] = async (updateDocuments, options) => {
    const writes = new Map<string, DocumentData>();
    const result = await firestore.runTransaction(transaction => {
      writes.clear();
      return updateDocuments(recordOutboxWrites(transaction, writes));
    }, options);
    writes.forEach((fields, emailId) => startHandler(emailId, fields));
    return result;
  };

  dependencies.database = {
    ...dependencies.database,
    firestore: Object.assign(Object.create(firestore), {runTransaction}),
  };

  return {
    /** Resolves when no attempt that the trigger started is running. */
    async waitForDeliveries(): Promise<void> {
      while (runningHandlers.size > 0) await Promise.all(runningHandlers);
    },
    /** Drops every later event, as a trigger that is out of instances does. */
    disableTrigger(): void {
      isEnabled = false;
    },
  };
}
