import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchNewestDrafts} from '@app/repositories/outbound';

export const MAX_DRAFT_COUNT = 25;

export function useDraftsQuery() {
  return useLiveQuery(queryKeys.items.outboundDrafts, scope => watchNewestDrafts(scope, MAX_DRAFT_COUNT));
}
