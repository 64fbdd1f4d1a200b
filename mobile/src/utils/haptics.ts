import {ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync} from 'expo-haptics';

const HAPTICS = {
  shutter: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibration motor rejects, and the screen shows the same result anyway.
  HAPTICS[kind]().catch(() => undefined);
}
