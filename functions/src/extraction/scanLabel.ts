import type {Barcode, BarcodeReader} from './barcodes/readBarcodes';
import {findAddresses} from './fields/parseLabel';
import {hasTrackingBarcode} from './fields/shipmentFields';
import type {GrayImage} from './image/grayImage';
import {selectParagraphLines} from './layout/paragraphs';
import type {TextLine} from './layout/textLine';
import {chooseReading} from './ocr/chooseReading';
import type {DecodedText} from './ocr/decodeText';
import {findTextLines} from './ocr/findTextLines';
import type {OcrModels} from './ocr/models';
import {DEFAULT_VIEW, recognizeText, type LineView} from './ocr/recognizeText';

/** A label has about 40 lines. The limit bounds the time spent on a photo of a full page. */
const MAX_LINE_COUNT = 120;
/** A line of an address is read again, in the next view, while its confidence is below these. */
const MIN_ADDRESSEE_CONFIDENCE = 0.95;
const MIN_SENDER_CONFIDENCE = 0.85;
const FURTHER_VIEWS: LineView[] = [
  {heightScale: 1.1, widthScale: 1.25, slant: 0},
  {heightScale: 1.35, widthScale: 1, slant: 0.2},
  {heightScale: 1, widthScale: 0.7, slant: 0},
];

export interface LabelScan {
  /** Every line that was located. Those that no field needs are left unread, with empty text. */
  lines: TextLine[];
  barcodes: Barcode[];
}

async function findBarcodes(reader: BarcodeReader, image: GrayImage, textAngle: number): Promise<Barcode[]> {
  const barcodes = await reader.scanWholeImage(image);
  return hasTrackingBarcode(barcodes) ? barcodes : [...barcodes, ...(await reader.scanAlong(image, textAngle))];
}

/** Finds the text and the barcodes of a photo. Recognition takes most of the time, so it reads only what it needs. */
export async function scanLabel(models: OcrModels, reader: BarcodeReader, image: GrayImage): Promise<LabelScan> {
  const lines = (await findTextLines(models, image)).slice(0, MAX_LINE_COUNT);
  const barcodes = await findBarcodes(reader, image, lines[0]?.strips[0]?.angle ?? 0);

  const decodingsByLine = new Map<TextLine, DecodedText[]>();
  const readLine = async (line: TextLine, view: LineView) => {
    const decodings = decodingsByLine.get(line) ?? [];
    for (const strip of line.strips) decodings.push(await recognizeText(models, image, strip, view));
    decodingsByLine.set(line, decodings);
    Object.assign(line, chooseReading(decodings));
  };
  const rereadLines = async (addressLines: TextLine[], minConfidence: number) => {
    const strips = addressLines.flatMap(line => line.strips);
    for (const line of lines.filter(line => line.strips.some(strip => strips.includes(strip)))) {
      for (const view of FURTHER_VIEWS) if (line.confidence < minConfidence) await readLine(line, view);
    }
  };

  for (const line of selectParagraphLines(lines)) await readLine(line, DEFAULT_VIEW);
  if (!hasTrackingBarcode(barcodes) || !findAddresses(lines, barcodes).addressee) {
    for (const line of lines) if (!decodingsByLine.has(line)) await readLine(line, DEFAULT_VIEW);
  }
  const {addressee, sender} = findAddresses(lines, barcodes);
  await rereadLines(addressee?.lines ?? [], MIN_ADDRESSEE_CONFIDENCE);
  await rereadLines(sender?.lines ?? [], MIN_SENDER_CONFIDENCE);
  return {lines, barcodes};
}
