import {hasTrackingBarcode} from '../fields/shipmentFields';
import {openImage, renderImage, type GrayImage} from '../image/grayImage';
import {getBoundingBox, type Strip} from '../image/strip';
import type {Barcode, BarcodeReader} from './readBarcodes';

const ENLARGED_EDGE_PIXELS = 2000;
/** Below the minimum, the bars were wide enough already. Above the maximum, interpolation recovers nothing more. */
const MIN_ENLARGEMENT = 1.6;
const MAX_ENLARGEMENT = 4;

/** Scans the whole image, and then along `textAngle` unless that gave a tracking number. */
export async function findBarcodes(reader: BarcodeReader, image: GrayImage, textAngle: number): Promise<Barcode[]> {
  const barcodes = await reader.scanWholeImage(image);
  return hasTrackingBarcode(barcodes) ? barcodes : [...barcodes, ...(await reader.scanAlong(image, textAngle))];
}

/** Enlarges a small `labelRegion` and scans it: the decoder cannot measure bars that are about one pixel wide. */
export async function findSmallBarcodes(
  reader: BarcodeReader,
  image: GrayImage,
  labelRegion: Strip,
): Promise<Barcode[]> {
  const box = getBoundingBox(labelRegion, image);
  const scale = Math.min(MAX_ENLARGEMENT, ENLARGED_EDGE_PIXELS / Math.max(box.width, box.height));
  if (scale < MIN_ENLARGEMENT) return [];
  const enlargedImage = await renderImage(
    openImage(image)
      .extract(box)
      .resize({width: Math.round(box.width * scale)}),
  );
  const barcodes = await findBarcodes(reader, enlargedImage, labelRegion.angle);
  return barcodes.map(({center, ...barcode}) => ({
    ...barcode,
    center: {x: box.left + center.x / scale, y: box.top + center.y / scale},
  }));
}
