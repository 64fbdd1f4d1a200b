import sharp, {type Sharp} from 'sharp';
import {inspectImage, rejectUndecodableImage} from '../../media/image';

const MAX_EDGE_PIXELS = 2400;
/** Uploads are far smaller. This admits the camera's own files, which `labels:extract` is given. */
const MAX_PHOTO_PIXELS = 25_000_000;

export interface GrayImage {
  /** One byte a pixel, row by row. */
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function openImage({pixels, width, height}: GrayImage): Sharp {
  return sharp(pixels, {raw: {width, height, channels: 1}});
}

export async function renderImage(pipeline: Sharp): Promise<GrayImage> {
  const {data, info} = await pipeline.toColourspace('b-w').raw().toBuffer({resolveWithObject: true});
  return {pixels: data, width: info.width, height: info.height};
}

/** Decodes a JPEG or PNG, applying its EXIF orientation. Rejects a corrupt or oversized image with an `AppError`. */
export async function decodePhoto(photo: Buffer): Promise<GrayImage> {
  await inspectImage(photo, MAX_PHOTO_PIXELS);
  const pipeline = sharp(photo, {autoOrient: true})
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'});
  return renderImage(pipeline).catch(rejectUndecodableImage);
}
