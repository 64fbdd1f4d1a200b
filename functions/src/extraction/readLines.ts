import type {LabelFields} from '@postnook/domain/labels/labelFields';
import {difference} from 'es-toolkit';
import pMap from 'p-map';
import {locateAddresses, parseLabel} from './fields/parseLabel';
import {hasTrackingBarcode} from './fields/shipmentFields';
import type {GrayImage} from './image/grayImage';
import {getAspectRatio} from './image/strip';
import type {LabelScan} from './labelScan';
import {selectParagraphLines} from './layout/paragraphs';
import type {TextLine} from './layout/textLine';
import {chooseReading, isSameText} from './ocr/chooseReading';
import type {DecodedText} from './ocr/decodeText';
import {LINE_CONCURRENCY, type OcrModels} from './ocr/models';
import {DRAFT_VIEW, recognizeText, type LineView} from './ocr/recognizeText';
import {countDigits} from './patterns/addressLines';

/** A line that matters is read again, in the next view, while its confidence is below these. */
const MIN_ADDRESSEE_CONFIDENCE = 0.93;
const MIN_OTHER_CONFIDENCE = 0.85;
/** Applies instead once a view has confirmed the draft's text. */
const MIN_CONFIRMED_CONFIDENCE = 0.8;
const FURTHER_VIEWS: LineView[] = [
  {heightPixels: 48, heightScale: 1.15, widthScale: 0.9, slant: 0},
  {heightPixels: 48, heightScale: 1.1, widthScale: 1.25, slant: 0},
  {heightPixels: 48, heightScale: 1.35, widthScale: 1, slant: 0.2},
  {heightPixels: 48, heightScale: 1, widthScale: 0.7, slant: 0},
];
const MIN_TRACKING_DIGIT_COUNT = 8;
/** Bounds the time spent on a dense page, where any line could be the name. The tallest lines come first. */
const MAX_REREAD_LINE_COUNT = 12;

const hasBothNames = (fields: LabelFields) =>
  Boolean(fields.recipientNameRaw && (fields.senderName ?? fields.retailer));

const getLength = ({strips}: TextLine) => Math.max(...strips.map(getAspectRatio));

/** Returns `unreadScan` with the text of its lines. Recognition is the slowest stage, so it reads only what it needs. */
export async function readLines(models: OcrModels, image: GrayImage, unreadScan: LabelScan): Promise<LabelScan> {
  const {lines, barcodes} = unreadScan;
  const decodingsByLine = new Map<TextLine, DecodedText[]>(lines.map(line => [line, []]));
  const getDecodings = (line: TextLine) => decodingsByLine.get(line) ?? [];
  const getReading = (line: TextLine) => chooseReading(getDecodings(line));
  const getScan = () => ({...unreadScan, lines: lines.map(line => ({...line, ...getReading(line)}))});

  const readLine = async (line: TextLine, view: LineView) => {
    for (const strip of line.strips) getDecodings(line).push(await recognizeText(models, image, strip, view));
  };
  const rereadLine = async (line: TextLine, minConfidence: number, views: LineView[]) => {
    const draft = getReading(line);
    if (draft.confidence >= minConfidence) return;
    // The draft is less accurate than the other views, so it only confirms them and does not vote.
    decodingsByLine.set(line, []);
    for (const view of views) {
      await readLine(line, view);
      const {text, confidence} = getReading(line);
      if (confidence >= (isSameText(text, draft.text) ? MIN_CONFIRMED_CONFIDENCE : minConfidence)) return;
    }
  };
  /** The longest lines go first, so that the workers finish together. */
  const forEachLine = (selectedLines: TextLine[], handleLine: (line: TextLine) => Promise<void>) =>
    pMap(
      selectedLines.toSorted((left, right) => getLength(right) - getLength(left)),
      handleLine,
      {concurrency: LINE_CONCURRENCY},
    );
  /** The parser joins fragments into new lines, which keep the strips of their parts. */
  const findParts = (joinedLines: TextLine[]) => {
    const strips = new Set(joinedLines.flatMap(line => line.strips));
    return lines.filter(line => line.strips.some(strip => strips.has(strip)));
  };

  const paragraphLines = selectParagraphLines(lines);
  await forEachLine(paragraphLines, line => readLine(line, DRAFT_VIEW));
  const hasBarcode = hasTrackingBarcode(barcodes);
  const paragraphScan = getScan();
  if (!hasBarcode || !locateAddresses(paragraphScan).isAddresseeSettled || !hasBothNames(parseLabel(paragraphScan))) {
    await forEachLine(difference(lines, paragraphLines), line => readLine(line, DRAFT_VIEW));
  }

  const addresses = locateAddresses(getScan());
  const addresseeLines = findParts(addresses.addresseeLines);
  const addressLines = findParts([...addresses.addresseeLines, ...addresses.senderLines]);
  const otherLines = difference(lines, addressLines).filter(line => {
    const {text} = getReading(line);
    const mayBeName = !addresses.isAddresseeSettled && /\p{L}{3}/u.test(text);
    return mayBeName || (!hasBarcode && countDigits(text) >= MIN_TRACKING_DIGIT_COUNT);
  });
  otherLines.sort((left, right) => right.height - left.height);
  await forEachLine([...addressLines, ...otherLines.slice(0, MAX_REREAD_LINE_COUNT)], line =>
    rereadLine(
      line,
      addresseeLines.includes(line) ? MIN_ADDRESSEE_CONFIDENCE : MIN_OTHER_CONFIDENCE,
      addressLines.includes(line) ? FURTHER_VIEWS : FURTHER_VIEWS.slice(0, 1),
    ),
  );
  return getScan();
}
