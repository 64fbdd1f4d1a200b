import {
  INITIAL_AUTO_CAPTURE_STATE,
  hasTrackingBarcodeInView,
  recordDetection,
  recordPhoto,
  type Detection,
} from '@postnook/domain/intake/autoCapture';
import {findTrackingNumbers} from '@postnook/domain/tracking/findTrackingNumbers';
import {useRef} from 'react';
import {useServices} from '@app/hooks/contexts';
import {useBarcodeScanner} from '@app/hooks/useBarcodeScanner';
import type {useShutter} from '@app/hooks/useShutter';
import type {BatchEntry} from '../batchEntries';

interface AutoCaptureOptions {
  shutter: ReturnType<typeof useShutter>;
  entries: BatchEntry[];
  /** While it is false, barcodes are only collected for the next photo. */
  isEnabled: boolean;
  onPhoto: (uri: string, details: {id: string; barcodes: string[]}) => Promise<unknown>;
}

function hasTrackingNumber(barcodes: string[], trackingNumber: string): boolean {
  return barcodes
    .flatMap(payload => findTrackingNumbers(payload))
    .some(found => found.trackingNumber === trackingNumber);
}

/** Connects the state machine of domain/intake/autoCapture to the camera. */
export function useAutoCapture({shutter, entries, isEnabled, onPhoto}: AutoCaptureOptions) {
  const {createId} = useServices();
  const stateRef = useRef(INITIAL_AUTO_CAPTURE_STATE);
  // A photo has no entry until it is stored, and its item keeps only one of its label's numbers.
  const barcodesByPhotoIdRef = useRef(new Map<string, string[]>());

  function isInBatch(trackingNumber: string): boolean {
    const barcodes = [...barcodesByPhotoIdRef.current.values(), ...entries.map(({capture}) => capture?.barcodes ?? [])];
    return (
      entries.some(({item}) => item?.trackingNumber === trackingNumber) ||
      hasTrackingNumber([...new Set(barcodes.flat())], trackingNumber)
    );
  }

  /** Lets Auto photograph the label of photo `id` again, once the label has left the view. */
  function releaseBarcodes(id: string): void {
    barcodesByPhotoIdRef.current.delete(id);
  }

  async function takeLabelPhoto(hasSound: boolean): Promise<void> {
    const id = createId();
    const {state, barcodes} = recordPhoto(stateRef.current, Date.now());
    stateRef.current = state;
    barcodesByPhotoIdRef.current.set(id, barcodes);
    const isTaken = await shutter.takePhoto(uri => onPhoto(uri, {id, barcodes}), {hasSound});
    if (!isTaken) releaseBarcodes(id);
  }

  function acceptBarcode(payload: string, details: Pick<Detection, 'bounds' | 'isFromPhoto'>): boolean {
    const at = Date.now();
    const {state, isReady} = recordDetection(stateRef.current, {payload, at, ...details}, isInBatch);
    stateRef.current = state;
    if (isReady && isEnabled) void takeLabelPhoto(true);
    return !isEnabled || hasTrackingBarcodeInView(state, at);
  }

  return {
    cameraProps: useBarcodeScanner(acceptBarcode, shutter.cameraRef),
    takeLabelPhoto: () => void takeLabelPhoto(false),
    releaseBarcodes,
  };
}
