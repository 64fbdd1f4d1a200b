import type {ImageMimeType} from '@postnook/domain/media/mediaStore';

export interface Media {
  bytes: Buffer;
  mime: ImageMimeType;
}

/** The server's access to stored images. Another organisation's key is a `not_found` error. */
export interface ServerMediaStore {
  /** Stores `media` and its thumbnail. A key is written once: a repeated call changes nothing. */
  putMedia(orgId: string, key: string, media: Media, thumbnail: Media): Promise<void>;
  /** Also reads a thumbnail, by `getThumbnailKey(key)`. Returns `null` when nothing is stored under `key`. */
  getMedia(orgId: string, key: string): Promise<Media | null>;
  /** Deletes the image and its thumbnail. */
  deleteMedia(orgId: string, key: string): Promise<void>;
}
