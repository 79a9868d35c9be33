import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export async function setAppState(appState: AppStateStatus) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
  await act(async () => listeners.forEach((listener) => listener(appState)));
}

export function sendAppToBackground() {
  return setAppState('background');
}

/** Advances Jest's fake timers, and lets storage reads and mocked requests settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // The render at the end of act can start more requests.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function selectOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}
