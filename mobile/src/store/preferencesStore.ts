import {FIRST_MAILROOM_ID} from '@postnook/domain/mailrooms/mailroom';
import type {ProofMethod} from '@postnook/domain/pickups/pickupProof';
import {mapKeys} from 'es-toolkit/object';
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
  /** By the key from `getMailroomKey`. */
  lastShelfByMailroom: Record<string, string | null>;
  /** The mailroom in which staff have said that this phone is. */
  mailroomIdByOrgId: Record<string, string>;
}

type Version1State = PreferencesState & {lastShelfByOrgId?: Record<string, string | null>};

export function getMailroomKey(orgId: string, mailroomId: string): string {
  return `${orgId}/${mailroomId}`;
}

function migrateFromVersion1({lastShelfByOrgId = {}, ...state}: Version1State): PreferencesState {
  const lastShelfByMailroom = mapKeys(lastShelfByOrgId, (_shelf, orgId) => getMailroomKey(orgId, FIRST_MAILROOM_ID));
  return {...state, lastShelfByMailroom};
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<PreferencesState>()(
    persist(
      (): PreferencesState => ({
        appearance: 'system',
        hiddenChecklistOrgIds: [],
        isAutoCaptureOn: true,
        lastShelfByMailroom: {},
        mailroomIdByOrgId: {},
      }),
      {
        name: 'preferences',
        version: 2,
        migrate: state => migrateFromVersion1(state as Version1State),
        storage: createJSONStorage(() => storage),
      },
    ),
  );
}
