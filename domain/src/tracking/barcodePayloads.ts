import {verifyDeutschePost, verifyGs1} from './checkDigits';
import {SPECIFICITY, TRACKING_FORMATS} from './trackingFormats';

/** Tells whether `number` is the routing code of Deutsche Post and DHL Paket. */
export function isLeitcode(number: string): boolean {
  return /^\d{14}$/.test(number) && verifyDeutschePost(number);
}

/** Barcodes that many parcels share, so that none of them is a tracking number. */
const SHARED_CODES: {pattern: RegExp; verifyCheckDigit?: (code: string) => boolean}[] = [
  // GS1's destination postcode, alone or after a country code, and its routing code.
  {pattern: /^420(\d{4,5}|\d{9})$/},
  {pattern: /^421\d{3}[A-Z\d]{3,9}$/},
  {pattern: /^(403|2L)[A-Z\d]+\+/},
  // Colissimo's sorting code.
  {pattern: /^\d[A-Z]\d{22}$/},
  // A product's GTIN, alone or with further GS1 fields, and Amazon's product and returns labels.
  {pattern: /^\d{13,14}$/, verifyCheckDigit: verifyGs1},
  {pattern: /^0[12]\d{14}($|1[0-7]|2[01]|3\d)/, verifyCheckDigit: code => verifyGs1(code.slice(2, 16))},
  {pattern: /^([XB]0[A-Z\d]{8}|LPN[A-Z\d]+)$/},
];

/** Removes the symbology identifier and the group separators that a barcode decoder adds. */
export function removeDecoderMarks(payload: string): string {
  return payload.replace(/^\][A-Za-z]\d|<GS>|\p{Cc}/gu, '');
}

/**
 * Returns the number in a barcode's payload, without routing digits. Unlike `identifyTrackingNumber` it needs no listed
 * format and no check digit, because the symbology has a checksum of its own.
 */
export function getBarcodeNumber(payload: string): string {
  const text = removeDecoderMarks(payload).replace(/^%|[ .-]/g, '');
  const format = TRACKING_FORMATS.find(
    ({pattern, specificity}) => specificity === SPECIFICITY.high && pattern.test(text),
  );
  return format?.pattern.exec(text)?.[1] ?? text;
}

export function isRoutingOrProductCode(payload: string): boolean {
  const text = removeDecoderMarks(payload);
  return (
    isLeitcode(text) ||
    SHARED_CODES.some(({pattern, verifyCheckDigit}) => pattern.test(text) && (verifyCheckDigit?.(text) ?? true))
  );
}
