import {AppError} from '@postnook/domain/shared/errors';
import type {CameraView} from 'expo-camera';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {playHaptic} from '@app/utils/haptics';
import {showToast} from '@app/utils/toast';

/** Takes photos with the camera behind `cameraRef`. `pendingCount` counts those that `onPhoto` has not finished. */
export function useShutter(
  onPhoto: (uri: string) => Promise<unknown>,
  onError = (message: string) => showToast('error', message),
) {
  const {t} = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const isExposingRef = useRef(false);
  const [pendingCount, setPendingCount] = useState(0);

  async function capturePicture(camera: CameraView): Promise<string> {
    isExposingRef.current = true;
    try {
      return (await camera.takePictureAsync({quality: 0.9, shutterSound: false})).uri;
    } finally {
      isExposingRef.current = false;
    }
  }

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current || isExposingRef.current) return;
    playHaptic('shutter');
    setPendingCount(count => count + 1);
    try {
      await onPhoto(await capturePicture(cameraRef.current));
    } catch (error) {
      playHaptic('failure');
      onError(error instanceof AppError ? getErrorMessage(error) : t('common.camera.shotFailed'));
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  return {cameraRef, takePhoto: () => void takePhoto(), pendingCount};
}
