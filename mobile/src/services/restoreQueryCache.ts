import {getAnalyticsCallable} from '@postnook/domain/analytics/callables';
import {getHomeCountsCallable} from '@postnook/domain/home/callables';
import {migrateDocument} from '@postnook/domain/migrations/parseDocument';
import type {CollectionName} from '@postnook/domain/shared/collections';
import {countShelfItemsCallable} from '@postnook/domain/shelves/callables';
import type {PersistedClient} from '@tanstack/react-query-persist-client';
import type {z} from 'zod';
import type {AppQueryKey} from '@app/hooks/queryKeys';

/** What each query holds: documents of a collection, a response with its schema, or nothing that is saved. */
const CONTENT_BY_SUBJECT: Record<AppQueryKey[0], CollectionName | z.ZodType | null> = {
  aliasOffer: null,
  alerts: 'staffAlerts',
  analytics: getAnalyticsCallable.response,
  batchItems: 'items',
  captureUri: null,
  clearOutItems: null,
  connectionProbe: null,
  emailGroup: null,
  expectedItems: 'items',
  expectedPickups: 'expectedPickups',
  failedEmails: 'outbox',
  homeCounts: getHomeCountsCallable.response,
  inPersonItems: 'items',
  item: 'items',
  itemCopies: 'items',
  itemEvents: 'itemEvents',
  itemList: 'items',
  itemsByToken: 'items',
  itemsByTrackingNumber: null,
  mediaUri: null,
  monthlyCounts: null,
  newestEvent: 'itemEvents',
  openBatches: 'batches',
  organisation: 'organisations',
  outboundDrafts: 'items',
  pickupItems: 'items',
  pickupLock: null,
  pickupProof: 'pickupProofs',
  recipientItems: 'items',
  requests: 'actionRequests',
  search: null,
  sessionStatus: null,
  shelfChecks: 'shelfChecks',
  shelfCounts: countShelfItemsCallable.response,
  shelfItems: 'items',
  staffList: 'staffUsers',
  staffUser: 'staffUsers',
  transfers: 'items',
};

/** Migrates each document in `data`, which can be a document, a list or pages of lists. */
function migrateDocuments(collection: CollectionName, data: unknown): unknown {
  if (Array.isArray(data)) return data.map(element => migrateDocuments(collection, element));
  if (typeof data !== 'object' || data === null) return data;
  if ('orgId' in data) return migrateDocument(collection, data);
  return Object.fromEntries(Object.entries(data).map(([name, value]) => [name, migrateDocuments(collection, value)]));
}

/** Returns the current form of a saved result, or `undefined` when it has to be fetched again. */
function restoreData([subject]: AppQueryKey, data: unknown): unknown {
  const content = CONTENT_BY_SUBJECT[subject];
  return typeof content === 'string' ? migrateDocuments(content, data) : content?.safeParse(data).data;
}

/** Reads a cache that this or any earlier release saved. */
export function restoreQueryCache(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  const queries = client.clientState.queries.flatMap(query => {
    const data = restoreData(query.queryKey, query.state.data);
    return data === undefined ? [] : {...query, state: {...query.state, data}};
  });
  return {...client, clientState: {...client.clientState, queries}};
}
