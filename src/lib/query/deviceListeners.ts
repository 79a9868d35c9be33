import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Connects React Query to the phone's connection and foreground state. Call once. */
export function registerDeviceListeners(): void {
  // By default NetInfo polls an outside host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
