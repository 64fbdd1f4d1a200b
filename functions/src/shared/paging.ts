import type {Query} from 'firebase-admin/firestore';

/** Yields the documents of `query` a page at a time, so that memory use does not grow with the result. */
export async function* readPages<Document>(query: Query<Document>, pageSize: number): AsyncGenerator<Document[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const {docs} = await pageQuery.get();
    if (docs.length > 0) yield docs.map(snapshot => snapshot.data());
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(pageSize);
  }
}
