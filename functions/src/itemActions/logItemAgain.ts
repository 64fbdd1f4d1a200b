import {logItemAgainCallable} from '@postnook/domain/items/callables';
import {buildItem, type Item} from '@postnook/domain/items/item';
import type {ItemChange} from '@postnook/domain/items/itemChange';
import {OPEN_STATUSES, isClosedStatus} from '@postnook/domain/items/status';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {getAddresseeName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {AppError} from '@postnook/domain/shared/errors';
import {resolveShelf} from '@postnook/domain/shelves/shelfNames';
import type {Transaction} from 'firebase-admin/firestore';
import {markPossibleDuplicates} from '../items/duplicateItems';
import {writeItemChanges} from '../items/itemWriter';
import {alertIfReopened, ensureMailroomOpen, readOrganisation} from '../mailrooms/mailroomWriter';
import {assignPackageNumber} from '../packageNumbers/assignPackageNumber';
import type {StaffCaller} from '../shared/caller';
import {findOwnedDocument, getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {runExclusiveTransaction} from '../shared/exclusiveTransaction';
import {defineHandler} from '../shared/handler';
import {buildQuery} from '../shared/query';

/** Retention deletes a closed item's photo, so the new item cannot share it. Returns `null` when there is none. */
async function copyPhoto({mediaStore}: Dependencies, {orgId, photoKey}: Item, copyKey: string): Promise<string | null> {
  if (!photoKey) return null;
  const [photo, thumbnail] = await Promise.all([
    mediaStore.getMedia(orgId, photoKey),
    mediaStore.getMedia(orgId, getThumbnailKey(photoKey)),
  ]);
  if (!photo || !thumbnail) return null;
  await mediaStore.putMedia(orgId, copyKey, photo, thumbnail);
  return copyKey;
}

/** Returns an open item that a colleague has already created from `closedItem`. */
async function findOpenCopy({database}: Dependencies, closedItem: Item): Promise<Item | undefined> {
  const {docs} = await buildQuery(database.items, closedItem.orgId)
    .where('previousItemId', '==', closedItem.id)
    .where('status', 'in', OPEN_STATUSES)
    .limit(1)
    .get();
  return docs[0]?.data();
}

async function findActiveRecipient({database}: Dependencies, transaction: Transaction, {orgId, recipientId}: Item) {
  if (!recipientId) return undefined;
  const recipient = findOwnedDocument(await transaction.get(database.recipients.doc(recipientId)), orgId);
  return recipient?.archived ? undefined : recipient;
}

function buildCopy(
  closedItem: Item,
  fields: Pick<Item, 'id' | 'mailroomId' | 'photoKey' | 'createdBy' | 'receivedAt'>,
): Item {
  return buildItem({
    ...fields,
    orgId: closedItem.orgId,
    direction: closedItem.direction,
    previousItemId: closedItem.id,
    isRepeatArrival: closedItem.isRepeatArrival || closedItem.status !== 'voided',
    photoFraming: closedItem.photoFraming,
    carrier: closedItem.carrier,
    trackingNumber: closedItem.trackingNumber,
    retailer: closedItem.retailer,
    senderName: closedItem.senderName,
    senderAddress: closedItem.senderAddress,
    recipientNameRaw: closedItem.recipientNameRaw,
    unitRaw: closedItem.unitRaw,
    businessNameRaw: closedItem.businessNameRaw,
    destinationAddress: closedItem.destinationAddress,
    fieldConfidence: closedItem.fieldConfidence,
    nameSpans: closedItem.nameSpans,
    matchDoubt: closedItem.matchDoubt,
    location: fields.mailroomId === closedItem.mailroomId ? closedItem.location : null,
    notes: closedItem.notes,
    perishable: closedItem.perishable,
    isLetter: closedItem.isLetter,
    isDamaged: closedItem.isDamaged,
    damageNote: closedItem.damageNote,
  });
}

function buildChanges(
  {direction, householdName}: Item,
  recipient: Recipient | undefined,
  actor: StaffCaller,
): ItemChange[] {
  const loggedAgain: ItemChange = {kind: 'logged_again', actor};
  if (!recipient) return [loggedAgain];
  const fields = {recipientId: recipient.id, householdName, isInPerson: recipient.email === null, matchConfidence: 1};
  return direction === 'outbound'
    ? [{...loggedAgain, fields}]
    : [
        loggedAgain,
        {kind: 'set_recipient', actor, fields, parameters: {personName: getAddresseeName(fields, recipient)}},
      ];
}

export const logItemAgain = defineHandler(logItemAgainCallable, async (dependencies, caller, request) => {
  const {database, mediaStore, getTime} = dependencies;
  // A closed item never changes status, so it needs no lock.
  const closedItem = getOwnedDocument(await database.items.doc(request.closedItemId).get(), caller.orgId);
  if (closedItem.isErased) throw new AppError('not_found', `Item ${closedItem.id} was erased`);
  if (!isClosedStatus(closedItem.status)) {
    throw new AppError('status_conflict', `Item ${closedItem.id} is still open with status ${closedItem.status}`);
  }

  const {itemId, mailroomId} = request;
  const creation = await runExclusiveTransaction(database, caller.orgId, 'itemCopies', async transaction => {
    const storedCopy =
      findOwnedDocument(await transaction.get(database.items.doc(itemId)), caller.orgId) ??
      (await findOpenCopy(dependencies, closedItem));
    if (storedCopy) return {item: storedCopy, reopenedMailroom: null};

    const recipient = await findActiveRecipient(dependencies, transaction, closedItem);
    // A media key is written once, so a retry of the transaction makes no second copy.
    const photoKey = await copyPhoto(dependencies, closedItem, `${itemId}-photo`);
    const item = buildCopy(closedItem, {id: itemId, mailroomId, photoKey, createdBy: caller.id, receivedAt: getTime()});
    const writtenNumber = closedItem.packageNumber === null ? null : {number: closedItem.packageNumber, leaseId: null};
    const organisation = await readOrganisation(database, transaction, caller.orgId);
    const packageNumber = await assignPackageNumber(dependencies, transaction, item, writtenNumber);
    const reopenedMailroom = ensureMailroomOpen(database, transaction, organisation, mailroomId);
    if (photoKey) mediaStore.claimMedia(transaction, photoKey);
    const location = resolveShelf(organisation, mailroomId, item.location);
    const changes = buildChanges(closedItem, recipient, caller);
    const copy = writeItemChanges(dependencies, transaction, {...item, location, packageNumber}, ...changes);
    return {item: copy, reopenedMailroom};
  });
  await alertIfReopened(dependencies, creation);
  await markPossibleDuplicates(dependencies, caller.orgId, closedItem.trackingNumber);
  return {itemId: creation.item.id};
});
