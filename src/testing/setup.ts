import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { apiMock } from './apiMock';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modalMock'));
jest.mock('expo-video', () => jest.requireActual('./expoVideoMock'));
jest.mock('expo-image', () => jest.requireActual('./expoImageMock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/London' }] }));
jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({ on: jest.fn(), disconnect: jest.fn() })),
}));

configure({ asyncUtilTimeout: 10_000 });

// React Query notifies its observers from a timer, outside the test's own act scope.
notifyManager.setNotifyFunction((notify) => act(notify));

// Its garbage collection timers run for minutes, and would keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  apiMock.reset();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
