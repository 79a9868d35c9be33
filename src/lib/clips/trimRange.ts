import { INPUT_LIMITS } from '@/lib/api/limits';

import type { TrimRange } from './types';

// Bounds are whole tenths of a second, so that the length on screen is the length that is checked.
const STEPS_PER_SEC = 10;

export function roundTrimTime(timeSec: number): number {
  'worklet';
  return Math.round(timeSec * STEPS_PER_SEC) / STEPS_PER_SEC;
}

export function getFullRange(durationSec: number): TrimRange {
  return { startSec: 0, endSec: Math.floor(durationSec * STEPS_PER_SEC) / STEPS_PER_SEC };
}

export function getTrimDurationSec({ startSec, endSec }: TrimRange): number {
  return roundTrimTime(endSec - startSec);
}

export type TrimValidity = 'valid' | 'too_short' | 'too_long';

export function validateTrimRange(trimRange: TrimRange): TrimValidity {
  const durationSec = getTrimDurationSec(trimRange);
  if (durationSec < INPUT_LIMITS.clipDurationSec.minimum) {
    return 'too_short';
  }
  return durationSec > INPUT_LIMITS.clipDurationSec.maximum ? 'too_long' : 'valid';
}
