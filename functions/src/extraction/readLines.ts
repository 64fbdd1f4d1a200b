import type {LabelFields} from '@postnook/domain/labels/labelFields';
import {locateAddresses, parseLabel} from './fields/parseLabel';
import {hasTrackingBarcode} from './fields/shipmentFields';
import type {GrayImage} from './image/grayImage';
import type {LabelScan} from './labelScan';
import {selectParagraphLines} from './layout/paragraphs';
import type {TextLine} from './layout/textLine';
import {chooseReading} from './ocr/chooseReading';
import type {DecodedText} from './ocr/decodeText';
import type {OcrModels} from './ocr/models';
import {DEFAULT_VIEW, recognizeText, type LineView} from './ocr/recognizeText';

/** A line of an address is read again, in the next view, while its confidence is below these. */
const MIN_ADDRESSEE_CONFIDENCE = 0.93;
const MIN_SENDER_CONFIDENCE = 0.85;
const FURTHER_VIEWS: LineView[] = [
  {heightScale: 1.1, widthScale: 1.25, slant: 0},
  {heightScale: 1.35, widthScale: 1, slant: 0.2},
  {heightScale: 1, widthScale: 0.7, slant: 0},
];

const hasBothNames = (fields: LabelFields) =>
  Boolean(fields.recipientNameRaw && (fields.senderName ?? fields.retailer));

/** Returns `unreadScan` with the text of its lines. Recognition is the slowest stage, so it reads only what it needs. */
export async function readLines(models: OcrModels, image: GrayImage, unreadScan: LabelScan): Promise<LabelScan> {
  const decodingsByLine = new Map<TextLine, DecodedText[]>(unreadScan.lines.map(line => [line, []]));
  const getReading = (line: TextLine) => chooseReading(decodingsByLine.get(line) ?? []);
  const getScan = () => ({...unreadScan, lines: unreadScan.lines.map(line => ({...line, ...getReading(line)}))});

  const readLine = async (line: TextLine, view: LineView) => {
    for (const strip of line.strips) decodingsByLine.get(line)?.push(await recognizeText(models, image, strip, view));
  };
  const rereadBlock = async (blockLines: TextLine[], minConfidence: number) => {
    const blockStrips = blockLines.flatMap(line => line.strips);
    for (const line of unreadScan.lines.filter(({strips}) => strips.some(strip => blockStrips.includes(strip)))) {
      for (const view of FURTHER_VIEWS) if (getReading(line).confidence < minConfidence) await readLine(line, view);
    }
  };

  const paragraphLines = selectParagraphLines(unreadScan.lines);
  for (const line of paragraphLines) await readLine(line, DEFAULT_VIEW);
  if (!hasTrackingBarcode(unreadScan.barcodes) || !hasBothNames(parseLabel(getScan()))) {
    for (const line of unreadScan.lines) if (!paragraphLines.includes(line)) await readLine(line, DEFAULT_VIEW);
  }
  const {addresseeLines, senderLines} = locateAddresses(getScan());
  await rereadBlock(addresseeLines, MIN_ADDRESSEE_CONFIDENCE);
  await rereadBlock(senderLines, MIN_SENDER_CONFIDENCE);
  return getScan();
}
