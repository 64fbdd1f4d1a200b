import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {EmptyState} from '@app/components/primitives/empty-state';
import {useServices} from '@app/hooks/contexts';
import type {CameraPermission} from '@app/hooks/useCameraPermission';
import {useIsShortWindow} from '@app/hooks/useIsShortWindow';

const CONTENT_STYLE = {flexGrow: 1};

/** Says why there is no picture: the permission is missing, or the camera did not start. */
export function CameraProblem({permission, onRetry}: {permission: CameraPermission; onRetry: () => void}) {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  const isCompact = useIsShortWindow();
  if (permission.status === 'pending') return null;

  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE}>
      {permission.status === 'granted' ? (
        <EmptyState
          icon={CameraOff}
          isCompact={isCompact}
          title={t('common.camera.unavailable')}
          message={t('common.camera.unavailableMessage')}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      ) : (
        <EmptyState
          icon={Camera}
          isCompact={isCompact}
          title={t('common.camera.permissionTitle')}
          message={t('common.camera.permissionMessage')}
          action={{label: t('common.camera.openSettings'), onPress: () => void openSystemSettings()}}
        />
      )}
    </ScrollView>
  );
}
