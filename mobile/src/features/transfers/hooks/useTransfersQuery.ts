import {queryKeys} from '@app/hooks/queryKeys';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchTransfers, type TransferDirection} from '@app/repositories/transfers';

export const MAX_LISTED_TRANSFER_COUNT = 100;

export function useTransfersQuery(direction: TransferDirection) {
  const mailroomId = useCurrentMailroom().id;
  return useLiveQuery(queryKeys.items.inTransit(mailroomId, direction), scope =>
    watchTransfers(scope, mailroomId, direction, MAX_LISTED_TRANSFER_COUNT),
  );
}
