import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, Haptics } from './types';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  impact: impactAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback](),
};
