import type {Query} from 'firebase-admin/firestore';
import {getReadableDocuments} from './collection';

/** Yields the readable documents of `query` a page at a time, so that memory use does not grow with the result. */
export async function* readPages<Document>(query: Query<Document>, pageSize: number): AsyncGenerator<Document[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const {docs} = await pageQuery.get();
    const documents = getReadableDocuments(docs);
    if (documents.length > 0) yield documents;
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(pageSize);
  }
}
