import {checkDraftSchema, type CheckDraft} from '@postnook/domain/shelves/checkDraft';
import {z} from 'zod';
import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '@app/services/services';

const storedStateSchema = z.object({drafts: z.array(checkDraftSchema)});

/** The unfinished shelf checks of this phone, which whoever is signed in can continue. Unreadable ones are dropped. */
export function createCheckDraftStore(storage: KeyValueStorage) {
  return createStore<{drafts: CheckDraft[]}>()(
    persist((): {drafts: CheckDraft[]} => ({drafts: []}), {
      name: 'shelfChecks',
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: (storedState, state) => storedStateSchema.safeParse(storedState).data ?? state,
    }),
  );
}
