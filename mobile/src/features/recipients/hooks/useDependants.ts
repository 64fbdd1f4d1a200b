import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useMemo} from 'react';
import {useRoster} from '@app/hooks/useRoster';

/** A guest, or a member of the household, who has no record. */
export interface Dependant {
  name: string;
  guestId: string | null;
}

/** Returns the recipient's household, and then every guest whom they have named and who has not been erased. */
export function useDependants({id, householdNames, designatedPickupId}: Recipient): Dependant[] {
  const {recipientsById} = useRoster();
  return useMemo(() => {
    const isHost = (hostId: string) => hostId === id || recipientsById.get(hostId)?.mergedIntoId === id;
    const guests = [...recipientsById.values()]
      .filter(record => record.isGuest && record.erasedAt === null)
      .filter(guest => guest.id === designatedPickupId || isHost(guest.hostId ?? ''));
    return [
      ...householdNames.map(name => ({name, guestId: null})),
      ...guests.map(guest => ({name: guest.name, guestId: guest.id})),
    ];
  }, [recipientsById, id, householdNames, designatedPickupId]);
}
