import {BARCODE_CONFIDENCE} from '@postnook/domain/intake/phoneBarcodes';
import type {LabelFields} from '@postnook/domain/labels/labelFields';
import {getBarcodeNumber, isLeitcode, isRoutingOrProductCode} from '@postnook/domain/tracking/barcodePayloads';
import {findCertainTrackingNumbers, isDistinctive} from '@postnook/domain/tracking/findTrackingNumbers';
import {identifyTrackingNumber, type TrackingIdentification} from '@postnook/domain/tracking/identifyTrackingNumber';
import {SPECIFICITY, TRACKING_FORMATS} from '@postnook/domain/tracking/trackingFormats';
import {maxBy, uniqBy} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import type {Barcode} from '../barcodes/readBarcodes';
import type {Point} from '../image/strip';
import {findHeadedLine} from '../layout/captionedLines';
import {getCenter, type TextLine} from '../layout/textLine';
import {compactText, countDigits} from '../patterns/addressLines';
import {findNamedCarrier, OTHER_NUMBER_CAPTION, TRACKING_CAPTION} from '../patterns/carriers';
import {restoreDigits} from '../patterns/confusions';

const MIN_DIGIT_COUNT = 6;
const MAX_WORD_COUNT = 14;
/** A shorter code that is not both encoded and printed is more likely a route or a bin. */
const MIN_UNCONFIRMED_LENGTH = 10;
const MIN_UNCHECKED_TEXT_CONFIDENCE = 0.9;

/** A listed format adds its specificity to the rank, so a waybill number under its caption outranks a piece id's barcode. */
const SOURCES = {
  barcode: {rank: 1, confidence: BARCODE_CONFIDENCE},
  captionedText: {rank: 0.9, confidence: 0.95},
  text: {rank: 0, confidence: 0.95},
  unlistedCaptionedBarcode: {rank: -1, confidence: 0.9},
  unlistedPrintedBarcode: {rank: -2, confidence: 0.9},
  unlistedOnlyBarcode: {rank: -3, confidence: 0.6},
  unlistedCaptionedText: {rank: -4, confidence: 0.6},
};
const NAMED_CARRIER_CONFIDENCE = 0.9;

type Candidate = Pick<TrackingIdentification, 'trackingNumber' | 'carrier'> & {
  rank: number;
  confidence: number;
  center: Point;
};
/** `caption` is the line's text, preceded by a heading that stands above or beside it. */
type NumberLine = TextLine & {caption: string};

const isNumberShaped = (text: string) =>
  /^[A-Z\d]{8,34}$/.test(text) && countDigits(text) >= Math.max(4, text.length / 3);

function createListedCandidate(found: TrackingIdentification, source: keyof typeof SOURCES, center: Point): Candidate {
  const {rank, confidence} = SOURCES[source];
  return {...found, center, confidence, rank: rank + (isDistinctive(found) ? SPECIFICITY.high : found.specificity)};
}

function listBarcodeCandidates({payload, center}: Barcode, namedCarrier?: string): Candidate[] {
  return findCertainTrackingNumbers(payload, namedCarrier).map(found =>
    createListedCandidate(found, 'barcode', center),
  );
}

/** Returns `number` as read, and with letters restored to digits in all of it, or in all but its prefix and suffix. */
function listSpellings(number: string): string[] {
  const [, shipper = '', upsSerial = ''] = /^[1IL]Z(.{8})(.+)$/.exec(number) ?? [];
  const [, prefix = '', serial = '', suffix = ''] = /^(TBA|[CD]|[A-Z]{2})(.{9,}?)([A-Z]{2})?$/.exec(number) ?? [];
  const upsNumber = `1Z${shipper.replaceAll('O', '0').replaceAll('I', '1')}${restoreDigits(upsSerial)}`;
  return [number, restoreDigits(number), upsNumber, prefix + restoreDigits(serial) + suffix];
}

/** One number in ten passes a check digit by chance, so plain digits count only as a whole line, for the named carrier. */
function listTextCandidates(line: NumberLine, namedCarrier?: string): Candidate[] {
  if (countDigits(line.text) < MIN_DIGIT_COUNT || OTHER_NUMBER_CAPTION.test(line.text)) return [];
  const hasCaption = TRACKING_CAPTION.test(line.caption);
  const words = line.text.replace(TRACKING_CAPTION, '').split(/\s+/).slice(0, MAX_WORD_COUNT).map(compactText);
  const number = words.join('');
  // A number is printed in groups and may share its line, so each run of words is tried, the longest first.
  const runs = words.flatMap((_word, start) =>
    words.slice(start).map((_next, index) => words.slice(start, words.length - index).join('')),
  );
  const candidates = (hasCaption || /[A-Z]/.test(number) ? runs : [number]).flatMap(run =>
    listSpellings(run).flatMap(spelling => {
      const found = identifyTrackingNumber(spelling, namedCarrier);
      const isWholeLine = hasCaption ? number.endsWith(run) : run === number;
      if (!found || !(isDistinctive(found) || (isWholeLine && found.carrier === namedCarrier))) return [];
      const candidate = createListedCandidate(found, hasCaption ? 'captionedText' : 'text', getCenter(line));
      return found.hasValidCheckDigit ? candidate : {...candidate, confidence: line.confidence};
    }),
  );
  // A number that fails its carrier's check digit was misread or is torn.
  const hasCheckedFormat = TRACKING_FORMATS.some(format => format.carrier === namedCarrier && format.verifyCheckDigit);
  const isClear =
    line.confidence >= MIN_UNCHECKED_TEXT_CONFIDENCE && words.every(word => word.length <= 3 || /\d/.test(word));
  if (hasCheckedFormat || !hasCaption || !isClear || !isNumberShaped(number) || number.length < MIN_UNCONFIRMED_LENGTH)
    return candidates;
  return [
    ...candidates,
    {...SOURCES.unlistedCaptionedText, trackingNumber: number, carrier: null, center: getCenter(line)},
  ];
}

/** Tells whether `line` holds `number`, or ends with it but for one misread character in eight. */
function isPrintedIn(number: string, line: TextLine): boolean {
  const [text, expected] = [restoreDigits(compactText(line.text)), restoreDigits(number)];
  return text.includes(expected) || distance(text.slice(-expected.length), expected) <= expected.length / 8;
}

/** Returns the barcodes of any format that the label also prints, or else its only plausible linear one. */
function listUnlistedCandidates(barcodes: Barcode[], lines: NumberLine[]): Candidate[] {
  const candidates = barcodes.flatMap(({payload, center, isLinear}): Candidate[] => {
    const trackingNumber = getBarcodeNumber(payload);
    // A scan line that leaves a tilted ITF barcode early decodes a part of it.
    const isShared = barcodes.some(other => other.payload.includes(payload) && isRoutingOrProductCode(other.payload));
    if (isShared || !isNumberShaped(trackingNumber)) return [];
    // Plain digits fit a carrier's format too often by chance to name it.
    const carrier = (/[A-Z]/.test(trackingNumber) && identifyTrackingNumber(trackingNumber)?.carrier) || null;
    const found = {trackingNumber, carrier, center};
    const captions = lines.filter(line => isPrintedIn(trackingNumber, line)).map(line => line.caption);
    if (captions.some(caption => TRACKING_CAPTION.test(caption)))
      return [{...found, ...SOURCES.unlistedCaptionedBarcode}];
    if (captions.some(caption => OTHER_NUMBER_CAPTION.test(caption))) return [];
    if (captions.length > 0) return [{...found, ...SOURCES.unlistedPrintedBarcode}];
    return isLinear && trackingNumber.length >= MIN_UNCONFIRMED_LENGTH
      ? [{...found, ...SOURCES.unlistedOnlyBarcode}]
      : [];
  });
  const isOnly = uniqBy(candidates, found => found.trackingNumber).length === 1;
  return candidates.filter(({rank}) => isOnly || rank > SOURCES.unlistedOnlyBarcode.rank);
}

/** Tells whether a barcode holds a number that can only be a tracking number, and names its carrier. */
export function hasTrackingBarcode(barcodes: Barcode[]): boolean {
  return barcodes.some(barcode => listBarcodeCandidates(barcode).some(found => found.carrier));
}

/** Tells whether the text shows a carrier or a long number, while no barcode has given a tracking number for certain. */
export function mayHaveUnreadBarcode(barcodes: Barcode[], lines: TextLine[]): boolean {
  const isShippingLabel =
    findNamedCarrier(lines) !== undefined || lines.some(({text}) => countDigits(text) >= MIN_DIGIT_COUNT);
  return isShippingLabel && !hasTrackingBarcode(barcodes);
}

/** Chooses the tracking number and the carrier. Of two labels in the photo, the one at `addresseeCenter` counts. */
export function readShipmentFields(barcodes: Barcode[], lines: TextLine[], addresseeCenter?: Point): LabelFields {
  const namedCarrier = findNamedCarrier(lines);
  const headings = lines.filter(
    ({text}) => !/\d/.test(text) && (TRACKING_CAPTION.test(text) || OTHER_NUMBER_CAPTION.test(text)),
  );
  const numberLines = lines
    .filter(({text}) => /\d/.test(text))
    .map((line, _index, others) => {
      const heading = maxBy(
        headings.filter(other => findHeadedLine(other, others) === line),
        ({y}) => y,
      );
      return {...line, caption: heading ? `${heading.text} ${line.text}` : line.text};
    });
  const candidates = [
    ...barcodes.flatMap(barcode => listBarcodeCandidates(barcode, namedCarrier)),
    ...numberLines.flatMap(line => listTextCandidates(line, namedCarrier)),
    ...listUnlistedCandidates(barcodes, numberLines),
    // DHL's routing code has the shape of one of its tracking numbers.
  ].filter(({carrier, trackingNumber}) => !(carrier === 'DHL' && isLeitcode(trackingNumber)));
  const topRank = Math.max(...candidates.map(({rank}) => rank));
  const best = maxBy(
    candidates.filter(({rank}) => rank === topRank),
    ({center, trackingNumber, rank}) =>
      addresseeCenter && rank > 0
        ? -Math.hypot(center.x - addresseeCenter.x, center.y - addresseeCenter.y)
        : trackingNumber.length,
  );
  const carrierField = namedCarrier ? {value: namedCarrier, confidence: NAMED_CARRIER_CONFIDENCE} : undefined;
  const formatField = best?.carrier ? {value: best.carrier, confidence: best.confidence} : undefined;
  return {
    carrier: topRank > 0 ? (formatField ?? carrierField) : (carrierField ?? formatField),
    trackingNumber: best && {value: best.trackingNumber, confidence: best.confidence},
  };
}
