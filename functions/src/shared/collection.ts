import {UnreadableDocumentError, migrateDocument, parseDocument} from '@postnook/domain/migrations/parseDocument';
import type {CollectionName} from '@postnook/domain/shared/collections';
import {
  Timestamp,
  type CollectionReference,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';

/** The `deleteAt` field, which a collection's TTL policy reads. It is written as a `Date`. */
export const deleteAtSchema = z.instanceof(Timestamp).transform(timestamp => timestamp.toDate());

/**
 * Opens a collection whose snapshots migrate and parse their document in `data()`, which throws for an unreadable
 * one. Fields that `schema` lacks are kept, so that writing a document back does not drop those of a newer release.
 */
export function getCollection<Document extends object>(
  firestore: Firestore,
  name: CollectionName,
  schema: z.ZodType<Document>,
): CollectionReference<Document, Document> {
  return firestore.collection(name).withConverter<Document, Document>({
    toFirestore: (document: object) => document as never,
    fromFirestore(snapshot: QueryDocumentSnapshot) {
      const document = migrateDocument(name, snapshot.data());
      return {...document, ...parseDocument(name, snapshot.id, document, schema)};
    },
  });
}

/** Returns the documents of `snapshots` that exist. An unreadable one is logged and left out. */
export function getReadableDocuments<Document>(snapshots: DocumentSnapshot<Document>[]): Document[] {
  return snapshots.flatMap(snapshot => {
    try {
      const document = snapshot.data();
      return document === undefined ? [] : [document];
    } catch (error) {
      if (!(error instanceof UnreadableDocumentError)) throw error;
      logger.error(error.message);
      return [];
    }
  });
}
