import {DATA_VERSION, getPendingMigrations} from '@postnook/domain/migrations/dataVersion';
import {COLLECTION_NAMES, type CollectionName} from '@postnook/domain/shared/collections';
import type {Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getCollection} from '../shared/collection';
import {getDataVersionReference, readDataVersion} from '../shared/dataVersion';
import {INDEXED_COLLECTIONS, migratePage} from './migratePage';

/** Where an unfinished run continues: after the document `cursor` of `collection`. */
const checkpointSchema = z.object({
  targetVersion: z.number(),
  collection: z.enum(COLLECTION_NAMES),
  cursor: z.string().nullable(),
});

interface MigrationOptions {
  isDryRun: boolean;
  reportProgress(message: string): void;
}

/**
 * Brings every stored document to DATA_VERSION, with one pass over each collection that has a pending migration or
 * index fields. The functions can serve requests meanwhile.
 */
export async function migrateData(firestore: Firestore, {isDryRun, reportProgress}: MigrationOptions) {
  const {migratedVersion, requiredVersion} = await readDataVersion(firestore);
  if (requiredVersion > DATA_VERSION) {
    throw new Error(`The project has data version ${requiredVersion}, and this checkout only ${DATA_VERSION}`);
  }
  const migrations = getPendingMigrations(migratedVersion);
  reportProgress(`Data version ${migratedVersion} to ${DATA_VERSION}`);
  for (const {collection, description} of migrations) reportProgress(`  ${collection}: ${description}`);

  const versionReference = getDataVersionReference(firestore);
  const checkpointReference = getCollection(firestore, 'deployment', checkpointSchema).doc('migrationCheckpoint');
  const storedCheckpoint = (await checkpointReference.get()).data();
  const checkpoint = storedCheckpoint?.targetVersion === DATA_VERSION ? storedCheckpoint : undefined;
  const totals = {changedCount: 0, unreadableCount: 0};

  async function migrateCollection(collection: CollectionName): Promise<void> {
    let cursor = collection === checkpoint?.collection ? checkpoint.cursor : null;
    const counts = {read: 0, changed: 0};
    do {
      if (!isDryRun) await checkpointReference.set({targetVersion: DATA_VERSION, collection, cursor});
      const page = await migratePage(firestore, collection, cursor, isDryRun);
      cursor = page.cursor;
      counts.read += page.readCount;
      counts.changed += page.changedCount;
      totals.unreadableCount += page.errors.length;
      for (const {message} of page.errors) reportProgress(message);
      reportProgress(`${collection}: ${counts.read} read, ${counts.changed} ${isDryRun ? 'to change' : 'changed'}`);
    } while (cursor);
    totals.changedCount += counts.changed;
  }

  const collections = [...new Set([...INDEXED_COLLECTIONS, ...migrations.map(({collection}) => collection)])];
  const firstIndex = checkpoint ? collections.indexOf(checkpoint.collection) : 0;
  if (checkpoint) reportProgress(`Resuming in ${checkpoint.collection}`);

  if (!isDryRun) await versionReference.set({migratedVersion, requiredVersion: DATA_VERSION});
  for (const collection of collections.slice(firstIndex)) await migrateCollection(collection);
  if (!isDryRun) {
    await firestore
      .batch()
      .set(versionReference, {migratedVersion: DATA_VERSION, requiredVersion: DATA_VERSION})
      .delete(checkpointReference)
      .commit();
  }
  return totals;
}
