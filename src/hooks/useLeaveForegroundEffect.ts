import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Ignores the iOS state "inactive": the camera keeps recording under a system alert. */
export function useLeaveForegroundEffect(callback: () => void): void {
  const onLeaveForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') onLeaveForeground();
    });
    return () => subscription.remove();
  }, []);
}
