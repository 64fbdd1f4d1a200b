import {
  DATA_VERSION_DOCUMENT_ID,
  FIRST_DATA_VERSION,
  dataVersionSchema,
  type DataVersion,
} from '@postnook/domain/migrations/dataVersion';
import type {Firestore} from 'firebase-admin/firestore';
import {getCollection} from './collection';

export function getDataVersionReference(firestore: Firestore) {
  return getCollection(firestore, 'deployment', dataVersionSchema).doc(DATA_VERSION_DOCUMENT_ID);
}

/** The project needs `npm run data:migrate` while `migratedVersion` is below DATA_VERSION. */
export async function readDataVersion(firestore: Firestore): Promise<DataVersion> {
  const stored = (await getDataVersionReference(firestore).get()).data();
  return stored ?? {migratedVersion: FIRST_DATA_VERSION, requiredVersion: FIRST_DATA_VERSION};
}
