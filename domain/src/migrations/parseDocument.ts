import type {z} from 'zod';
import type {StoredDocument} from './migration';
import {MIGRATIONS} from './migrations';

/** Its message names the document and its invalid fields, and holds none of their values. */
export class UnreadableDocumentError extends Error {
  override readonly name = 'UnreadableDocumentError';

  constructor(collection: string, id: string, {issues}: z.ZodError) {
    const problems = issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    super(`Document ${collection}/${id} is unreadable: ${problems.join('; ')}`);
  }
}

/** Applies every migration of `collection`, in order. */
export function migrateDocument(collection: string, document: StoredDocument): StoredDocument {
  return MIGRATIONS.reduce(
    (current, migration) => (migration.collection === collection ? migration.migrateDocument(current) : current),
    document,
  );
}

/** Reads a document that this or any earlier release stored. Throws an `UnreadableDocumentError` for any other. */
export function parseDocument<Document>(
  collection: string,
  id: string,
  document: StoredDocument,
  schema: z.ZodType<Document>,
): Document {
  const result = schema.safeParse(migrateDocument(collection, document));
  if (!result.success) throw new UnreadableDocumentError(collection, id, result.error);
  return result.data;
}
