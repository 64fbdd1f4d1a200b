import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {assertOnRoster, isOnRoster} from '@postnook/domain/recipients/recipientStatus';
import {AppError} from '@postnook/domain/shared/errors';
import type {Transaction} from 'firebase-admin/firestore';
import {getReadableDocuments} from '../shared/collection';
import {getOwnedDocument, readOwnedDocuments} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {buildQuery} from '../shared/query';
import {addRecipientIndexFields} from './recipientIndexFields';

export async function readRecipient({database}: Dependencies, transaction: Transaction, orgId: string, id: string) {
  return getOwnedDocument(await transaction.get(database.recipients.doc(id)), orgId);
}

export function readRecipients({database}: Dependencies, transaction: Transaction, orgId: string, ids: string[]) {
  return readOwnedDocuments(transaction, database.recipients, orgId, ids);
}

/** Reads the recipients whose `field` refers to the recipient `id`. */
export async function readRecipientsByField(
  {database}: Dependencies,
  transaction: Transaction,
  orgId: string,
  field: 'designatedPickupId' | 'mergedIntoId' | 'hostId',
  id: string,
) {
  const query = buildQuery(database.recipients, orgId).where(field, '==', id);
  return getReadableDocuments((await transaction.get(query)).docs);
}

/** Stores `recipient` with its index fields and a fresh `updatedAt`, and returns it. */
export function writeRecipient(
  {database, getTime}: Dependencies,
  transaction: Transaction,
  recipient: Recipient,
): Recipient {
  const updatedRecipient = {...recipient, updatedAt: getTime()};
  transaction.set(database.recipients.doc(recipient.id), addRecipientIndexFields(updatedRecipient));
  return updatedRecipient;
}

const IN_USE_CODES = {email: 'email_in_use', externalId: 'external_id_in_use'} as const;
/** Merged records keep their keys, so one value can have several besides its owner's. */
const MAX_KEY_HOLDER_COUNT = 20;

/** Throws when another recipient, archived or not, has the same `field`. The caller holds the `recipientEmails` lock. */
export async function assertKeyUnused({database}: Dependencies, recipient: Recipient, field: 'email' | 'externalId') {
  if (recipient[field] === null) return;
  const query = buildQuery(database.recipients, recipient.orgId).where(field, '==', recipient[field]);
  const holders = getReadableDocuments((await query.limit(MAX_KEY_HOLDER_COUNT).get()).docs);
  const owner = holders.find(holder => holder.id !== recipient.id && isOnRoster(holder));
  if (owner) {
    throw new AppError(IN_USE_CODES[field], `Recipient ${owner.id} already has the same ${field}`, {
      name: getDisplayName(owner),
      recipientId: owner.id,
    });
  }
}

export async function assertPickupPersonValid(
  dependencies: Dependencies,
  transaction: Transaction,
  {id, orgId, designatedPickupId}: Recipient,
) {
  if (designatedPickupId === null) return;
  if (designatedPickupId === id) {
    const problem = 'Choose someone else as the pickup person';
    throw new AppError('invalid_request', `designatedPickupId equals the recipient's own id ${id}`, {problem});
  }
  const pickupPerson = await readRecipient(dependencies, transaction, orgId, designatedPickupId);
  assertOnRoster(pickupPerson);
  if (pickupPerson.archived) {
    throw new AppError('recipient_archived', `Pickup person ${pickupPerson.id} is archived`, {name: pickupPerson.name});
  }
}
