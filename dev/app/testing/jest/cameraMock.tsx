import type {CameraViewProps} from 'expo-camera';
import {useEffect, useImperativeHandle, type Ref} from 'react';
import {View} from 'react-native';

const INITIAL_STATE = {isPermitted: true, isFailing: false, photoUri: 'dev/fixtures/labels/001.jpg'};

/** What the camera does in the current test. `photoUri` is the path of the file that the next shot returns. */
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
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      if (testCamera.isFailing) throw new Error('The test camera is set to fail');
      return {uri: testCamera.photoUri};
    },
  }));
  return <View testID="camera" {...props} />;
}
