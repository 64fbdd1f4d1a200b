import {DAY_MS} from '@postnook/domain/shared/time';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {PersistedClient, PersistQueryClientOptions} from '@tanstack/react-query-persist-client';
import type {SessionStore} from '@app/store/sessionStore';
import type {KeyValueStorage} from './services';

export const QUERY_CACHE_KEY = 'queryCache';

const MAX_AGE_MS = 30 * DAY_MS;
const FORMAT_VERSION = 1;
/** Android cannot read back an AsyncStorage value of more than about 2 MB. */
const MAX_SERIALIZED_LENGTH = 1_000_000;

/** Serializes the most recently updated queries that fit the size limit, after those marked `isEssential`. */
export function serializeQueryCache(client: PersistedClient): string {
  const byPriority = [...client.clientState.queries].sort(
    (left, right) =>
      Number(right.meta?.isEssential === true) - Number(left.meta?.isEssential === true) ||
      right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  let remainingLength = MAX_SERIALIZED_LENGTH;
  const queries = byPriority.filter(query => {
    const {length} = JSON.stringify(query);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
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
