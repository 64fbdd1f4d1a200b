import {isDamagePhotoKey} from '@postnook/domain/intake/damagePhotos';
import type {Item} from '@postnook/domain/items/item';
import {AppError} from '@postnook/domain/shared/errors';
import {difference} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {requireMedia} from '../media/requireMedia';
import type {Dependencies} from '../shared/dependencies';

/**
 * Returns the field that gives `item` the photos `requestedKeys`, or no field when it has them already. An item that
 * is not damaged has none. Throws when a new key is not an upload for this item.
 */
export async function getDamagePhotoFields(
  {mediaStore}: Dependencies,
  {id, orgId, isDamaged, damagePhotoKeys: storedKeys}: Item,
  requestedKeys: string[] | null | undefined,
): Promise<Partial<Item>> {
  const keys = isDamaged ? [...new Set(requestedKeys ?? storedKeys)] : [];
  const addedKeys = difference(keys, storedKeys);
  for (const key of addedKeys) {
    if (!isDamagePhotoKey(key, id)) throw new AppError('invalid_request', `Media ${key} is not for item ${id}`);
    await requireMedia(mediaStore, orgId, key);
  }
  return addedKeys.length > 0 || keys.length < storedKeys.length ? {damagePhotoKeys: keys} : {};
}

/** Claims the photos that the item has gained, and deletes those that it has lost. */
export function writeDamagePhotos({mediaStore}: Dependencies, transaction: Transaction, before: Item, after: Item) {
  for (const key of difference(after.damagePhotoKeys, before.damagePhotoKeys)) mediaStore.claimMedia(transaction, key);
  for (const key of difference(before.damagePhotoKeys, after.damagePhotoKeys))
    mediaStore.releaseMedia(transaction, key);
}
