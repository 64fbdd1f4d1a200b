import type {Item} from '@postnook/domain/items/item';
import {
  EXPECTED_PICKUP_LIFETIME_MS,
  expectedPickupSchema,
  type ExpectedPickup,
} from '@postnook/domain/pickups/expectedPickup';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {difference, uniq} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {deleteAtSchema, getCollection, getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';

const storedPickupSchema = expectedPickupSchema.extend({deleteAt: deleteAtSchema});

function getReference({database}: Dependencies, recipientId: string) {
  return getCollection(database.firestore, 'expectedPickups', storedPickupSchema).doc(recipientId);
}

/** Puts the recipient under "On their way" until an hour after `createdAt`. Returns false when that hour has passed. */
export async function saveExpectedPickup(
  dependencies: Dependencies,
  {id, orgId}: Recipient,
  items: Item[],
  createdAt: number,
) {
  const expiresAt = createdAt + EXPECTED_PICKUP_LIFETIME_MS;
  if (expiresAt <= dependencies.getTime()) return false;
  const mailroomIds = uniq(items.filter(item => !item.transfer).map(item => item.mailroomId));
  await getReference(dependencies, id).set({
    id,
    orgId,
    mailroomIds,
    createdAt,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });
  return true;
}

export function deleteExpectedPickup(dependencies: Dependencies, transaction: Transaction, recipientId: string): void {
  transaction.delete(getReference(dependencies, recipientId));
}

export async function readExpectedPickups(
  dependencies: Dependencies,
  transaction: Transaction,
  recipientIds: string[],
): Promise<ExpectedPickup[]> {
  return getReadableDocuments(await transaction.getAll(...recipientIds.map(id => getReference(dependencies, id))));
}

/** Ends the entry in `visitedMailroomIds`. The recipient's other mailrooms still expect them. */
export function endExpectedPickup(
  dependencies: Dependencies,
  transaction: Transaction,
  pickup: ExpectedPickup,
  visitedMailroomIds: string[],
): void {
  const mailroomIds = difference(pickup.mailroomIds, visitedMailroomIds);
  if (mailroomIds.length === 0) deleteExpectedPickup(dependencies, transaction, pickup.id);
  else transaction.update(getReference(dependencies, pickup.id), {mailroomIds});
}
