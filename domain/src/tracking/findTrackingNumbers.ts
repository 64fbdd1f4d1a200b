import {isRoutingOrProductCode} from './barcodePayloads';
import {identifyTrackingNumber, type TrackingIdentification} from './identifyTrackingNumber';
import {SPECIFICITY} from './trackingFormats';

export function isDistinctive({specificity}: TrackingIdentification): boolean {
  return specificity >= SPECIFICITY.medium;
}

/** Returns the numbers in a barcode's `payload` that fit a carrier's format. `carrierHint` is the label's carrier. */
export function findTrackingNumbers(payload: string, carrierHint?: string): TrackingIdentification[] {
  const whole = identifyTrackingNumber(payload, carrierHint);
  // A matrix barcode holds several fields, of which only a distinctive one can be told to be the tracking number.
  const fields = payload.split(/[^A-Z\d]+/i).filter(field => field !== payload);
  return [
    ...(whole && (isDistinctive(whole) || whole.carrier === carrierHint || !isRoutingOrProductCode(payload))
      ? [whole]
      : []),
    ...fields.flatMap(field => identifyTrackingNumber(field) ?? []).filter(isDistinctive),
  ];
}

/** Plain digits fit a format too often by chance, so they count only for the carrier that the label names. */
export function findCertainTrackingNumbers(payload: string, namedCarrier?: string): TrackingIdentification[] {
  return findTrackingNumbers(payload, namedCarrier).filter(
    found => isDistinctive(found) || found.carrier === namedCarrier,
  );
}
