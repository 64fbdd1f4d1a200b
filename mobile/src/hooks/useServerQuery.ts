import type {Callable, CallableRequest, CallableResponse} from '@postnook/domain/shared/callable';
import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import type {Scope} from '@app/firebase/documents';
import {useRuntime, useScope} from './contexts';
import type {AppQueryKey} from './queryKeys';
import {getVisibleError, type QueryResult} from './queryResult';
import {useIsOnline} from './useConnection';

type ServerQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'meta' | 'staleTime' | 'gcTime' | 'placeholderData' | 'refetchInterval'
>;

function useRequestQuery<Data>(
  queryKey: AppQueryKey,
  sendRequest: () => Promise<Data>,
  options?: ServerQueryOptions<Data>,
): QueryResult<Data> {
  const isOnline = useIsOnline();
  const {data, error, isFetching, refetch, dataUpdatedAt} = useQuery<Data>({
    queryKey,
    queryFn: sendRequest,
    ...options,
  });
  return {
    data,
    error: options?.enabled === false ? null : getVisibleError(data, isFetching ? null : error, isOnline),
    retry: () => void refetch(),
    refresh: () => refetch({throwOnError: true}),
    updatedAt: dataUpdatedAt,
  };
}

/** Caches the result of a repository function that reads Firestore once. */
export function useServerQuery<Data>(
  queryKey: AppQueryKey,
  fetchData: (scope: Scope) => Promise<Data>,
  options?: ServerQueryOptions<Data>,
) {
  const {backend} = useRuntime();
  const scope = useScope();
  return useRequestQuery(queryKey, () => backend.runWithTimeout(() => fetchData(scope)), options);
}

/** Caches the response of a callable that changes nothing. */
export function useCallableQuery<Contract extends Callable>(
  queryKey: AppQueryKey,
  contract: Contract,
  request: CallableRequest<Contract>,
  options?: ServerQueryOptions<CallableResponse<Contract>>,
) {
  const {backend} = useRuntime();
  return useRequestQuery(queryKey, () => backend.call(contract, request), options);
}
