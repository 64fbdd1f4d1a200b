import {SECOND_MS} from '@postnook/domain/shared/time';
import {withTimeout} from '@postnook/domain/shared/timeout';
import type {CameraView} from 'expo-camera';

/** On Android, a capture never settles when the camera is not bound. */
const CAPTURE_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns the URI of a photo. On iOS it fails while another capture is in progress. */
export async function takePicture(camera: CameraView | null, shutterSound = false): Promise<string> {
  if (!camera) throw new Error('The camera is not mounted');
  const {uri} = await withTimeout(camera.takePictureAsync({quality: 0.9, shutterSound}), CAPTURE_TIMEOUT_MS);
  return uri;
}
