import Toast from 'react-native-toast-message';
import {getErrorMessage} from '@app/i18n/getErrorMessage';

export type ToastKind = 'success' | 'error' | 'info';

const VISIBLE_DURATION_MS: Record<ToastKind, number> = {success: 2500, info: 3500, error: 6000};

export function showToast(kind: ToastKind, title: string, message?: string): void {
  Toast.show({type: kind, text1: title, text2: message, visibilityTime: VISIBLE_DURATION_MS[kind]});
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
