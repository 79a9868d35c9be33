import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { registerDeviceListeners } from '../deviceListeners';

beforeEach(registerDeviceListeners);

it("turns off NetInfo's reachability probe", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, false],
  [null, true],
  [true, true],
])('maps isConnected=%s to isOnline=%s', (isConnected, expectedIsOnline) => {
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(expectedIsOnline);
});

it('loses focus when the app leaves the foreground', () => {
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener('background');

  expect(focusManager.isFocused()).toBe(false);
});

it('reads the connection state again when the app returns to the foreground', () => {
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
