import type {PhotoFraming} from '@postnook/domain/media/photoFraming';
import type {Dependencies} from '../shared/dependencies';
import {renderFramedThumbnail} from './image';

/** Replaces the thumbnail of the photo at `key` with its upright focus. A failure is logged and keeps the old one. */
export async function saveFramedThumbnail(
  {mediaStore, logger}: Dependencies,
  key: string,
  photo: Buffer,
  framing: PhotoFraming,
): Promise<void> {
  try {
    await mediaStore.replaceThumbnail(key, await renderFramedThumbnail(photo, framing));
  } catch (error) {
    logger.warn('The framed thumbnail was not saved', {key, error: String(error)});
  }
}
