import type {ProofMethod} from '@postnook/domain/pickups/pickupProof';
import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '@app/services/services';

export type Appearance = 'system' | 'light' | 'dark';

/** Settings of this device, whoever is signed in. */
interface PreferencesState {
  /** The proof method of the last pickup without a scanned code. */
  lastProofMethod?: ProofMethod;
  appearance: Appearance;
  /** The organisations whose first-day checklist an admin has hidden. */
  hiddenChecklistOrgIds: string[];
  isAutoCaptureOn: boolean;
  lastShelfByOrgId: Record<string, string | null>;
  /** The mailroom in which staff have said that this phone is. */
  mailroomIdByOrgId: Record<string, string>;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<PreferencesState>()(
    persist(
      (): PreferencesState => ({
        appearance: 'system',
        hiddenChecklistOrgIds: [],
        isAutoCaptureOn: true,
        lastShelfByOrgId: {},
        mailroomIdByOrgId: {},
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => storage),
      },
    ),
  );
}
