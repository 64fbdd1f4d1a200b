import type {CameraPictureOptions, CameraViewProps} from 'expo-camera';
import {useEffect, useImperativeHandle, useRef, type Ref} from 'react';
import {View} from 'react-native';

const INITIAL_STATE = {
  isPermitted: true,
  isFailing: false,
  photoUri: 'dev/fixtures/labels/001.jpg',
  photoBarcodes: [] as string[],
  exposure: Promise.resolve(),
  takenPhotos: [] as CameraPictureOptions[],
};

/**
 * What the camera does in the current test. A shot waits for `exposure`, and returns the file at `photoUri`, in which a
 * decoder finds `photoBarcodes`. `takenPhotos` records each shot's options.
 */
export const testCamera = {...INITIAL_STATE};

export function resetTestCamera(): void {
  Object.assign(testCamera, INITIAL_STATE);
}

export function useCameraPermissions() {
  const permission = {granted: testCamera.isPermitted};
  return [permission, async () => permission, async () => permission];
}

/** A test shows it a barcode with `fireEvent(screen.getByTestId('camera'), 'barcodeScanned', {data})`. */
export function CameraView({ref, onCameraReady, ...props}: CameraViewProps & {ref?: Ref<object>}) {
  const isCapturingRef = useRef(false);
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  useImperativeHandle(ref, () => ({
    async takePictureAsync(options: CameraPictureOptions) {
      if (testCamera.isFailing) throw new Error('The test camera is set to fail');
      if (isCapturingRef.current) throw new Error('iOS rejects a capture while another is in progress');
      isCapturingRef.current = true;
      testCamera.takenPhotos = [...testCamera.takenPhotos, options];
      await testCamera.exposure;
      isCapturingRef.current = false;
      return {uri: testCamera.photoUri};
    },
  }));
  return <View testID="camera" {...props} />;
}
