import {hashKey, skipToken, useIsRestoring, useQuery, useQueryClient, type QueryMeta} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import type {LiveSource, Scope} from '@app/firebase/documents';
import {useRuntime, useScope} from './contexts';
import type {AppQueryKey} from './queryKeys';
import {getVisibleError, type QueryResult} from './queryResult';
import {useIsOnline} from './useConnection';

interface LiveQueryOptions {
  enabled?: boolean;
  meta?: QueryMeta;
}

interface LiveQueryResult<Data> extends QueryResult<Data> {
  /** True until the listener's first value or error. Until then, `data` is the cached result. */
  isAwaitingServer: boolean;
}

/** Feeds a Firestore listener into the query cache. `queryKey` must hold everything that `getSource` depends on. */
export function useLiveQuery<Data>(
  queryKey: AppQueryKey,
  getSource: (scope: Scope) => LiveSource<Data>,
  {enabled = true, meta}: LiveQueryOptions = {},
): LiveQueryResult<Data> {
  const {backend} = useRuntime();
  const scope = useScope();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isListening = useIsRestoring() === false && enabled && isOnline;
  const {data, dataUpdatedAt} = useQuery<Data>({queryKey, queryFn: skipToken, meta});

  const [restart, setRestart] = useState({count: 0, onResponse: () => {}});
  const subscriptionId = `${hashKey(queryKey)}:${restart.count}`;
  const [response, setResponse] = useState<{subscriptionId: string; error: Error | null} | null>(null);

  function recordResponse(error: Error | null): void {
    setResponse({subscriptionId, error});
    restart.onResponse();
  }

  const subscribe = useEffectEvent(() =>
    backend.subscribeToSource(
      getSource(scope),
      value => {
        queryClient.setQueryData<Data>(queryKey, () => value);
        recordResponse(null);
      },
      recordResponse,
    ),
  );
  useEffect(() => (isListening ? subscribe() : undefined), [isListening, subscriptionId]);

  const refresh = () => new Promise<void>(onResponse => setRestart(({count}) => ({count: count + 1, onResponse})));

  const hasResponse = response?.subscriptionId === subscriptionId;
  const error = hasResponse ? response.error : null;
  return {
    data,
    error: enabled ? getVisibleError(data, error, isOnline) : null,
    retry: () => void refresh(),
    refresh,
    updatedAt: dataUpdatedAt,
    isAwaitingServer: isListening && !hasResponse,
  };
}
