import {z} from 'zod';
import type {Migration} from './migration';
import {MIGRATIONS} from './migrations';

/** The version of release 1.0.0, which stored no version. Each migration adds 1. */
export const FIRST_DATA_VERSION = 1;
/** The version that this code writes. */
export const DATA_VERSION = FIRST_DATA_VERSION + MIGRATIONS.length;

/** The id of the document in the `deployment` collection that holds a `DataVersion`. Anyone may read it. */
export const DATA_VERSION_DOCUMENT_ID = 'dataVersion';

export const dataVersionSchema = z.object({
  /** Every document has at least this version. It rises when a migration finishes. */
  migratedVersion: z.number(),
  /** An app with a lower DATA_VERSION cannot read the data. It rises when a migration starts. */
  requiredVersion: z.number(),
});

export type DataVersion = z.infer<typeof dataVersionSchema>;

export function getPendingMigrations(version: number): Migration[] {
  return MIGRATIONS.slice(version - FIRST_DATA_VERSION);
}
