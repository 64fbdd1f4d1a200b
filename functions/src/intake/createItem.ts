import {MAX_BATCH_SIZE} from '@postnook/domain/intake/batch';
import type {Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import type {LeasedNumber} from '@postnook/domain/packageNumbers/packageNumber';
import {AppError} from '@postnook/domain/shared/errors';
import {resolveShelf} from '@postnook/domain/shelves/shelfNames';
import type {Transaction} from 'firebase-admin/firestore';
import {writeItemChanges} from '../items/itemWriter';
import {ensureMailroomOpen, readOrganisation, type ItemCreation} from '../mailrooms/mailroomWriter';
import {assignPackageNumber} from '../packageNumbers/assignPackageNumber';
import {getCounterReference} from '../packageNumbers/numberPool';
import {getOwnedDocument, type Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';

/** Returns what the transaction of `createItem` reads and then writes. A leased number does not need the counter. */
export function listContendedDocuments(database: Database, item: Item, leasedNumber: LeasedNumber | null) {
  const {id, orgId, batchId, direction} = item;
  return [
    database.items.doc(id),
    ...(batchId ? [database.batches.doc(batchId)] : []),
    ...(direction === 'inbound' && !leasedNumber ? [getCounterReference(database, orgId)] : []),
  ];
}

/**
 * Writes a new item with its number, and counts it in its batch. A late upload reopens a finished batch, so that it
 * gets reviewed.
 */
export async function createItem(
  dependencies: Dependencies,
  transaction: Transaction,
  item: Item,
  leasedNumber: LeasedNumber | null,
  ...changes: ItemChange[]
): Promise<ItemCreation> {
  const {batches} = dependencies.database;
  const batch = item.batchId ? getOwnedDocument(await transaction.get(batches.doc(item.batchId)), item.orgId) : null;
  if (batch && batch.itemCount >= MAX_BATCH_SIZE) {
    throw new AppError('batch_full', `Batch ${batch.id} already has ${MAX_BATCH_SIZE} items`);
  }
  const organisation = await readOrganisation(dependencies.database, transaction, item.orgId);
  const packageNumber = await assignPackageNumber(dependencies, transaction, item, leasedNumber);
  const replacedPackageNumber = leasedNumber && leasedNumber.number !== packageNumber ? leasedNumber.number : null;
  const reopenedMailroom = ensureMailroomOpen(dependencies.database, transaction, organisation, item.mailroomId);
  if (batch) transaction.update(batches.doc(batch.id), {itemCount: batch.itemCount + 1, open: true});
  const location = resolveShelf(organisation, item.mailroomId, item.location);
  const createdItem = writeItemChanges(
    dependencies,
    transaction,
    {...item, location, packageNumber, replacedPackageNumber, inReview: batch !== null},
    ...changes,
  );
  return {item: createdItem, reopenedMailroom};
}
