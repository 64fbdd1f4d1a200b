import {loadBarcodeReader} from './barcodes/readBarcodes';
import {readLabel} from './fields/parseLabel';
import {decodePhoto} from './image/grayImage';
import type {LabelExtractor} from './labelExtractor';
import {bindAbortSignal, loadOcrModels} from './ocr/models';
import {scanLabel} from './scanLabel';

const loadEngines = () => Promise.all([loadOcrModels(), loadBarcodeReader()]);

/** Returns the production extractor. It loads its models with the first photo, so other functions never pay for them. */
export function createOcrLabelExtractor(): LabelExtractor {
  let engines: ReturnType<typeof loadEngines> | undefined;
  return {
    async extractLabel(photo, signal) {
      signal.throwIfAborted();
      const image = await decodePhoto(photo);
      engines ??= loadEngines().catch(error => {
        engines = undefined;
        throw error;
      });
      const [models, barcodeReader] = await engines;
      return readLabel(await scanLabel(bindAbortSignal(models, signal), barcodeReader, image));
    },
  };
}
