import {MAX_HANDOVER_ITEM_COUNT} from '@postnook/domain/outbound/callables';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchNewestDrafts} from '@app/repositories/outbound';

export const MAX_DRAFT_COUNT = MAX_HANDOVER_ITEM_COUNT;

export function useDraftsQuery() {
  return useLiveQuery(queryKeys.items.outboundDrafts, scope => watchNewestDrafts(scope, MAX_DRAFT_COUNT));
}
