import type {Item} from '@postnook/domain/items/item';
import {EXPECTED_PICKUP_LIFETIME_MS, expectedPickupSchema} from '@postnook/domain/pickups/expectedPickup';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {uniq} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {deleteAtSchema, getCollection} from '../shared/collection';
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
  const mailroomIds = uniq(items.map(item => item.mailroomId));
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
