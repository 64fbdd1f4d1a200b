import {splitWords} from '../text/normalize';
import {removeDecoderMarks} from './barcodePayloads';
import {SPECIFICITY, TRACKING_FORMATS, type TrackingFormat} from './trackingFormats';

export interface TrackingIdentification {
  trackingNumber: string;
  carrier: string | null;
  /** False when the format has no check digit. A number with a wrong check digit is not identified at all. */
  hasValidCheckDigit: boolean;
  /** Ranks the competing numbers of one label; the highest is the likeliest tracking number. */
  specificity: number;
}

/** Less than one step of `SPECIFICITY` together, so that they only order formats of the same step. */
const CARRIER_HINT_BONUS = 0.5;
const CHECK_DIGIT_BONUS = 0.25;

function normalizePayload(text: string): string {
  return removeDecoderMarks(text)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
}

function isHintedCarrier(carrier: string | null, carrierHint: string): boolean {
  return carrier !== null && ` ${splitWords(carrierHint).join(' ')} `.includes(` ${splitWords(carrier).join(' ')} `);
}

function applyFormat(format: TrackingFormat, payload: string, carrierHint: string): TrackingIdentification[] {
  const match = format.pattern.exec(payload);
  if (!match) return [];
  const trackingNumber = match[1] ?? payload;
  // Zeros pass every check digit, and pad unused barcode fields.
  if (/^0+$/.test(trackingNumber) || format.verifyCheckDigit?.(trackingNumber, payload) === false) return [];

  const isHinted = isHintedCarrier(format.carrier, carrierHint);
  if (format.specificity === SPECIFICITY.needsCarrierHint && !isHinted) return [];

  const hasValidCheckDigit = format.verifyCheckDigit !== undefined;
  const bonus = (isHinted ? CARRIER_HINT_BONUS : 0) + (hasValidCheckDigit ? CHECK_DIGIT_BONUS : 0);
  return [{trackingNumber, carrier: format.carrier, hasValidCheckDigit, specificity: format.specificity + bonus}];
}

/**
 * Identifies one barcode payload or printed number, and removes its routing digits. `carrierHint` is the carrier that
 * the label names: it decides between carriers that share a format.
 */
export function identifyTrackingNumber(text: string, carrierHint = ''): TrackingIdentification | null {
  const payload = normalizePayload(text);
  const identifications = TRACKING_FORMATS.flatMap(format => applyFormat(format, payload, carrierHint));
  return identifications.sort((left, right) => right.specificity - left.specificity)[0] ?? null;
}
