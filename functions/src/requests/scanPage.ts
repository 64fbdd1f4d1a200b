import {PHOTO_LONG_EDGE_PIXELS} from '@postnook/domain/media/mediaStore';
import {MAX_SCAN_PAGE_BYTES} from '@postnook/domain/requests/scanLimits';
import {AppError} from '@postnook/domain/shared/errors';
import sharp from 'sharp';
import {inspectUpload, rejectUndecodableImage} from '../media/image';
import {requireMedia} from '../media/requireMedia';
import type {ServerMediaStore} from '../media/serverMediaStore';

/** Tried in order until the page fits. Quality is lowered before resolution, which small print needs more. */
const ENCODINGS = [
  ...[80, 65, 50, 35].map(quality => ({quality, edgePixels: PHOTO_LONG_EDGE_PIXELS})),
  ...[1300, 1000].map(edgePixels => ({quality: 35, edgePixels})),
];

/** Returns `photo` as an upright JPEG of at most MAX_SCAN_PAGE_BYTES, without its metadata. */
export async function compressScanPage(photo: Buffer): Promise<Buffer> {
  await inspectUpload(photo);
  for (const {quality, edgePixels} of ENCODINGS) {
    const jpeg = await sharp(photo, {autoOrient: true})
      .resize(edgePixels, edgePixels, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality})
      .toBuffer()
      .catch(rejectUndecodableImage);
    if (jpeg.length <= MAX_SCAN_PAGE_BYTES) return jpeg;
  }
  throw new AppError('image_too_large', `The page exceeds ${MAX_SCAN_PAGE_BYTES} bytes in the smallest encoding`);
}

/** Throws unless the organisation has an image under `key` that a scan's PDF can hold. */
export async function requireScanPage(mediaStore: ServerMediaStore, orgId: string, key: string): Promise<void> {
  const {mime, bytes} = await requireMedia(mediaStore, orgId, key);
  if (mime !== 'image/jpeg' || bytes.length > MAX_SCAN_PAGE_BYTES) {
    throw new AppError('invalid_request', `Media ${key} is not a JPEG of at most ${MAX_SCAN_PAGE_BYTES} bytes`, {
      problem: 'Retake the page',
    });
  }
}
