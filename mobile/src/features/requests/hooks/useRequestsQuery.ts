import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {MAX_LISTED_REQUEST_COUNT, watchUnresolvedRequests} from '@app/repositories/requests';

export function useRequestsQuery() {
  const query = useLiveQuery(queryKeys.requests.unresolved, watchUnresolvedRequests);
  return {...query, isTruncated: query.data?.length === MAX_LISTED_REQUEST_COUNT};
}
