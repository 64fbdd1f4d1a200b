import {MAX_IMAGE_PIXELS, MAX_MEDIA_BYTES, type ImageMimeType} from '@postnook/domain/media/mediaStore';
import {getCropBox, type PhotoFraming} from '@postnook/domain/media/photoFraming';
import {AppError} from '@postnook/domain/shared/errors';
import sharp, {type Sharp} from 'sharp';
import type {Media} from './serverMediaStore';

const THUMBNAIL_EDGE_PIXELS = 192;
const MIME_BY_FORMAT: Record<string, ImageMimeType> = {jpeg: 'image/jpeg', png: 'image/png'};

// No image is processed twice, so libvips' cache would only keep decoded photos in memory.
sharp.cache(false);

export function rejectUndecodableImage(error: unknown): never {
  throw new AppError('not_an_image', `The bytes do not decode as an image: ${String(error)}`);
}

/** Checks the header of `bytes` without decoding the pixels, and returns the image's real type. */
export async function inspectImage(bytes: Buffer, maxPixelCount: number): Promise<ImageMimeType> {
  if (bytes.length === 0) rejectUndecodableImage('the file is empty');
  const {format, width, height} = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(rejectUndecodableImage);
  const mime = MIME_BY_FORMAT[format];
  if (!mime) throw new AppError('not_an_image', `Image format ${format} is not JPEG or PNG`);
  if (width * height > maxPixelCount) {
    throw new AppError('image_too_large', `Image of ${width}x${height} exceeds ${maxPixelCount} pixels`);
  }
  return mime;
}

/** Like `inspectImage`, with the limits MAX_IMAGE_PIXELS and MAX_MEDIA_BYTES. */
export async function inspectUpload(bytes: Buffer): Promise<ImageMimeType> {
  if (bytes.length > MAX_MEDIA_BYTES) {
    throw new AppError('image_too_large', `Image of ${bytes.length} bytes exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
  return inspectImage(bytes, MAX_IMAGE_PIXELS);
}

async function renderThumbnail(pipeline: Sharp): Promise<Media> {
  const bytes = await pipeline
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS)
    .flatten({background: 'white'})
    .jpeg({quality: 70})
    .toBuffer()
    .catch(rejectUndecodableImage);
  return {bytes, mime: 'image/jpeg'};
}

/** Validates an upload and returns it with a thumbnail of its middle. */
export async function prepareUpload(bytes: Buffer): Promise<{media: Media; thumbnail: Media}> {
  const mime = await inspectUpload(bytes);
  return {media: {bytes, mime}, thumbnail: await renderThumbnail(sharp(bytes, {autoOrient: true}))};
}

/** Returns an upright thumbnail of the focus of `framing`. */
export async function renderFramedThumbnail(photo: Buffer, framing: PhotoFraming): Promise<Media> {
  const pipeline = sharp(photo, {autoOrient: true});
  const {autoOrient: size} = await pipeline.metadata();
  const [width, height] = framing.rotationDegrees % 180 === 0 ? [size.width, size.height] : [size.height, size.width];
  const box = getCropBox(framing, 1);
  return renderThumbnail(
    pipeline.rotate(framing.rotationDegrees).extract({
      left: Math.floor(box.left * width),
      top: Math.floor(box.top * height),
      width: Math.floor(box.width * width),
      height: Math.floor(box.height * height),
    }),
  );
}
