import type {Barcode, BarcodeReader} from './barcodes/readBarcodes';
import {hasTrackingBarcode} from './fields/shipmentFields';
import type {GrayImage} from './image/grayImage';
import {createTextLine, type TextLine} from './layout/textLine';
import {detectText} from './ocr/detectText';
import type {OcrModels} from './ocr/models';
import {groupByAxis, orientGroup} from './ocr/orientText';
import {recognizeText} from './ocr/recognizeText';

async function findTextLines(models: OcrModels, image: GrayImage): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const [groupIndex, group] of groupByAxis(await detectText(models.detector, image)).entries()) {
    const {angle, strips} = await orientGroup(models, image, group);
    lines.push(...strips.map(strip => createTextLine(strip, angle, groupIndex)));
  }
  return lines;
}

async function findBarcodes(reader: BarcodeReader, image: GrayImage, textAngle: number): Promise<Barcode[]> {
  const barcodes = await reader.scanWholeImage(image);
  return hasTrackingBarcode(barcodes) ? barcodes : [...barcodes, ...(await reader.scanAlong(image, textAngle))];
}

/** Returns the text lines and the barcodes of a photo. */
export async function scanLabel(models: OcrModels, reader: BarcodeReader, image: GrayImage) {
  const lines = await findTextLines(models, image);
  const barcodes = await findBarcodes(reader, image, lines[0]?.strips[0]?.angle ?? 0);
  for (const line of lines)
    for (const strip of line.strips) Object.assign(line, await recognizeText(models, image, strip));
  return {lines, barcodes};
}
