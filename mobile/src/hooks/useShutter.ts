import {AppError} from '@postnook/domain/shared/errors';
import type {CameraView} from 'expo-camera';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {playHaptic} from '@app/utils/haptics';
import {takePicture} from '@app/utils/takePicture';
import {showToast} from '@app/utils/toast';

/**
 * Takes photos with the camera behind `cameraRef`. A tap during a capture is queued behind it. `pendingCount` counts the
 * photos whose `onPhoto` has not finished.
 */
export function useShutter(onError = (message: string) => showToast('error', message)) {
  const {t} = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const lastCaptureRef = useRef<Promise<unknown>>(undefined);
  const [pendingCount, setPendingCount] = useState(0);

  async function captureAfter(previousCapture: Promise<unknown> | undefined, hasSound: boolean): Promise<string> {
    await Promise.allSettled([previousCapture]);
    playHaptic('shutter');
    return takePicture(cameraRef.current, hasSound);
  }

  /** Returns false when the capture or `onPhoto` failed, after reporting it. */
  async function takePhoto(onPhoto: (uri: string) => Promise<unknown>, {hasSound = false} = {}): Promise<boolean> {
    setPendingCount(count => count + 1);
    const capture = captureAfter(lastCaptureRef.current, hasSound);
    lastCaptureRef.current = capture;
    try {
      await onPhoto(await capture);
      return true;
    } catch (error) {
      playHaptic('failure');
      onError(
        error instanceof AppError && error.code !== 'timeout' ? getErrorMessage(error) : t('common.camera.shotFailed'),
      );
      return false;
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  return {cameraRef, takePhoto, pendingCount};
}
