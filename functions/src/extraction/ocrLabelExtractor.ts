import path from 'node:path';
import {loadBarcodeReader} from './barcodes/readBarcodes';
import {readLabel} from './fields/parseLabel';
import {framePhoto} from './framePhoto';
import {decodePhoto} from './image/grayImage';
import type {LabelExtractor} from './labelExtractor';
import {OCR_ASSET_DIRECTORY_NAME} from './ocr/assetNames';
import {bindAbortSignal, loadOcrModels, warmUpModels} from './ocr/models';
import {scanLabel} from './scanLabel';

const getBundledAssetDirectory = () => path.join(__dirname, OCR_ASSET_DIRECTORY_NAME);

/**
 * Returns the production extractor. It loads nothing until its first use, so other functions never pay for the models.
 * Code that runs from source, with no bundle, passes `buildOcrAssets` as `getAssetDirectory`.
 */
export function createOcrLabelExtractor(
  getAssetDirectory: () => string | Promise<string> = getBundledAssetDirectory,
): LabelExtractor {
  const loadEngines = async () => Promise.all([loadOcrModels(await getAssetDirectory()), loadBarcodeReader()]);
  let engines: ReturnType<typeof loadEngines> | undefined;
  const getEngines = () =>
    (engines ??= loadEngines().catch(error => {
      engines = undefined;
      throw error;
    }));

  return {
    async extractLabel(photo, signal) {
      signal.throwIfAborted();
      const image = await decodePhoto(photo);
      const [models, barcodeReader] = await getEngines();
      const scan = await scanLabel(bindAbortSignal(models, signal), barcodeReader, image);
      return {...readLabel(scan), framing: framePhoto(scan)};
    },
    async warmUp() {
      const [models] = await getEngines();
      await warmUpModels(models);
    },
  };
}
