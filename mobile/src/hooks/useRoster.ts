import type {Recipient} from '@postnook/domain/recipients/recipient';
import {getRecipientIndex} from '@postnook/domain/typeAhead/recipientIndex';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useRosterSync} from './contexts';

/** Every recipient of the organisation, archived ones included, from the copy on the device. */
export function useRoster() {
  return useStore(useRosterSync().store);
}

export function useRecipient(recipientId: string | null | undefined): Recipient | undefined {
  return useStore(useRosterSync().store, state => (recipientId ? state.recipientsById.get(recipientId) : undefined));
}

/** The roster sorted by name, for `searchRecipients`. */
export function useRecipientIndex() {
  const {recipientsById} = useRoster();
  return useMemo(() => getRecipientIndex(recipientsById), [recipientsById]);
}
