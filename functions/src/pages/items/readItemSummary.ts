import type {Item} from '@postnook/domain/items/item';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {compact} from 'es-toolkit';
import type {Dependencies} from '../../shared/dependencies';
import type {ItemSummaryProps} from '../components/ItemSummary';

/** Returns the photo's thumbnail as a `data:` URL, because media has no public URL. */
async function readThumbnailUrl({mediaStore}: Dependencies, orgId: string, photoKey: string): Promise<string | null> {
  const thumbnail = await mediaStore.getMedia(orgId, getThumbnailKey(photoKey));
  return thumbnail && `data:${thumbnail.mime};base64,${thumbnail.bytes.toString('base64')}`;
}

export async function readItemSummary(
  dependencies: Dependencies,
  item: Item,
  timeZone: string,
): Promise<ItemSummaryProps> {
  const {orgId, photoKey, damagePhotoKeys} = item;
  const [thumbnailUrl, damagePhotoUrls] = await Promise.all([
    photoKey ? readThumbnailUrl(dependencies, orgId, photoKey) : null,
    Promise.all(damagePhotoKeys.map(key => readThumbnailUrl(dependencies, orgId, key))),
  ]);
  return {item, timeZone, thumbnailUrl, damagePhotoUrls: compact(damagePhotoUrls)};
}
