import type {Item} from '@postnook/domain/items/item';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import type {Dependencies} from '../../shared/dependencies';

/** Returns the item's thumbnail as a `data:` URL, because media has no public URL. */
export async function readThumbnailUrl({mediaStore}: Dependencies, {orgId, photoKey}: Item): Promise<string | null> {
  const thumbnail = photoKey ? await mediaStore.getMedia(orgId, getThumbnailKey(photoKey)) : null;
  return thumbnail && `data:${thumbnail.mime};base64,${thumbnail.bytes.toString('base64')}`;
}
