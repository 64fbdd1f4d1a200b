import {useCameraPermissions} from 'expo-camera';
import {useEffect} from 'react';
import {AppState} from 'react-native';

export interface CameraPermission {
  status: 'pending' | 'granted' | 'denied';
}

/** Asks for the camera on mount, and checks again when the user comes back from the system settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, , refreshPermission] = useCameraPermissions({request: true});

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return {status: 'pending'};
  return {status: permission.granted ? 'granted' : 'denied'};
}
