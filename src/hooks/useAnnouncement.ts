import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak each new `message`. iOS ignores role="alert" and aria-live. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
