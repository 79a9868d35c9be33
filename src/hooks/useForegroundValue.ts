import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange);

/** Returns `readValue()`, and reads it again whenever the app returns to the foreground. */
export function useForegroundValue<Value extends string | number | null>(
  readValue: () => Value,
): Value {
  return useSyncExternalStore(subscribe, readValue);
}
