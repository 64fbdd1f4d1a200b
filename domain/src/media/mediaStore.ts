export const MAX_MEDIA_BYTES = 900_000;
export const PHOTO_LONG_EDGE_PIXELS = 1600;
/** The largest image that the app sends is a square photo. Decoding needs memory in proportion to this. */
export const MAX_IMAGE_PIXELS = PHOTO_LONG_EDGE_PIXELS ** 2;

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png'] as const;
export type ImageMimeType = (typeof IMAGE_MIME_TYPES)[number];

/** The app's access to photos and signatures. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array, mime: ImageMimeType): Promise<void>;
  /** Downloads the image, and returns a URI that an image component can show. Each `revision` has a URI of its own. */
  url(key: string, revision?: string): Promise<string>;
}

/** A client-supplied key cannot contain an underscore, so it never collides with a thumbnail's. */
export function getThumbnailKey(key: string): string {
  return `${key}_thumbnail`;
}
