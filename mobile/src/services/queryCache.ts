import {DAY_MS} from '@postnook/domain/shared/time';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {QueryCache, QueryMeta} from '@tanstack/react-query';
import type {PersistedClient, PersistQueryClientOptions} from '@tanstack/react-query-persist-client';
import type {SessionStore} from '@app/store/sessionStore';
import {restoreQueryCache} from './restoreQueryCache';
import type {KeyValueStorage} from './services';

export const QUERY_CACHE_KEY = 'queryCache';

const MAX_AGE_MS = 30 * DAY_MS;
const FORMAT_VERSION = 1;
/** Android cannot read back an AsyncStorage value of more than about 2 MB. */
const MAX_SERIALIZED_LENGTH = 1_000_000;
const MAX_UNUSED_QUERY_COUNT = 500;

interface RankedQuery {
  meta?: QueryMeta;
  state: {dataUpdatedAt: number};
}

function getPriority({meta}: RankedQuery): number {
  if (meta?.isEssential) return 2;
  return meta?.isPersisted === false ? 0 : 1;
}

/** Orders the essential queries first and the unsaved ones last, each group newest first. */
function compareByPriority(left: RankedQuery, right: RankedQuery): number {
  return getPriority(right) - getPriority(left) || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

/** Serializes the queries that fit the size limit, by priority. Only an essential one is kept past the age limit. */
export function serializeQueryCache(client: PersistedClient): string {
  let remainingLength = MAX_SERIALIZED_LENGTH;
  const queries = [...client.clientState.queries].sort(compareByPriority).filter(query => {
    if (!query.meta?.isEssential && client.timestamp - query.state.dataUpdatedAt > MAX_AGE_MS) return false;
    const {length} = JSON.stringify(query);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

/** Limits the results that stay in memory after their screens have closed. */
export function removeExcessQueries(queryCache: QueryCache): void {
  const unusedQueries = queryCache.findAll({predicate: query => query.getObserversCount() === 0});
  for (const query of unusedQueries.sort(compareByPriority).slice(MAX_UNUSED_QUERY_COUNT)) queryCache.remove(query);
}

/** Returns the options that keep the query cache of the account `uid` on the device. */
export function createPersistOptions(
  storage: KeyValueStorage,
  sessionStore: SessionStore,
  {uid, orgId}: {uid: string; orgId: string},
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const sessionStorage: KeyValueStorage = {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    async setItem(key, value) {
      // Writes are throttled, so one can arrive after sign-out has deleted the cache.
      if (sessionStore.getState().session?.uid === uid) await storage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage: sessionStorage,
      key: QUERY_CACHE_KEY,
      serialize: serializeQueryCache,
      deserialize: restoreQueryCache,
    }),
    buster: `${FORMAT_VERSION}:${orgId}:${uid}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      // A query whose last refetch failed still has its earlier data, which is what an offline start needs.
      shouldDehydrateQuery: ({meta, state}) => meta?.isPersisted !== false && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
