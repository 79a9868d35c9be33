import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from './types';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  impact: impactAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback](),
};
