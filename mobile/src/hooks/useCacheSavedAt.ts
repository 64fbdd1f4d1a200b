import {useQueryClient} from '@tanstack/react-query';

/** When the server last confirmed anything in the saved cache, or 0 when nothing is saved. */
export function useCacheSavedAt(): number {
  const savedQueries = useQueryClient()
    .getQueryCache()
    .findAll({predicate: ({meta}) => meta?.isPersisted !== false});
  return Math.max(0, ...savedQueries.map(query => query.state.dataUpdatedAt));
}
