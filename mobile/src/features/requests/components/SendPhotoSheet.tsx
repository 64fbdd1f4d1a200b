import {fromByteArray} from 'base64-js';
import {Image} from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Column} from '@app/components/primitives/layout';
import {PhotoCapture} from '@app/components/mailroom/photo-capture';
import {Sheet} from '@app/components/primitives/sheet';
import {useServices} from '@app/hooks/contexts';
import {useMediaUploadMutation} from '@app/hooks/useMediaUploadMutation';
import {useRequesterName} from '../hooks/useRequesterName';
import {useResolveRequestMutation} from '../hooks/useResolveRequestMutation';
import type {RequestSheetProps} from './requestSheetProps';
import {useStyles} from './SendPhotoSheet.styles';

interface Photo {
  key: string;
  bytes: Uint8Array;
  uri: string;
}

/** Completes a snap-and-send request: opens the camera, then shows the photo to send or retake. */
export function SendPhotoSheet({request, isVisible, onClose}: RequestSheetProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {createId} = useServices();
  const name = useRequesterName(request);
  const uploadMutation = useMediaUploadMutation();
  const {resolveRequest, isPending} = useResolveRequestMutation(request);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const isSending = uploadMutation.isPending || isPending;

  function sendPhoto({key, bytes}: Photo) {
    uploadMutation.mutate(
      {key, bytes, mime: 'image/jpeg'},
      {onSuccess: () => resolveRequest({action: 'complete', resultPhotoKey: key})},
    );
  }

  return (
    <>
      {isVisible && !photo && (
        <PhotoCapture
          title={t('requests.photo.cameraTitle', {name})}
          hint={t('requests.photo.cameraHint')}
          onCapture={bytes => setPhoto({key: createId(), bytes, uri: `data:image/jpeg;base64,${fromByteArray(bytes)}`})}
          onClose={onClose}
        />
      )}
      <Sheet isVisible={isVisible && photo !== null} onClose={onClose} title={t('requests.photo.title', {name})}>
        <Image
          source={photo?.uri}
          alt={t('requests.photo.preview')}
          contentFit="contain"
          cachePolicy="none"
          style={styles.preview}
        />
        <Column gap="xs">
          <AppButton
            label={t('requests.photo.send')}
            icon={Send}
            onPress={() => photo && sendPhoto(photo)}
            isLoading={isSending}
            requiresConnection
          />
          <AppButton
            label={t('requests.photo.retake')}
            icon={Camera}
            variant="secondary"
            onPress={() => setPhoto(null)}
            disabled={isSending}
          />
        </Column>
      </Sheet>
    </>
  );
}
