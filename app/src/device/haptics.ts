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
import type { HapticFeedback, Haptics } from './device';

const IOS_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** On Android the functions above drive the vibration motor directly. These use the system's touch feedback. */
const ANDROID_EFFECTS: Record<HapticFeedback, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Confirm,
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    const playback =
      Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_EFFECTS[feedback]) : IOS_PLAYERS[feedback]();
    playback.catch(() => undefined);
  },
};
