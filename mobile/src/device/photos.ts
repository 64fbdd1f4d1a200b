import {MAX_MEDIA_BYTES, PHOTO_LONG_EDGE_PIXELS} from '@postnook/domain/media/mediaStore';
import {AppError} from '@postnook/domain/shared/errors';
import {toByteArray} from 'base64-js';
import {scanFromURLAsync} from 'expo-camera';
import {ImageManipulator, SaveFormat, type ImageRef, type SaveOptions} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import type {Photos} from '@app/services/services';
import {LABEL_BARCODE_TYPES} from '@app/utils/barcodeTypes';

/** Tried in order until the photo fits the upload limit. */
const JPEG_QUALITIES = [0.8, 0.6, 0.4];

/** Returns the image with its long edge at `longEdgePixels` or less. The caller releases it. */
async function renderWithinSize(uri: string, longEdgePixels: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const {width, height} = original;
    if (Math.max(width, height) <= longEdgePixels) return original;
    original.release();
    return await context.resize(width > height ? {width: longEdgePixels} : {height: longEdgePixels}).renderAsync();
  } catch (error) {
    throw new AppError('not_an_image', `The file does not decode as an image: ${String(error)}`);
  } finally {
    context.release();
  }
}

/** `deleteTemporaryFile` removes the copies that the camera, the picker and the encoder leave in the cache. */
export function createPhotos(deleteTemporaryFile: (uri: string) => void): Photos {
  async function shrinkImage(uri: string, longEdgePixels: number, encodings: SaveOptions[]): Promise<Uint8Array> {
    const image = await renderWithinSize(uri, longEdgePixels).finally(() => deleteTemporaryFile(uri));
    try {
      for (const encoding of encodings) {
        const saved = await image.saveAsync({...encoding, base64: true}).catch((error: unknown) => {
          throw new AppError('storage_full', `The shrunk image could not be saved: ${String(error)}`);
        });
        deleteTemporaryFile(saved.uri);
        const bytes = toByteArray(saved.base64 ?? '');
        if (bytes.length <= MAX_MEDIA_BYTES) return bytes;
      }
      throw new AppError('image_too_large', `The image exceeds ${MAX_MEDIA_BYTES} bytes at the lowest quality`);
    } finally {
      image.release();
    }
  }

  return {
    async pickPhotos(maxCount) {
      const {assets} = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return assets?.map(asset => asset.uri) ?? [];
    },
    shrinkPhoto: uri =>
      shrinkImage(
        uri,
        PHOTO_LONG_EDGE_PIXELS,
        JPEG_QUALITIES.map(compress => ({format: SaveFormat.JPEG, compress})),
      ),
    shrinkLogo: (uri, longEdgePixels) => shrinkImage(uri, longEdgePixels, [{format: SaveFormat.PNG}]),
    async readBarcodes(uri) {
      const barcodes = await scanFromURLAsync(uri, LABEL_BARCODE_TYPES).finally(() => deleteTemporaryFile(uri));
      return barcodes.map(barcode => barcode.data);
    },
  };
}
