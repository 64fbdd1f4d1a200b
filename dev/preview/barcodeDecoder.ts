import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera uses the global `BarcodeDetector`. Without one, it downloads this decoder from a CDN. */
export function installBarcodeDecoder(): void {
  prepareZXingModule({overrides: {locateFile: () => decoderUrl}});
  Object.assign(globalThis, {BarcodeDetector});
}
