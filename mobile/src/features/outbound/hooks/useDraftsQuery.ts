import {MAX_HANDOVER_ITEM_COUNT} from '@postnook/domain/outbound/callables';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveMailroomQuery} from '@app/hooks/useMailroomQuery';
import {watchNewestDrafts} from '@app/repositories/outbound';

export const MAX_DRAFT_COUNT = MAX_HANDOVER_ITEM_COUNT;

export function useDraftsQuery() {
  return useLiveMailroomQuery(queryKeys.items.outboundDrafts, scope => watchNewestDrafts(scope, MAX_DRAFT_COUNT));
}
