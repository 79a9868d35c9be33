import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useLeaveForegroundEffect(callback: () => void): void {
  const onLeaveForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') onLeaveForeground();
    });
    return () => subscription.remove();
  }, []);
}
