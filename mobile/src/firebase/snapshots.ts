import {UnreadableDocumentError, parseDocument} from '@postnook/domain/migrations/parseDocument';
import type {Firestore, QueryDocumentSnapshot} from 'firebase/firestore';
import type {z} from 'zod';

const reportersByFirestore = new WeakMap<Firestore, (error: Error) => void>();

/** Passes each unreadable document of `firestore` to `reportError`, once. */
export function reportUnreadableDocuments(firestore: Firestore, reportError: (error: Error) => void): void {
  const reportedMessages = new Set<string>();
  reportersByFirestore.set(firestore, error => {
    if (!reportedMessages.has(error.message)) reportError(error);
    reportedMessages.add(error.message);
  });
}

/** Reports an unreadable document, and throws. */
export function parseSnapshot<Value>(snapshot: QueryDocumentSnapshot, schema: z.ZodType<Value>): Value {
  const {ref, id} = snapshot;
  try {
    return parseDocument(ref.parent.id, id, snapshot.data(), schema);
  } catch (error) {
    if (error instanceof UnreadableDocumentError) reportersByFirestore.get(ref.firestore)?.(error);
    throw error;
  }
}

/** Reports each unreadable document, and leaves it out. */
export function parseSnapshots<Value>(snapshots: QueryDocumentSnapshot[], schema: z.ZodType<Value>): Value[] {
  return snapshots.flatMap(snapshot => {
    try {
      return [parseSnapshot(snapshot, schema)];
    } catch (error) {
      if (error instanceof UnreadableDocumentError) return [];
      throw error;
    }
  });
}
