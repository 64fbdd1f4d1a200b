import {chunk} from 'es-toolkit';
import type {CollectionReference} from 'firebase-admin/firestore';
import pMap from 'p-map';
import {getReadableDocuments} from '../shared/collection';

const CHUNK_SIZE = 1000;
const CONCURRENCY = 4;

/** Returns the documents of `orgId` that `ids` name. A missing or unreadable one is left out. */
export async function readDocumentsById<Document extends {id: string; orgId: string}>(
  collection: CollectionReference<Document, Document>,
  orgId: string,
  ids: (string | null)[],
): Promise<Map<string, Document>> {
  const references = [...new Set(ids)].filter(id => id !== null).map(id => collection.doc(id));
  // Firestore.getAll does not keep the collection's document type; Transaction.getAll does.
  const readChunk = async (chunkReferences: typeof references) =>
    getReadableDocuments(
      await collection.firestore.runTransaction(transaction => transaction.getAll(...chunkReferences), {
        readOnly: true,
      }),
    );
  const documents = (await pMap(chunk(references, CHUNK_SIZE), readChunk, {concurrency: CONCURRENCY})).flat();
  return new Map(documents.filter(document => document.orgId === orgId).map(document => [document.id, document]));
}
