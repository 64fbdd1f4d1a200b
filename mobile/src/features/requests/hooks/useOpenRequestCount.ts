import {keepPreviousData} from '@tanstack/react-query';
import {queryKeys} from '@app/hooks/queryKeys';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {getMailroomQueryKey} from '@app/hooks/useMailroomQuery';
import {useServerQuery} from '@app/hooks/useServerQuery';
import {watchNewestEvent} from '@app/repositories/item';
import {countUnresolvedRequests} from '@app/repositories/requests';

/** The number of requests that still need staff. Every change to a request writes an item event, which refetches it. */
export function useOpenRequestCount(): number | undefined {
  const newestEvents = useLiveQuery(queryKeys.events.newest, watchNewestEvent).data;
  const mailroomId = useMailroomFilter();
  const queryKey = getMailroomQueryKey(queryKeys.requests.unresolvedCount(newestEvents?.[0]?.id), mailroomId);
  return useServerQuery(queryKey, scope => countUnresolvedRequests({...scope, mailroomId}), {
    enabled: newestEvents !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}
