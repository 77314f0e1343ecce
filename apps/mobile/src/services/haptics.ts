import * as ExpoHaptics from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../types/services';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export function createHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      // A device without a vibration motor rejects; the feedback is optional.
      FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
    },
  };
}
