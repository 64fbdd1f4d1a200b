import type {CollectionName} from '../shared/collections';

/** A document as some release stored it. */
export type StoredDocument = Record<string, unknown>;

export interface Migration {
  /** Shown by `npm run data:migrate`. */
  description: string;
  collection: CollectionName;
  /**
   * Returns `document` in its new form, without modifying it. It runs on every read, so it must return an equal
   * document for one that is already in the new form, and must keep the fields that a newer release has updated.
   */
  migrateDocument(document: StoredDocument): StoredDocument;
}

/** Returns the migration that gives each of `defaults` to the documents that lack the field. */
export function defineDefaults(collection: CollectionName, defaults: StoredDocument): Migration {
  return {
    description: `Add ${Object.keys(defaults).join(', ')}`,
    collection,
    migrateDocument: document => ({...defaults, ...document}),
  };
}
