export const MAX_DAMAGE_PHOTO_COUNT = 3;

/** The key starts with the item's id, so that an item can never claim, and later delete, another item's photo. */
export function getDamagePhotoKey(itemId: string, photoId: string): string {
  return `${itemId}-damage-${photoId}`;
}

export function isDamagePhotoKey(key: string, itemId: string): boolean {
  return key.startsWith(getDamagePhotoKey(itemId, ''));
}
