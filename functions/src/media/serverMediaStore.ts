import type {ImageMimeType} from '@postnook/domain/media/mediaStore';
import type {Transaction} from 'firebase-admin/firestore';

export interface Media {
  bytes: Buffer;
  mime: ImageMimeType;
}

/** The server's access to stored images. Another organisation's key is a `not_found` error. */
export interface ServerMediaStore {
  /**
   * Stores `media` and its thumbnail, which expire unless they are claimed. A key's bytes are written once: a repeated
   * call only postpones the expiry.
   */
  putMedia(orgId: string, key: string, media: Media, thumbnail: Media): Promise<void>;
  /**
   * Cancels the expiry, in the transaction that stores the first reference to the image. It only writes, so the caller
   * checks the key's organisation beforehand. The transaction fails when the image no longer exists.
   */
  claimMedia(transaction: Transaction, key: string): void;
  /** Deletes the image in the transaction that removes the last reference to it. It only writes, as `claimMedia` does. */
  releaseMedia(transaction: Transaction, key: string): void;
  /** Overwrites the thumbnail of `key`, whose organisation the caller has checked. Rejects when there is none. */
  replaceThumbnail(key: string, thumbnail: Media): Promise<void>;
  /** Also reads a thumbnail, by `getThumbnailKey(key)`. Returns `null` when nothing is stored under `key`. */
  getMedia(orgId: string, key: string): Promise<Media | null>;
  /** Deletes the image and its thumbnail. */
  deleteMedia(orgId: string, key: string): Promise<void>;
}
