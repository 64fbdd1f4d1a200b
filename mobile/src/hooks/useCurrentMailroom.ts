import {hasSeveralMailrooms, resolveMailroom, type Mailroom} from '@postnook/domain/mailrooms/mailroom';
import {useStore} from 'zustand';
import {useMembership, useRuntime} from './contexts';

/** The open mailroom in which this phone is. */
export function useCurrentMailroom(): Mailroom {
  const {organisation} = useMembership();
  const chosenId = useStore(useRuntime().preferencesStore, state => state.mailroomIdByOrgId[organisation.id]);
  return resolveMailroom(organisation, chosenId);
}

/** The `mailroomId` for a query. It is `null` with one open mailroom, whose lists then hold the whole organisation. */
export function useMailroomFilter(): string | null {
  const {organisation} = useMembership();
  const {id} = useCurrentMailroom();
  return hasSeveralMailrooms(organisation) ? id : null;
}
