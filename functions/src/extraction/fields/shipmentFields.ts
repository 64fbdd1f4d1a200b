import {BARCODE_CONFIDENCE} from '@postnook/domain/intake/phoneBarcodes';
import type {LabelFields} from '@postnook/domain/labels/labelFields';
import {isLeitcode} from '@postnook/domain/tracking/barcodePayloads';
import {findCertainTrackingNumbers, isDistinctive} from '@postnook/domain/tracking/findTrackingNumbers';
import {identifyTrackingNumber, type TrackingIdentification} from '@postnook/domain/tracking/identifyTrackingNumber';
import {SPECIFICITY, TRACKING_FORMATS} from '@postnook/domain/tracking/trackingFormats';
import {maxBy} from 'es-toolkit';
import type {Barcode} from '../barcodes/readBarcodes';
import type {Point} from '../image/strip';
import {getCenter, type TextLine} from '../layout/textLine';
import {compactText, countDigits} from '../patterns/addressLines';
import {findNamedCarrier} from '../patterns/carriers';
import {restoreDigits} from '../patterns/confusions';
import {OTHER_NUMBER_CAPTION, TRACKING_CAPTION} from '../patterns/numberCaptions';
import {EVIDENCE, findCaptionedNumber, findUnlistedBarcodeNumber} from './unlistedTrackingNumber';

const MIN_DIGIT_COUNT = 6;
const MAX_WORD_COUNT = 14;

const CONFIDENCE = {checkedText: 0.95, printedBarcode: 0.9, namedCarrier: 0.9, doubtful: 0.6};
/** A waybill number under its caption outranks a piece id in a barcode, by its check digit. */
const SOURCE_RANKS = {barcode: 1, captionedText: 0.9, text: 0};

interface Candidate extends TrackingIdentification {
  source: keyof typeof SOURCE_RANKS;
  confidence: number;
  center: Point;
}

/** Returns every run of consecutive words, longest first: a number is printed in groups and may share its line. */
function listWordRuns(text: string): string[] {
  const words = text.split(/\s+/).slice(0, MAX_WORD_COUNT);
  return words.flatMap((_word, start) =>
    words.slice(start).map((_next, index) => words.slice(start, words.length - index).join('')),
  );
}

/** Returns `number` as read, and with letters restored to digits in all of it, or in all but its prefix and suffix. */
function listSpellings(number: string): string[] {
  const compact = compactText(number);
  return [
    compact,
    restoreDigits(compact),
    compact.replace(/^[1IL]Z(.{8})(.+)$/, (_all, shipper: string, serial: string) =>
      ['1Z', shipper.replaceAll('O', '0').replaceAll('I', '1'), restoreDigits(serial)].join(''),
    ),
    compact.replace(/^(TBA|[CD]|[A-Z]{2})(.{9,}?)([A-Z]{2})?$/, (_all, prefix: string, serial: string, suffix = '') =>
      [prefix, restoreDigits(serial), suffix].join(''),
    ),
  ];
}

function listBarcodeCandidates(barcodes: Barcode[], namedCarrier: string | undefined): Candidate[] {
  return barcodes.flatMap(({payload, center}) =>
    findCertainTrackingNumbers(payload, namedCarrier).map(found => ({
      ...found,
      source: 'barcode',
      center,
      confidence: BARCODE_CONFIDENCE,
    })),
  );
}

/** One number in ten passes a check digit by chance, so plain digits count only as a whole line, for the named carrier. */
function listTextCandidates(line: TextLine, namedCarrier: string | undefined): Candidate[] {
  if (countDigits(line.text) < MIN_DIGIT_COUNT || OTHER_NUMBER_CAPTION.test(line.text)) return [];
  const number = line.text.replace(TRACKING_CAPTION, '');
  const hasCaption = number !== line.text;
  const runs = hasCaption || /[A-Z]/i.test(number) ? listWordRuns(number) : [number];
  return runs.flatMap(run =>
    listSpellings(run).flatMap(spelling => {
      const found = identifyTrackingNumber(spelling, namedCarrier);
      const isWholeLine = hasCaption
        ? compactText(number).endsWith(compactText(run))
        : compactText(run) === compactText(number);
      if (!found || !(isDistinctive(found) || (isWholeLine && found.carrier === namedCarrier))) return [];
      const confidence = found.hasValidCheckDigit ? CONFIDENCE.checkedText : line.confidence;
      return {...found, source: hasCaption ? 'captionedText' : 'text', center: getCenter(line), confidence};
    }),
  );
}

/** Returns the fields of a label whose numbers fit no listed format for certain. */
function readUnlistedFields(barcodes: Barcode[], lines: TextLine[], namedCarrier: string | undefined): LabelFields {
  const barcodeNumber = findUnlistedBarcodeNumber(barcodes, lines);
  if (barcodeNumber) {
    const {value, evidence} = barcodeNumber;
    // Plain digits fit a carrier's format too often by chance to name it.
    const carrier = /[A-Z]/.test(value) ? identifyTrackingNumber(value)?.carrier : undefined;
    return {
      carrier: carrier ? {value: carrier, confidence: CONFIDENCE.doubtful} : undefined,
      trackingNumber: {value, confidence: evidence === EVIDENCE.none ? CONFIDENCE.doubtful : CONFIDENCE.printedBarcode},
    };
  }
  // A number that fails its carrier's check digit was misread or is torn.
  const hasCheckedFormat = TRACKING_FORMATS.some(format => format.carrier === namedCarrier && format.verifyCheckDigit);
  const value = hasCheckedFormat ? undefined : findCaptionedNumber(lines);
  return {trackingNumber: value ? {value, confidence: CONFIDENCE.doubtful} : undefined};
}

/** Tells whether a barcode holds a number that can only be a tracking number, and names its carrier. */
export function hasTrackingBarcode(barcodes: Barcode[]): boolean {
  return listBarcodeCandidates(barcodes, undefined).some(found => isDistinctive(found) && found.carrier);
}

/** Tells whether the text shows a carrier or a long number, while no barcode has given a tracking number for certain. */
export function mayHaveUnreadBarcode(barcodes: Barcode[], lines: TextLine[]): boolean {
  const texts = lines.map(({text}) => text);
  const isShippingLabel =
    findNamedCarrier(texts) !== undefined || texts.some(text => countDigits(text) >= MIN_DIGIT_COUNT);
  return isShippingLabel && !hasTrackingBarcode(barcodes);
}

/** Chooses the tracking number and the carrier. Of two labels in the photo, the one at `addresseeCenter` counts. */
export function readShipmentFields(barcodes: Barcode[], lines: TextLine[], addresseeCenter?: Point): LabelFields {
  const namedCarrier = findNamedCarrier(lines.map(({text}) => text));
  const candidates = [
    ...listBarcodeCandidates(barcodes, namedCarrier),
    ...lines.flatMap(line => listTextCandidates(line, namedCarrier)),
    // DHL's routing code has the shape of one of its tracking numbers.
  ].filter(({carrier, trackingNumber}) => !(carrier === 'DHL' && isLeitcode(trackingNumber)));
  const rankCandidate = (found: Candidate) =>
    (isDistinctive(found) ? SPECIFICITY.high : found.specificity) + SOURCE_RANKS[found.source];
  const topRank = Math.max(...candidates.map(rankCandidate));
  const best = maxBy(
    candidates.filter(found => rankCandidate(found) === topRank),
    ({center, specificity}) =>
      addresseeCenter ? -Math.hypot(center.x - addresseeCenter.x, center.y - addresseeCenter.y) : specificity,
  );

  const carrierField = namedCarrier ? {value: namedCarrier, confidence: CONFIDENCE.namedCarrier} : undefined;
  if (!best) {
    const {carrier, trackingNumber} = readUnlistedFields(barcodes, lines, namedCarrier);
    return {carrier: carrierField ?? carrier, trackingNumber};
  }
  return {
    carrier: best.carrier ? {value: best.carrier, confidence: best.confidence} : carrierField,
    trackingNumber: {value: best.trackingNumber, confidence: best.confidence},
  };
}
