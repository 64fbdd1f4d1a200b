import type {CollectionName} from '@postnook/domain/shared/collections';
import type {AppError} from '@postnook/domain/shared/errors';
import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  startAfter,
  where,
  type DocumentChange,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import type {z} from 'zod';
import {convertToAppError} from './errors';
import {parseSnapshot, parseSnapshots} from './snapshots';

/** The database and the organisation that a repository function reads from. */
export interface Scope {
  firestore: Firestore;
  orgId: string;
  /** Limits queries to one mailroom, so it suits only the collections whose documents have that field. */
  mailroomId?: string | null;
}

/** A value that the server keeps up to date. Subscribing returns the function that unsubscribes. */
export type LiveSource<Value> = (onValue: (value: Value) => void, onError: (error: AppError) => void) => () => void;

// Without metadata changes, a listener gets no second event when the server confirms what its cache held.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

/** Builds a query that is limited to the organisation, as the rules require. */
export function buildQuery(scope: Scope, name: CollectionName, ...constraints: QueryConstraint[]): Query {
  const {firestore, orgId, mailroomId} = scope;
  const mailroomFilters = mailroomId ? [where('mailroomId', '==', mailroomId)] : [];
  return query(collection(firestore, name), where('orgId', '==', orgId), ...mailroomFilters, ...constraints);
}

export function getReference({firestore}: Scope, name: CollectionName, id: string): DocumentReference {
  return doc(firestore, name, id);
}

export async function fetchDocument<Value>(reference: DocumentReference, schema: z.ZodType<Value>) {
  const snapshot = await getDocFromServer(reference);
  return snapshot.exists() ? parseSnapshot(snapshot, schema) : null;
}

export async function fetchDocuments<Value>(documentQuery: Query, schema: z.ZodType<Value>): Promise<Value[]> {
  const {docs} = await getDocsFromServer(documentQuery);
  return parseSnapshots(docs, schema);
}

/** Fetches `pageSize` readable documents, so that a shorter page is the last one. */
export async function fetchPage<Value>(pageQuery: Query, schema: z.ZodType<Value>, pageSize: number): Promise<Value[]> {
  const {docs} = await getDocsFromServer(query(pageQuery, limit(pageSize)));
  const values = parseSnapshots(docs, schema);
  const unreadableCount = docs.length - values.length;
  if (unreadableCount === 0 || docs.length < pageSize) return values;
  return values.concat(await fetchPage(query(pageQuery, startAfter(docs.at(-1))), schema, unreadableCount));
}

export async function countDocuments(documentQuery: Query): Promise<number> {
  return (await getCountFromServer(documentQuery)).data().count;
}

/** Passes an exception of `handleSnapshot` to `onError`. The SDK would rethrow it, which ends a release build. */
function createObserver<Snapshot>(handleSnapshot: (snapshot: Snapshot) => void, onError: (error: AppError) => void) {
  const handleError = (error: unknown) => onError(convertToAppError(error));
  return {
    next(snapshot: Snapshot) {
      try {
        handleSnapshot(snapshot);
      } catch (error) {
        handleError(error);
      }
    },
    error: handleError,
  };
}

/** Delivers only what the server has confirmed: offline, the SDK's cache would report an empty result. */
export function watchDocuments<Value>(documentQuery: Query, schema: z.ZodType<Value>): LiveSource<Value[]> {
  return (onValue, onError) => {
    function handleSnapshot({docs, metadata}: QuerySnapshot): void {
      if (!metadata.fromCache) onValue(parseSnapshots(docs, schema));
    }
    return onSnapshot(documentQuery, LISTEN_OPTIONS, createObserver(handleSnapshot, onError));
  };
}

/** Watches `pageSize` readable documents, so that a shorter page is the last one. */
export function watchPage<Value>(pageQuery: Query, schema: z.ZodType<Value>, pageSize: number): LiveSource<Value[]> {
  return (onValue, onError) => {
    function subscribe(documentLimit: number) {
      function handleSnapshot({docs, metadata}: QuerySnapshot): void {
        if (metadata.fromCache) return;
        const values = parseSnapshots(docs, schema);
        if (values.length >= pageSize || docs.length < documentLimit) return onValue(values.slice(0, pageSize));
        unsubscribe();
        unsubscribe = subscribe(documentLimit + pageSize - values.length);
      }
      return onSnapshot(
        query(pageQuery, limit(documentLimit)),
        LISTEN_OPTIONS,
        createObserver(handleSnapshot, onError),
      );
    }
    let unsubscribe = subscribe(pageSize);
    return () => unsubscribe();
  };
}

/** Like `watchDocuments`, but each value holds only the documents that changed since the previous value. */
export function watchChangedDocuments<Value>(documentQuery: Query, schema: z.ZodType<Value>): LiveSource<Value[]> {
  return (onValue, onError) => {
    let changes: DocumentChange[] = [];
    function handleSnapshot(snapshot: QuerySnapshot): void {
      changes = changes.concat(snapshot.docChanges());
      if (snapshot.metadata.fromCache) return;
      onValue(
        parseSnapshots(
          changes.map(change => change.doc),
          schema,
        ),
      );
      changes = [];
    }
    return onSnapshot(documentQuery, LISTEN_OPTIONS, createObserver(handleSnapshot, onError));
  };
}

/** Delivers `null` while the document does not exist. */
export function watchDocument<Value>(reference: DocumentReference, schema: z.ZodType<Value>): LiveSource<Value | null> {
  return (onValue, onError) => {
    function handleSnapshot(snapshot: DocumentSnapshot): void {
      if (!snapshot.metadata.fromCache) onValue(snapshot.exists() ? parseSnapshot(snapshot, schema) : null);
    }
    return onSnapshot(reference, LISTEN_OPTIONS, createObserver(handleSnapshot, onError));
  };
}

/** Joins the values of `sources`, from the moment that each has delivered one. */
export function combineSources<Value>(sources: LiveSource<Value[]>[]): LiveSource<Value[]> {
  return (onValues, onError) => {
    const valuesBySource = new Map<number, Value[]>();
    const unsubscribers = sources.map((source, index) =>
      source(values => {
        valuesBySource.set(index, values);
        if (valuesBySource.size === sources.length) onValues([...valuesBySource.values()].flat());
      }, onError),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
