import {readFile} from 'node:fs/promises';
import type {ReaderOptions, ReadInputBarcodeFormat} from 'zxing-wasm/reader';
import type {GrayImage} from '../image/grayImage';
import {getCoveringStrip, getStripPoint, sampleStrip, type Point} from '../image/strip';
import {requirePackage} from '../packageFiles';

const LINEAR_FORMATS: ReadInputBarcodeFormat[] = ['Code128', 'Code39', 'ITF'];
const MATRIX_FORMATS: ReadInputBarcodeFormat[] = ['DataMatrix', 'QRCode'];
const SCAN_LINE_COUNT = 160;
/** Samples a photo pixel along a scan line. The thinnest bars are about two pixels wide. */
const SCAN_OVERSAMPLING = 2;

export interface Barcode {
  payload: string;
  center: Point;
  /** False for a matrix barcode, which usually holds several fields or a link. */
  isLinear: boolean;
}

export interface BarcodeReader {
  /** Returns the linear barcodes that run in the direction `angle`, however much they are tilted in the photo. */
  scanAlong(image: GrayImage, angle: number): Promise<Barcode[]>;
  /** Returns the matrix barcodes, and the linear ones that are nearly horizontal or vertical. */
  scanWholeImage(image: GrayImage): Promise<Barcode[]>;
}

/** Encodes `image` as a binary PGM file, the one format that zxing-wasm takes at one byte a pixel. */
function encodePgm({pixels, width, height}: GrayImage): Uint8Array {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
}

export async function loadBarcodeReader(): Promise<BarcodeReader> {
  const {prepareZXingModule, readBarcodes} = await import('zxing-wasm/reader');
  // Without `wasmBinary` the package downloads its WebAssembly from a CDN.
  const wasmFile = await readFile(requirePackage.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({overrides: {wasmBinary: new Uint8Array(wasmFile).buffer}, fireImmediately: true});

  const scanImage = async (image: GrayImage, options: ReaderOptions) => {
    const results = await readBarcodes(encodePgm(image), {tryInvert: false, textMode: 'Plain', ...options});
    return results.map(({text, symbology, position: {topLeft, bottomRight}}) => ({
      payload: text,
      isLinear: LINEAR_FORMATS.some(format => format === symbology),
      center: {x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2},
    }));
  };
  return {
    async scanAlong(image, angle) {
      const strip = getCoveringStrip(image, angle);
      const scanLines = sampleStrip(image, strip, Math.round(strip.length * SCAN_OVERSAMPLING), SCAN_LINE_COUNT);
      const barcodes = await scanImage(scanLines, {formats: LINEAR_FORMATS, tryRotate: false, tryDownscale: false});
      return barcodes.map(({center, ...barcode}) => ({
        ...barcode,
        center: getStripPoint(strip, center.x / scanLines.width, center.y / scanLines.height),
      }));
    },
    scanWholeImage: image => scanImage(image, {formats: [...LINEAR_FORMATS, ...MATRIX_FORMATS]}),
  };
}
