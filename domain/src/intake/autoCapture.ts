import {findTrackingNumbers} from '../tracking/findTrackingNumbers';
import type {TrackingIdentification} from '../tracking/identifyTrackingNumber';
import {MAX_BARCODE_COUNT, MAX_BARCODE_LENGTH} from './phoneBarcodes';

/** How long a tracking barcode must be steady before the photo is taken. */
export const STEADY_DURATION_MS = 400;
/** A barcode has left the view after this long without a detection. expo-camera omits repeats for 500 ms. */
export const ABSENCE_TIMEOUT_MS = 1500;
/** A photo gets the barcodes detected this recently, which is too short to change parcels and press the shutter. */
export const PHOTO_BARCODE_MAX_AGE_MS = 700;
/** The distance that a steady barcode may move, as a fraction of its long edge. */
const MAX_DRIFT_FRACTION = 0.3;

export interface BarcodeBounds {
  origin: {x: number; y: number};
  size: {width: number; height: number};
}

export interface Detection {
  payload: string;
  at: number;
  /** Some decoders report none, or an empty rectangle. */
  bounds?: BarcodeBounds;
  /** True for a barcode decoded from a still photo, which shows that the camera is steady. */
  isFromPhoto?: boolean;
}

/** Where a barcode has been since `firstSeenAt`. */
interface Position {
  bounds?: BarcodeBounds;
  firstSeenAt: number;
  lastSeenAt: number;
}

/** A tracking number in view. */
interface Sighting extends Pick<TrackingIdentification, 'trackingNumber' | 'carrier'> {
  /** The first barcode that held the number. */
  payload: string;
  /** Several barcodes of one label can hold the number. The latest detection's position is last. */
  positions: Position[];
  /** When it came into view, or when the photographed parcel beside it was last seen. */
  eligibleSince: number;
  lastSeenAt: number;
  /** True when its label has been photographed. */
  isCaptured: boolean;
}

export type AutoCaptureState = readonly Sighting[];

export const INITIAL_AUTO_CAPTURE_STATE: AutoCaptureState = [];

function hasMoved(from: BarcodeBounds | undefined, to: BarcodeBounds | undefined): boolean {
  const longEdge = from ? Math.max(from.size.width, from.size.height) : 0;
  if (!from || !to || longEdge === 0) return false;
  return Math.hypot(to.origin.x - from.origin.x, to.origin.y - from.origin.y) > MAX_DRIFT_FRACTION * longEdge;
}

/** A label can carry the numbers of two carriers, or of two formats, but never two numbers of one format. */
function canShareLabel(left: Sighting, right: Sighting): boolean {
  return (
    left.trackingNumber === right.trackingNumber ||
    left.carrier !== right.carrier ||
    left.trackingNumber.length !== right.trackingNumber.length
  );
}

function updateSighting(sighting: Sighting, {at, bounds}: Detection): Sighting {
  const positions = sighting.positions.filter(({lastSeenAt}) => at - lastSeenAt < ABSENCE_TIMEOUT_MS);
  const earlier = positions.find(position => !hasMoved(position.bounds, bounds));
  const current = {bounds, firstSeenAt: at, ...earlier, lastSeenAt: at};
  return {...sighting, lastSeenAt: at, positions: [...positions.filter(position => position !== earlier), current]};
}

function getSteadySince({positions, eligibleSince}: Sighting): number {
  return Math.max(eligibleSince, positions.at(-1)?.firstSeenAt ?? eligibleSince);
}

export function hasTrackingBarcodeInView(state: AutoCaptureState, now: number): boolean {
  return state.some(({lastSeenAt}) => now - lastSeenAt < ABSENCE_TIMEOUT_MS);
}

/**
 * Applies one detection. `isReady` is true when it shows a steady label that has no photo yet; the caller then takes
 * one and calls `recordPhoto`. `isInBatch` tells whether the batch already has a tracking number.
 */
export function recordDetection(
  state: AutoCaptureState,
  detection: Detection,
  isInBatch: (trackingNumber: string) => boolean,
): {state: AutoCaptureState; isReady: boolean} {
  const {payload, at, isFromPhoto = false} = detection;
  const sightings = state.filter(({lastSeenAt}) => at - lastSeenAt < ABSENCE_TIMEOUT_MS);
  const [found] = payload.length <= MAX_BARCODE_LENGTH ? findTrackingNumbers(payload) : [];
  if (!found) return {state: sightings, isReady: false};

  const {trackingNumber, carrier} = found;
  const earlier = sightings.find(sighting => sighting.trackingNumber === trackingNumber);
  const first = {trackingNumber, carrier, payload, positions: [], eligibleSince: at, lastSeenAt: at, isCaptured: false};
  const current = updateSighting(earlier ?? first, detection);
  const others = sightings.filter(sighting => sighting !== earlier);
  if (!current.isCaptured && !isInBatch(trackingNumber)) {
    return {state: [...others, current], isReady: isFromPhoto || at - getSteadySince(current) >= STEADY_DURATION_MS};
  }

  // A photographed label is in view. Another number is either on it, or on a parcel that waits until it has left.
  const suppressedOthers = others.map(other =>
    canShareLabel(other, current) ? {...other, isCaptured: true} : {...other, eligibleSince: at},
  );
  return {state: [...suppressedOthers, {...current, isCaptured: true}], isReady: false};
}

/** Applies a photo taken at `now`, automatically or by the shutter. Returns the tracking barcodes of its label. */
export function recordPhoto(state: AutoCaptureState, now: number): {state: AutoCaptureState; barcodes: string[]} {
  const latest = state.at(-1);
  if (!latest || now - latest.lastSeenAt > PHOTO_BARCODE_MAX_AGE_MS) return {state, barcodes: []};

  // A number that was last seen before this label became steady, or that has an earlier photo, is another parcel's.
  const isOnLabel = (sighting: Sighting) =>
    canShareLabel(sighting, latest) &&
    sighting.isCaptured === latest.isCaptured &&
    sighting.lastSeenAt >= Math.max(getSteadySince(latest), now - PHOTO_BARCODE_MAX_AGE_MS);
  return {
    state: state.map(sighting => (isOnLabel(sighting) ? {...sighting, isCaptured: true} : sighting)),
    barcodes: state
      .filter(isOnLabel)
      .slice(-MAX_BARCODE_COUNT)
      .map(({payload}) => payload),
  };
}
