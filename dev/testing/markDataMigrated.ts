import {DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {getDataVersionReference} from '@postnook/functions/shared/dataVersion';
import type {Dependencies} from '@postnook/functions/shared/dependencies';

/** Stores the data version that `npm run data:migrate` leaves, which a new test project lacks. */
export async function markDataMigrated({database}: Dependencies): Promise<void> {
  await getDataVersionReference(database.firestore).set({migratedVersion: DATA_VERSION, requiredVersion: DATA_VERSION});
}
