import {chunk, partition} from 'es-toolkit';
import {GrpcStatus, type Firestore} from 'firebase-admin/firestore';
import {readPages} from '../shared/paging';
import {buildQuery} from '../shared/query';
import {getLedgerPages} from './ledgerPages';

/** An id with its entries takes about 250 bytes, so a full page is well under Firestore's 1 MiB. */
const MAX_PAGE_ID_COUNT = 1500;
const BATCH_SIZE = 200;

interface PageIds {
  pageId: string;
  sourceIds: Set<string>;
}

function ignoreFailedPrecondition(error: unknown): void {
  if (!(error instanceof Error && 'code' in error && error.code === GrpcStatus.FAILED_PRECONDITION)) throw error;
}

async function compactWeek(firestore: Firestore, orgId: string, week: number, maxIdCount: number): Promise<void> {
  const collection = getLedgerPages(firestore);
  const {docs} = await buildQuery(collection, orgId).where('week', '==', week).get();
  const [pendingSnapshots, mergedSnapshots] = partition(docs, snapshot => snapshot.data().isPending);
  const pages: PageIds[] = mergedSnapshots.map(snapshot => ({
    pageId: snapshot.id,
    sourceIds: new Set(Object.keys(snapshot.data().entries)),
  }));

  /** Returns the id of the page that holds `sourceId`, or else of one that has room for it. */
  function assignPage(sourceId: string): string {
    let page = pages.find(({sourceIds}) => sourceIds.has(sourceId));
    page ??= pages.find(({sourceIds}) => sourceIds.size < maxIdCount);
    if (!page) {
      page = {pageId: collection.doc().id, sourceIds: new Set()};
      pages.push(page);
    }
    page.sourceIds.add(sourceId);
    return page.pageId;
  }

  for (const snapshots of chunk(pendingSnapshots, BATCH_SIZE)) {
    const batch = firestore.batch();
    const entriesByPageId = new Map<string, Record<string, string>>();
    for (const snapshot of snapshots) {
      for (const [sourceId, json] of Object.entries(snapshot.data().entries)) {
        const pageId = assignPage(sourceId);
        entriesByPageId.set(pageId, {...entriesByPageId.get(pageId), [sourceId]: json});
      }
      batch.delete(snapshot.ref, {lastUpdateTime: snapshot.updateTime});
    }
    for (const [pageId, entries] of entriesByPageId) {
      batch.set(collection.doc(pageId), {orgId, week, entries, isPending: false}, {merge: true});
    }
    // A transaction's locks would delay item writes. A page that has changed since the read waits for the next run.
    await batch.commit().catch(ignoreFailedPrecondition);
  }
}

/** Merges the pending pages into a few for each week. It changes what a report costs to read, and none of its counts. */
export async function compactLedger(firestore: Firestore, orgId: string, maxIdCount = MAX_PAGE_ID_COUNT) {
  const query = buildQuery(getLedgerPages(firestore), orgId).where('isPending', '==', true);
  const weeks = new Set<number>();
  for await (const pages of readPages(query, BATCH_SIZE)) {
    for (const {week} of pages) weeks.add(week);
  }
  for (const week of weeks) await compactWeek(firestore, orgId, week, maxIdCount);
}
