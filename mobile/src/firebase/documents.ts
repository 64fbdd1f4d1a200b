import type {CollectionName} from '@postnook/domain/shared/collections';
import type {AppError} from '@postnook/domain/shared/errors';
import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type {z} from 'zod';
import {convertToAppError} from './errors';

/** The database and the organisation that a repository function reads from. */
export interface Scope {
  firestore: Firestore;
  orgId: string;
}

/** A value that the server keeps up to date. Subscribing returns the function that unsubscribes. */
export type LiveSource<Value> = (onValue: (value: Value) => void, onError: (error: AppError) => void) => () => void;

// Without metadata changes, a listener gets no second event when the server confirms what its cache held.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

/** Builds a query that is limited to the organisation, as the rules require. */
export function buildQuery({firestore, orgId}: Scope, name: CollectionName, ...constraints: QueryConstraint[]): Query {
  return query(collection(firestore, name), where('orgId', '==', orgId), ...constraints);
}

export function getReference({firestore}: Scope, name: CollectionName, id: string): DocumentReference {
  return doc(firestore, name, id);
}

export async function fetchDocument<Value>(reference: DocumentReference, schema: z.ZodType<Value>) {
  const snapshot = await getDocFromServer(reference);
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

export async function fetchDocuments<Value>(documentQuery: Query, schema: z.ZodType<Value>): Promise<Value[]> {
  const {docs} = await getDocsFromServer(documentQuery);
  return docs.map(snapshot => schema.parse(snapshot.data()));
}

export async function countDocuments(documentQuery: Query): Promise<number> {
  return (await getCountFromServer(documentQuery)).data().count;
}

/** Delivers only what the server has confirmed: offline, the SDK's cache would report an empty result. */
export function watchDocuments<Value>(documentQuery: Query, schema: z.ZodType<Value>): LiveSource<Value[]> {
  return (onValue, onError) =>
    onSnapshot(documentQuery, LISTEN_OPTIONS, {
      next({docs, metadata}) {
        if (!metadata.fromCache) onValue(docs.map(snapshot => schema.parse(snapshot.data())));
      },
      error: error => onError(convertToAppError(error)),
    });
}

/** Like `watchDocuments`, but each value holds only the documents that changed since the previous value. */
export function watchChangedDocuments<Value>(documentQuery: Query, schema: z.ZodType<Value>): LiveSource<Value[]> {
  return (onValue, onError) => {
    let changedDocuments: Value[] = [];
    return onSnapshot(documentQuery, LISTEN_OPTIONS, {
      next(snapshot) {
        changedDocuments = changedDocuments.concat(
          snapshot.docChanges().map(change => schema.parse(change.doc.data())),
        );
        if (snapshot.metadata.fromCache) return;
        onValue(changedDocuments);
        changedDocuments = [];
      },
      error: error => onError(convertToAppError(error)),
    });
  };
}

/** Delivers `null` while the document does not exist. */
export function watchDocument<Value>(reference: DocumentReference, schema: z.ZodType<Value>): LiveSource<Value | null> {
  return (onValue, onError) =>
    onSnapshot(reference, LISTEN_OPTIONS, {
      next(snapshot) {
        if (!snapshot.metadata.fromCache) onValue(snapshot.exists() ? schema.parse(snapshot.data()) : null);
      },
      error: error => onError(convertToAppError(error)),
    });
}
