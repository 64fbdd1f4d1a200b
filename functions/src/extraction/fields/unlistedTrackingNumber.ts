import {getBarcodeNumber, isRoutingOrProductCode} from '@postnook/domain/tracking/barcodePayloads';
import {maxBy, union, uniq} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import type {Barcode} from '../barcodes/readBarcodes';
import {findAdjacentLine, getLineSpacing, type TextLine} from '../layout/textLine';
import {compactText, countDigits} from '../patterns/addressLines';
import {restoreDigits} from '../patterns/confusions';
import {OTHER_NUMBER_CAPTION, TRACKING_CAPTION} from '../patterns/numberCaptions';

const NUMBER_SHAPE = /^[A-Z\d]{8,34}$/;
const MIN_DIGIT_COUNT = 4;
/** A shorter code with nothing to confirm it is more likely a route or a bin. */
const MIN_UNCONFIRMED_LENGTH = 10;
/** In line heights. */
const MAX_CAPTION_SPACING = 2;
const MIN_TEXT_CONFIDENCE = 0.9;

/** What confirms that a number is the tracking number, weakest first. */
export const EVIDENCE = {none: 0, printed: 1, captioned: 2} as const;

export interface UnlistedNumber {
  value: string;
  evidence: number;
}

const isNumberShaped = (text: string) => NUMBER_SHAPE.test(text) && countDigits(text) >= MIN_DIGIT_COUNT;

/** Tells whether `line` holds `number`, or ends with it but for one misread character in eight. */
function isPrintedIn(number: string, line: TextLine): boolean {
  const [text, expected] = [restoreDigits(compactText(line.text)), restoreDigits(number)];
  return text.includes(expected) || distance(text.slice(-expected.length), expected) <= expected.length / 8;
}

/** Returns the text of `line`, and of the line above it when that is only a caption. */
function listCaptionTexts(line: TextLine, lines: TextLine[]): string[] {
  const above = findAdjacentLine(line, lines, -1);
  const isCaption = above && getLineSpacing(above, line) <= MAX_CAPTION_SPACING && countDigits(above.text) === 0;
  return isCaption ? [line.text, above.text] : [line.text];
}

/** Returns nothing for a barcode that the label captions as another kind of number. */
function weighBarcode(number: string, lines: TextLine[]): UnlistedNumber[] {
  const texts = lines.filter(line => isPrintedIn(number, line)).flatMap(line => listCaptionTexts(line, lines));
  if (texts.some(text => TRACKING_CAPTION.test(text))) return [{value: number, evidence: EVIDENCE.captioned}];
  if (texts.some(text => OTHER_NUMBER_CAPTION.test(text))) return [];
  return [{value: number, evidence: texts.length > 0 ? EVIDENCE.printed : EVIDENCE.none}];
}

/** Returns the barcode of no listed format that the label also prints, or that is its only plausible linear one. */
export function findUnlistedBarcodeNumber(barcodes: Barcode[], lines: TextLine[]): UnlistedNumber | undefined {
  const listNumbers = (selectedBarcodes: Barcode[]) =>
    uniq(
      selectedBarcodes
        .filter(({payload}) => !isRoutingOrProductCode(payload))
        .map(({payload}) => getBarcodeNumber(payload)),
    ).filter(isNumberShaped);
  const linearNumbers = listNumbers(barcodes.filter(barcode => barcode.isLinear));
  const candidates = union(linearNumbers, listNumbers(barcodes))
    .flatMap(number => weighBarcode(number, lines))
    .filter(
      ({value, evidence}) =>
        evidence > EVIDENCE.none || (linearNumbers.includes(value) && value.length >= MIN_UNCONFIRMED_LENGTH),
    );
  const longestFirst = candidates.toSorted((left, right) => right.value.length - left.value.length);
  const best = maxBy(longestFirst, ({evidence}) => evidence);
  return best?.evidence === EVIDENCE.none && candidates.length > 1 ? undefined : best;
}

/** Returns a clearly printed number of no listed format that stands after or below a tracking caption. */
export function findCaptionedNumber(lines: TextLine[]): string | undefined {
  return lines
    .filter(line => line.confidence >= MIN_TEXT_CONFIDENCE && !OTHER_NUMBER_CAPTION.test(line.text))
    .filter(line => listCaptionTexts(line, lines).some(text => TRACKING_CAPTION.test(text)))
    .map(line => line.text.replace(TRACKING_CAPTION, ''))
    .filter(text => /^[A-Z\d -]+$/.test(text) && text.split(' ').every(word => word.length <= 3 || /\d/.test(word)))
    .map(compactText)
    .find(number => isNumberShaped(number) && number.length >= MIN_UNCONFIRMED_LENGTH);
}
