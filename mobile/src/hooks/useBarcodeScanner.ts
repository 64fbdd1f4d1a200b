import type {BarcodeBounds, Detection} from '@postnook/domain/intake/autoCapture';
import {SECOND_MS} from '@postnook/domain/shared/time';
import type {CameraView} from 'expo-camera';
import {useEffect, useRef, type RefObject} from 'react';
import {Platform} from 'react-native';
import {LABEL_BARCODE_TYPES} from '@app/utils/barcodeTypes';
import {takePicture} from '@app/utils/takePicture';
import {useServices} from './contexts';

const PHOTO_SCAN_INTERVAL_MS = SECOND_MS;

/**
 * Returns the props of a `CameraScreen` that looks for one of a label's barcodes. Android reports only the first barcode
 * of each frame, so when `acceptBarcode` returns false for it, a photo is scanned for the others.
 */
export function useBarcodeScanner(
  acceptBarcode: (text: string, details: Pick<Detection, 'bounds' | 'isFromPhoto'>) => boolean,
  cameraRef: RefObject<CameraView | null>,
) {
  const {photos} = useServices();
  // A barcode can arrive for a scan that started several renders ago.
  const acceptLatestRef = useRef(acceptBarcode);
  useEffect(() => {
    acceptLatestRef.current = acceptBarcode;
  });
  const nextPhotoTimeRef = useRef(0);

  async function scanPhoto(): Promise<void> {
    nextPhotoTimeRef.current = Infinity;
    // The live scan continues after a failure, which leaving the screen during the capture also causes.
    const texts = await takePicture(cameraRef.current)
      .then(uri => photos.readBarcodes(uri))
      .catch(() => []);
    nextPhotoTimeRef.current = Date.now() + PHOTO_SCAN_INTERVAL_MS;
    if (cameraRef.current) texts.some(text => acceptLatestRef.current(text, {isFromPhoto: true}));
  }

  function onBarcode(text: string, bounds?: BarcodeBounds): void {
    const isAccepted = acceptLatestRef.current(text, {bounds});
    if (!isAccepted && Platform.OS === 'android' && Date.now() >= nextPhotoTimeRef.current) void scanPhoto();
  }

  return {cameraRef, barcodeTypes: LABEL_BARCODE_TYPES, onBarcode};
}
