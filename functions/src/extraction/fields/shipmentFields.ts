import type {LabelFields} from '@postnook/domain/labels/labelFields';
import {identifyTrackingNumber, type TrackingIdentification} from '@postnook/domain/tracking/identifyTrackingNumber';
import {SPECIFICITY} from '@postnook/domain/tracking/trackingFormats';
import {maxBy} from 'es-toolkit';
import type {Barcode} from '../barcodes/readBarcodes';
import type {Point} from '../image/strip';
import {getCenter, type TextLine} from '../layout/textLine';
import {compactText, countDigits} from '../patterns/addressLines';
import {findNamedCarrier} from '../patterns/carriers';
import {restoreDigits} from '../patterns/confusions';

const TRACKING_CAPTION = /^.*?(TRACKING|TRK|WAYBILL|AWB|PARCEL|SHIPMENT) ?(NUMBER|NO\b|ID\b)?[ #:.]*/i;
const OTHER_NUMBER_CAPTION = /^(REF|INV|ORDER|P\.?O\b|TEL|PH|CAD|ACC|RMA|CUST)|^\(?\d{3}\)? ?\d{3}-\d{4}/i;
const MIN_DIGIT_COUNT = 6;
const MAX_WORD_COUNT = 14;

const CONFIDENCE = {barcode: 0.99, checkedText: 0.95, namedCarrier: 0.9, doubtful: 0.6};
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

function isDistinctive({specificity}: TrackingIdentification): boolean {
  return specificity >= SPECIFICITY.medium;
}

function listBarcodeCandidates(barcodes: Barcode[], namedCarrier: string | undefined): Candidate[] {
  return barcodes.flatMap(({payload, center}) => {
    // A matrix barcode holds several fields, of which only a distinctive one can be told to be the tracking number.
    const fields = payload.split(/[^A-Z\d]+/i).filter(field => field !== payload);
    const identifications = [
      identifyTrackingNumber(payload, namedCarrier),
      ...fields.map(field => identifyTrackingNumber(field)).filter(found => found && isDistinctive(found)),
    ];
    return identifications.flatMap(found => {
      if (!found) return [];
      const isCertain = isDistinctive(found) || found.carrier === namedCarrier;
      if (!isCertain && namedCarrier) return [];
      return {...found, source: 'barcode', center, confidence: isCertain ? CONFIDENCE.barcode : CONFIDENCE.doubtful};
    });
  });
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

/** A carrier with no known number format still prints its barcode's payload, and usually calls it a tracking number. */
function findUnknownFormatNumber(barcodes: Barcode[], lines: TextLine[], hasCarrier: boolean): string | undefined {
  const printedLines = lines.filter(
    ({text}) => (hasCarrier || /TRACK/i.test(text)) && !OTHER_NUMBER_CAPTION.test(text),
  );
  const payloads = barcodes
    .map(({payload}) => payload)
    .filter(payload => /^[A-Z\d]{10,34}$/.test(payload))
    .filter(payload =>
      printedLines.some(({text}) => restoreDigits(compactText(text)).endsWith(restoreDigits(payload))),
    );
  return maxBy(payloads, payload => payload.length);
}

/** Tells whether a barcode holds a number that can only be a tracking number, and names its carrier. */
export function hasTrackingBarcode(barcodes: Barcode[]): boolean {
  return listBarcodeCandidates(barcodes, undefined).some(found => isDistinctive(found) && found.carrier);
}

/** Chooses the tracking number and the carrier. Of two labels in the photo, the one at `addresseeCenter` counts. */
export function readShipmentFields(barcodes: Barcode[], lines: TextLine[], addresseeCenter?: Point): LabelFields {
  const namedCarrier = findNamedCarrier(lines.map(({text}) => text));
  const hasCaption = lines.some(({text}) => TRACKING_CAPTION.test(text));
  const candidates = [
    // Plain digits of no named carrier may be a sorting code, unless the label speaks of tracking.
    ...listBarcodeCandidates(barcodes, namedCarrier).filter(
      found => hasCaption || found.confidence > CONFIDENCE.doubtful,
    ),
    ...lines.flatMap(line => listTextCandidates(line, namedCarrier)),
  ];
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
    const value = findUnknownFormatNumber(barcodes, lines, namedCarrier !== undefined);
    return {carrier: carrierField, trackingNumber: value ? {value, confidence: CONFIDENCE.doubtful} : undefined};
  }
  return {
    carrier: best.carrier ? {value: best.carrier, confidence: best.confidence} : carrierField,
    trackingNumber: {value: best.trackingNumber, confidence: best.confidence},
  };
}
