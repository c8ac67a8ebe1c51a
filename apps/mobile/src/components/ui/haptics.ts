import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, iOS's functions run the vibration motor whatever the system's touch feedback setting is.
const HAPTICS = {
  selection: { playOnIos: selectionAsync, androidType: AndroidHaptics.Clock_Tick },
  impact: {
    playOnIos: () => impactAsync(ImpactFeedbackStyle.Light),
    androidType: AndroidHaptics.Virtual_Key,
  },
  success: {
    playOnIos: () => notificationAsync(NotificationFeedbackType.Success),
    androidType: AndroidHaptics.Confirm,
  },
  error: {
    playOnIos: () => notificationAsync(NotificationFeedbackType.Error),
    androidType: AndroidHaptics.Reject,
  },
};

export type HapticKind = keyof typeof HAPTICS;

/** Does nothing on a device that lacks the effect, such as Confirm and Reject before Android 11. */
export function playHaptic(kind: HapticKind): void {
  const { playOnIos, androidType } = HAPTICS[kind];
  const playback = Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playOnIos();
  playback.catch(() => undefined);
}
