import {useState} from 'react';
import {Modal} from 'react-native';
import {CameraScreen} from '@app/components/camera-screen';
import {Notice} from '@app/components/notice';
import {ShutterButton} from '@app/components/shutter-button';
import {useServices} from '@app/hooks/contexts';
import {useShutter} from '@app/hooks/useShutter';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

interface PhotoCaptureProps {
  title: string;
  hint?: string;
  /** Gets the shrunk JPEG. */
  onCapture: (jpegBytes: Uint8Array) => void;
  onClose: () => void;
}

/** Takes one photo over the current screen, for as long as it is mounted. */
export function PhotoCapture({title, hint, onCapture, onClose}: PhotoCaptureProps) {
  const {photos} = useServices();
  // A toast would show behind the modal.
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {cameraRef, takePhoto, pendingCount} = useShutter(
    async uri => onCapture(await photos.shrinkPhoto(uri)),
    setErrorMessage,
  );

  return (
    <Modal onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <CameraScreen header={title} hint={hint} cameraRef={cameraRef} onClose={onClose}>
        {errorMessage && <Notice tone="danger" icon={CircleAlert} title={errorMessage} />}
        <ShutterButton onPress={takePhoto} disabled={pendingCount > 0} />
      </CameraScreen>
    </Modal>
  );
}
