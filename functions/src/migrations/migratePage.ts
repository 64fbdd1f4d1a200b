import {isDeepStrictEqual} from 'node:util';
import {itemSchema} from '@postnook/domain/items/item';
import type {StoredDocument} from '@postnook/domain/migrations/migration';
import {UnreadableDocumentError, migrateDocument, parseDocument} from '@postnook/domain/migrations/parseDocument';
import {recipientSchema} from '@postnook/domain/recipients/recipient';
import type {CollectionName} from '@postnook/domain/shared/collections';
import {FieldPath, type Firestore, type QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {addItemIndexFields} from '../items/itemWriter';
import {addRecipientIndexFields} from '../recipients/recipientIndexFields';

/** The collections whose documents hold fields that derive from the others. Every run rebuilds those fields. */
export const INDEXED_COLLECTIONS: CollectionName[] = ['recipients', 'items'];

/** A transaction holds 10 MiB at most, which includes images, logos and index entries. */
const PAGE_SIZES: Partial<Record<CollectionName, number>> = {media: 5, organisations: 10, items: 100};
const DEFAULT_PAGE_SIZE = 400;

export interface PageResult {
  readCount: number;
  changedCount: number;
  /** The documents of these errors stay as they are. */
  errors: UnreadableDocumentError[];
  /** The id of the page's last document; `null` when no page follows. */
  cursor: string | null;
}

function getMigratedDocument(collection: CollectionName, snapshot: QueryDocumentSnapshot): StoredDocument {
  const document = migrateDocument(collection, snapshot.data());
  switch (collection) {
    case 'items':
      return {...document, ...addItemIndexFields(parseDocument(collection, snapshot.id, document, itemSchema))};
    case 'recipients':
      return {
        ...document,
        ...addRecipientIndexFields(parseDocument(collection, snapshot.id, document, recipientSchema)),
      };
    default:
      return document;
  }
}

/** Migrates the page after the document `cursor` in one transaction, so that no concurrent change is overwritten. */
export function migratePage(
  firestore: Firestore,
  collection: CollectionName,
  cursor: string | null,
  isDryRun: boolean,
): Promise<PageResult> {
  const pageSize = PAGE_SIZES[collection] ?? DEFAULT_PAGE_SIZE;
  const query = firestore.collection(collection).orderBy(FieldPath.documentId()).limit(pageSize);

  return firestore.runTransaction(
    async transaction => {
      const {docs} = await transaction.get(cursor ? query.startAfter(cursor) : query);
      const errors: UnreadableDocumentError[] = [];
      let changedCount = 0;
      for (const snapshot of docs) {
        try {
          const document = getMigratedDocument(collection, snapshot);
          if (isDeepStrictEqual(document, snapshot.data())) continue;
          if (!isDryRun) transaction.set(snapshot.ref, document);
          changedCount += 1;
        } catch (error) {
          if (!(error instanceof UnreadableDocumentError)) throw error;
          errors.push(error);
        }
      }
      return {readCount: docs.length, changedCount, errors, cursor: docs[pageSize - 1]?.id ?? null};
    },
    isDryRun ? {readOnly: true} : {},
  );
}
