import {isDeepStrictEqual} from 'node:util';
import {itemSchema} from '@postnook/domain/items/item';
import type {StoredDocument} from '@postnook/domain/migrations/migration';
import {UnreadableDocumentError, migrateDocument, parseDocument} from '@postnook/domain/migrations/parseDocument';
import {recipientSchema} from '@postnook/domain/recipients/recipient';
import {actionRequestSchema} from '@postnook/domain/requests/actionRequest';
import type {CollectionName} from '@postnook/domain/shared/collections';
import {FieldPath, type Firestore, type QueryDocumentSnapshot, type Transaction} from 'firebase-admin/firestore';
import {addItemIndexFields} from '../items/itemWriter';
import {postScannedPages, postToLedger} from '../ledger/ledgerPages';
import {addRecipientIndexFields} from '../recipients/recipientIndexFields';

/** The collections that index fields or ledger entries derive from. Every run rebuilds those. */
export const INDEXED_COLLECTIONS: CollectionName[] = ['recipients', 'items', 'actionRequests'];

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

function postDocument(transaction: Transaction, collection: CollectionName, snapshot: QueryDocumentSnapshot): void {
  const {
    id,
    ref: {firestore},
  } = snapshot;
  const stored = snapshot.data();
  if (collection === 'items') {
    postToLedger(firestore, transaction, stored, addItemIndexFields(parseDocument(collection, id, stored, itemSchema)));
  } else if (collection === 'actionRequests') {
    postScannedPages(firestore, transaction, parseDocument(collection, id, stored, actionRequestSchema));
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
          if (!isDryRun) postDocument(transaction, collection, snapshot);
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
