import {getAnalyticsIndexFields} from '@postnook/domain/analytics/indexFields';
import {getTextWords} from '@postnook/domain/erasure/textWords';
import type {Item} from '@postnook/domain/items/item';
import {applyItemChange, type ItemChange} from '@postnook/domain/items/itemChange';
import {getSearchTokens} from '@postnook/domain/items/searchTokens';
import {isClosedStatus} from '@postnook/domain/items/status';
import {encodeEntries, listItemEntries} from '@postnook/domain/ledger/ledgerEntry';
import {getOpenPackageNumber} from '@postnook/domain/packageNumbers/packageNumber';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {postToLedger, type DocumentWriter} from '../ledger/ledgerPages';
import {FREE, writeNumberState} from '../packageNumbers/numberPool';
import {getOwnedDocument, readOwnedDocuments, type Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';

/** Returns the stored form of `item`, with the index fields that derive from it. */
export function addItemIndexFields(item: Item) {
  return {
    ...item,
    ...getAnalyticsIndexFields(item),
    searchTokens: getSearchTokens(item),
    textWords: getTextWords(item),
    ledgerEntries: encodeEntries(listItemEntries(item)),
  };
}

/** Stores `item` with its index fields, and posts what has changed since it was read. Returns the stored form. */
export function storeItem(database: Database, writer: DocumentWriter, item: Item): Item {
  const storedItem = addItemIndexFields(item);
  writer.set(database.items.doc(item.id), storedItem);
  postToLedger(database.firestore, writer, item, storedItem);
  return storedItem;
}

export async function readItem({database}: Dependencies, transaction: Transaction, orgId: string, itemId: string) {
  return getOwnedDocument(await transaction.get(database.items.doc(itemId)), orgId);
}

export function readItems({database}: Dependencies, transaction: Transaction, orgId: string, itemIds: string[]) {
  return readOwnedDocuments(transaction, database.items, orgId, itemIds);
}

/**
 * Applies `changes` in order and writes the item with one event for each. It is the only function that writes an
 * item. `item` is a new item, or one that `transaction` has read, after any transition of itemTransitions.ts. Returns
 * the changed item.
 *
 * A request that the changes end is marked `cancelled`, unless a change sets `openRequestId` itself, which means that
 * the caller is resolving the request.
 */
export function writeItemChanges(
  {database, getTime}: Dependencies,
  transaction: Transaction,
  item: Item,
  ...changes: ItemChange[]
): Item {
  const now = getTime();
  const changedItem = storeItem(
    database,
    transaction,
    changes.reduce((current, change) => applyItemChange(current, change, now), item),
  );

  changes.forEach(({kind, actor, parameters = {}}, sequence) => {
    const reference = database.itemEvents.doc();
    transaction.create(reference, {
      id: reference.id,
      orgId: item.orgId,
      itemId: item.id,
      kind,
      actorId: actor.id,
      actorName: actor.name,
      at: now,
      sequence,
      parameters,
    });
  });

  const isResolvedByCaller = changes.some(({fields}) => fields?.openRequestId !== undefined);
  if (item.openRequestId && !changedItem.openRequestId && !isResolvedByCaller) {
    transaction.update(database.actionRequests.doc(item.openRequestId), {status: 'cancelled', resolvedAt: now});
  }
  if (item.batchId && item.status !== 'voided' && changedItem.status === 'voided') {
    transaction.update(database.batches.doc(item.batchId), {itemCount: FieldValue.increment(-1)});
  }
  const packageNumber = getOpenPackageNumber(item);
  if (packageNumber !== null && isClosedStatus(changedItem.status)) {
    writeNumberState(database, transaction, item.orgId, packageNumber, FREE);
  }
  return changedItem;
}
