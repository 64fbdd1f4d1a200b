import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState} from 'react';
import {CameraScreen} from '@app/components/mailroom/camera-screen';
import {FullScreenModal} from '@app/components/primitives/full-screen-modal';
import {Notice} from '@app/components/primitives/notice';
import {ShutterButton} from '@app/components/mailroom/shutter-button';
import {useServices} from '@app/hooks/contexts';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useShutter} from '@app/hooks/useShutter';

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
  const {cameraRef, takePhoto, pendingCount} = useShutter(setErrorMessage);
  const shrinkPhoto = async (uri: string) => onCapture(await photos.shrinkPhoto(uri));
  useAnnouncement(errorMessage);

  return (
    <FullScreenModal onClose={onClose}>
      <CameraScreen header={title} hint={hint} cameraRef={cameraRef} onClose={onClose}>
        {errorMessage && <Notice tone="danger" icon={CircleAlert} title={errorMessage} />}
        <ShutterButton onPress={() => void takePhoto(shrinkPhoto)} disabled={pendingCount > 0} />
      </CameraScreen>
    </FullScreenModal>
  );
}
