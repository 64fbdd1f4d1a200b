import type {Recipient} from '@postnook/domain/recipients/recipient';
import {AppError} from '@postnook/domain/shared/errors';
import type {Transaction} from 'firebase-admin/firestore';
import {getOwnedDocument, readOwnedDocuments} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {addRecipientIndexFields} from './recipientIndexFields';

export async function readRecipient({database}: Dependencies, transaction: Transaction, orgId: string, id: string) {
  return getOwnedDocument(await transaction.get(database.recipients.doc(id)), orgId);
}

export function readRecipients({database}: Dependencies, transaction: Transaction, orgId: string, ids: string[]) {
  return readOwnedDocuments(transaction, database.recipients, orgId, ids);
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

/** Throws when another recipient, archived or not, has the same address. The caller holds the `recipientEmails` lock. */
export async function assertEmailUnused({database}: Dependencies, recipient: Recipient) {
  const query = database.recipients.where('orgId', '==', recipient.orgId).where('email', '==', recipient.email);
  const {docs} = await query.limit(2).get();
  const owner = docs.find(snapshot => snapshot.id !== recipient.id)?.data();
  if (owner) {
    throw new AppError('email_in_use', `Recipient ${owner.id} already has the e-mail address`, {
      name: owner.name,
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
  if (pickupPerson.archived) {
    throw new AppError('recipient_archived', `Pickup person ${pickupPerson.id} is archived`, {name: pickupPerson.name});
  }
}
