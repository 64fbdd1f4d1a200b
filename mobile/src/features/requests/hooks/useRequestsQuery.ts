import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveMailroomQuery} from '@app/hooks/useMailroomQuery';
import {MAX_LISTED_REQUEST_COUNT, watchUnresolvedRequests} from '@app/repositories/requests';

export function useRequestsQuery() {
  const query = useLiveMailroomQuery(queryKeys.requests.unresolved, watchUnresolvedRequests);
  return {...query, isTruncated: query.data?.length === MAX_LISTED_REQUEST_COUNT};
}
