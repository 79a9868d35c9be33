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
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS sends no connection changes to an app in the background.
      if (state === 'active') void NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}

/** Calls `listener` when the connection or the foreground returns. Returns an unsubscribe. */
export function subscribeToRetryEvents(listener: () => void): () => void {
  const unsubscribeCallbacks = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isAvailable) => {
      if (isAvailable) listener();
    }),
  );
  return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
}
