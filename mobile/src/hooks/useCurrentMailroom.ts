import {
  findMailroom,
  hasSeveralMailrooms,
  isMailroomChoiceNeeded,
  resolveMailroom,
  type Mailroom,
} from '@postnook/domain/mailrooms/mailroom';
import {useStore} from 'zustand';
import {useMembership, useRuntime} from './contexts';

/** Where staff have said that this phone is. */
export function useMailroomChoice() {
  const {preferencesStore} = useRuntime();
  const {organisation} = useMembership();
  const chosenId = useStore(preferencesStore, state => state.mailroomIdByOrgId[organisation.id]);
  return {
    chosenId,
    isChoiceNeeded: isMailroomChoiceNeeded(organisation, chosenId),
    chooseMailroom: (mailroomId: string) =>
      void preferencesStore.setState(state => ({
        mailroomIdByOrgId: {...state.mailroomIdByOrgId, [organisation.id]: mailroomId},
      })),
  };
}

export function useCurrentMailroom(): Mailroom {
  return resolveMailroom(useMembership().organisation, useMailroomChoice().chosenId);
}

/** The `mailroomId` for a query. It is `null` with one open mailroom, whose lists then hold the whole organisation. */
export function useMailroomFilter(): string | null {
  const {organisation} = useMembership();
  const {id} = useCurrentMailroom();
  return hasSeveralMailrooms(organisation) ? id : null;
}

/** The name to show for a mailroom, by default the current one. The only open mailroom needs none. */
export function useMailroomLabel(mailroomId?: string): string | undefined {
  const {organisation} = useMembership();
  const {id: currentId} = useCurrentMailroom();
  const mailroom = findMailroom(organisation, mailroomId ?? currentId);
  return hasSeveralMailrooms(organisation) || mailroom?.isClosed ? mailroom?.name : undefined;
}
