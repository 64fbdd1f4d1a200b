import type {CheckDraft} from '@postnook/domain/shelves/checkDraft';
import type {ShelfReference} from '@postnook/domain/shelves/shelfCheck';
import {resolveShelf} from '@postnook/domain/shelves/shelfNames';
import {useStore} from 'zustand';
import {useMembership, useRuntime} from '@app/hooks/contexts';

/** This phone's unfinished checks. One that was started before a rename belongs to the renamed shelf. */
export function useCheckDrafts() {
  const {organisation} = useMembership();
  const {checkDraftStore} = useRuntime();
  const drafts = useStore(checkDraftStore, state => state.drafts);

  const isDraftOf = (draft: CheckDraft, {mailroomId, shelf}: ShelfReference) =>
    draft.orgId === organisation.id &&
    draft.mailroomId === mailroomId &&
    resolveShelf(organisation, mailroomId, draft.shelf) === shelf;

  return {
    findDraft: (reference: ShelfReference) => drafts.find(draft => isDraftOf(draft, reference)),
    /** Replaces the shelf's draft with the result of `update`; `undefined` deletes it. */
    updateDraft(reference: ShelfReference, update: (draft: CheckDraft | undefined) => CheckDraft | undefined): void {
      checkDraftStore.setState(state => {
        const draft = update(state.drafts.find(storedDraft => isDraftOf(storedDraft, reference)));
        const otherDrafts = state.drafts.filter(storedDraft => !isDraftOf(storedDraft, reference));
        return {drafts: draft ? [...otherDrafts, draft] : otherDrafts};
      });
    },
  };
}
