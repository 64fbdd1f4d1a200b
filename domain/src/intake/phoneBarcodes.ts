import {maxBy} from 'es-toolkit/array';
import type {LabelFields} from '../labels/labelFields';
import {findCertainTrackingNumbers} from '../tracking/findTrackingNumbers';

export const MAX_BARCODE_COUNT = 8;
export const MAX_BARCODE_LENGTH = 2000;
export const BARCODE_CONFIDENCE = 0.99;

/**
 * Adds the tracking number in `barcodes`, which the phone decoded from its live picture. One that the reader decoded
 * from the photo itself stays, because the reader knows which label it is on.
 */
export function applyPhoneBarcodes(fields: LabelFields, barcodes: string[]): LabelFields {
  const {trackingNumber, carrier} = fields;
  if (trackingNumber && trackingNumber.confidence >= BARCODE_CONFIDENCE) return fields;
  const best = maxBy(
    barcodes.flatMap(payload => findCertainTrackingNumbers(payload, carrier?.value)),
    found => (found.trackingNumber === trackingNumber?.value ? Infinity : found.specificity),
  );
  if (!best) return fields;
  return {
    ...fields,
    trackingNumber: {value: best.trackingNumber, confidence: BARCODE_CONFIDENCE},
    ...(best.carrier && {carrier: {value: best.carrier, confidence: BARCODE_CONFIDENCE}}),
  };
}
