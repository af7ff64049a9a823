import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTICS = {
  selection: { android: Haptics.AndroidHaptics.Clock_Tick, playOnIos: () => Haptics.selectionAsync() },
  longPress: { android: Haptics.AndroidHaptics.Long_Press, playOnIos: () => Haptics.impactAsync() },
  success: {
    android: Haptics.AndroidHaptics.Context_Click,
    playOnIos: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
  blocked: {
    android: Haptics.AndroidHaptics.Long_Press,
    playOnIos: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  },
};

export function playHaptic(event: keyof typeof HAPTICS): void {
  const { android, playOnIos } = HAPTICS[event];
  // The Android call uses view feedback, which needs no VIBRATE permission. These constants exist on every API level.
  void (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : playOnIos());
}
