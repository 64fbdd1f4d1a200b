import {MAX_IMAGE_PIXELS, MAX_MEDIA_BYTES, type ImageMimeType} from '@postnook/domain/media/mediaStore';
import {AppError} from '@postnook/domain/shared/errors';
import sharp from 'sharp';
import type {Media} from './serverMediaStore';

const THUMBNAIL_EDGE_PIXELS = 192;
const MIME_BY_FORMAT: Record<string, ImageMimeType> = {jpeg: 'image/jpeg', png: 'image/png'};

// No image is processed twice, so libvips' cache would only keep decoded photos in memory.
sharp.cache(false);

export function rejectUndecodableImage(error: unknown): never {
  throw new AppError('not_an_image', `The bytes do not decode as an image: ${String(error)}`);
}

/** Checks the header of `bytes` without decoding the pixels, and returns the image's real type. */
export async function inspectImage(bytes: Buffer): Promise<ImageMimeType> {
  if (bytes.length === 0) rejectUndecodableImage('the file is empty');
  const {format, width, height} = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(rejectUndecodableImage);
  const mime = MIME_BY_FORMAT[format];
  if (!mime) throw new AppError('not_an_image', `Image format ${format} is not JPEG or PNG`);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new AppError('image_too_large', `Image of ${width}x${height} exceeds ${MAX_IMAGE_PIXELS} pixels`);
  }
  return mime;
}

/** Like `inspectImage`, and also refuses more than MAX_MEDIA_BYTES. */
export async function inspectUpload(bytes: Buffer): Promise<ImageMimeType> {
  if (bytes.length > MAX_MEDIA_BYTES) {
    throw new AppError('image_too_large', `Image of ${bytes.length} bytes exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
  return inspectImage(bytes);
}

/** Validates an upload and returns it with its thumbnail. */
export async function prepareUpload(bytes: Buffer): Promise<{media: Media; thumbnail: Media}> {
  const mime = await inspectUpload(bytes);
  const thumbnailBytes = await sharp(bytes, {autoOrient: true})
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS)
    .flatten({background: 'white'})
    .jpeg({quality: 70})
    .toBuffer()
    .catch(rejectUndecodableImage);
  return {media: {bytes, mime}, thumbnail: {bytes: thumbnailBytes, mime: 'image/jpeg'}};
}
