import {listWaitingFirst, type PersonWithItems} from '@postnook/domain/pickups/waitingPeople';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {keepPreviousData} from '@tanstack/react-query';
import {queryKeys} from '@app/hooks/queryKeys';
import {useMailroomFilter} from '@app/hooks/useCurrentMailroom';
import {useDebouncedValue} from '@app/hooks/useDebouncedValue';
import {useServerQuery} from '@app/hooks/useServerQuery';
import {fetchCollectableItems} from '@app/repositories/pickup';

const LOOKUP_DELAY_MS = 150;

/**
 * Returns `recipients` at once, and reorders them when their items arrive. The previous items stay while more is
 * typed, so that the rows keep their order. Offline, the order is that of `recipients`.
 */
export function useWaitingPeople(recipients: Recipient[]): PersonWithItems[] {
  const lookedUpRecipients = useDebouncedValue(recipients, LOOKUP_DELAY_MS);
  const recipientIds = lookedUpRecipients.map(recipient => recipient.id);
  const {data: items = []} = useServerQuery(
    queryKeys.pickups.itemsByRecipients(recipientIds),
    scope => fetchCollectableItems(scope, recipientIds),
    {placeholderData: keepPreviousData, gcTime: 0, meta: {isPersisted: false}},
  );
  return listWaitingFirst(recipients, items, useMailroomFilter());
}
