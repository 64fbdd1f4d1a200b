import {randomUUID} from 'node:crypto';
import {buildItem, type Item} from '@postnook/domain/items/item';
import {storeItem} from '@postnook/functions/items/itemWriter';
import type {Dependencies} from '@postnook/functions/shared/dependencies';

/** Stores inbound items in one commit, because hundreds of separate writes can time out on a busy emulator. */
export async function addItemsInBatch({database, getTime}: Dependencies, orgId: string, items: Partial<Item>[]) {
  const batch = database.firestore.batch();
  const defaults = {orgId, direction: 'inbound', createdBy: 'fixture', receivedAt: getTime()} as const;
  for (const fields of items) {
    storeItem(database, batch, buildItem({id: randomUUID(), ...defaults, ...fields}));
  }
  await batch.commit();
}
