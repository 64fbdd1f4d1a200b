import * as LocalAuthentication from 'expo-local-authentication';
import type {BiometricResult, Biometrics} from '@app/services/services';

const RESULT_BY_ERROR: Partial<Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  lockout: 'lockout',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const biometrics: Biometrics = {
  async getKind() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    if (types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)) return 'fingerprint';
    return types.length > 0 ? 'face' : null;
  },

  async authenticate(promptMessage, cancelLabel) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success ? 'success' : (RESULT_BY_ERROR[result.error] ?? 'failure');
  },
};
