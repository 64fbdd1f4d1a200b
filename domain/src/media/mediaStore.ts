export const MAX_MEDIA_BYTES = 900_000;
export const MAX_IMAGE_PIXELS = 25_000_000;
export const PHOTO_LONG_EDGE_PIXELS = 1600;

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png'] as const;
export type ImageMimeType = (typeof IMAGE_MIME_TYPES)[number];

/** The app's access to photos and signatures. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array, mime: ImageMimeType): Promise<void>;
  /** Returns a URI that an image component can show. */
  url(key: string): Promise<string>;
}

/** A client-supplied key cannot contain an underscore, so it never collides with a thumbnail's. */
export function getThumbnailKey(key: string): string {
  return `${key}_thumbnail`;
}
