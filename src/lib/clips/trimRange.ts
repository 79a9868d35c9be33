import { INPUT_LIMITS } from '@/lib/api/limits';

import type { EditedClip, StoredClip, TrimRange } from './types';

// Bounds are whole tenths of a second, so that the length on screen is the length that is checked.
const STEPS_PER_SEC = 10;

export function roundTrimTime(timeSec: number): number {
  'worklet';
  return Math.round(timeSec * STEPS_PER_SEC) / STEPS_PER_SEC;
}

export function getFullRange(durationSec: number): TrimRange {
  return { startSec: 0, endSec: Math.floor(durationSec * STEPS_PER_SEC) / STEPS_PER_SEC };
}

export function getUneditedClip(clip: StoredClip): EditedClip {
  return { clip, trimRange: getFullRange(clip.durationSec), rotationDeg: 0 };
}

export function hasSameEdits(first: EditedClip, second: EditedClip): boolean {
  return (
    first.trimRange.startSec === second.trimRange.startSec &&
    first.trimRange.endSec === second.trimRange.endSec &&
    first.rotationDeg === second.rotationDeg
  );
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

/** Keeps the end of an overlong range, because people stop filming soon after the throw. */
export function shortenTrimRange({ startSec, endSec }: TrimRange): TrimRange {
  const earliestStartSec = roundTrimTime(endSec - INPUT_LIMITS.clipDurationSec.maximum);
  return { startSec: Math.max(startSec, earliestStartSec), endSec };
}

/** The part of the trim control that is moved: one bound, or both together. */
export type TrimPart = 'start' | 'end' | 'range';

/** Keeps the bounds from crossing; validateTrimRange enforces the real minimum. */
const MIN_BOUND_GAP_SEC = 0.5;

/** Returns range with part moved by offsetSec, inside 0 to maxSec. */
export function moveTrimPart(
  { startSec, endSec }: TrimRange,
  part: TrimPart,
  offsetSec: number,
  maxSec: number,
): TrimRange {
  'worklet';
  const shrinkLimitSec = endSec - startSec - MIN_BOUND_GAP_SEC;
  const minOffsetSec = part === 'end' ? -shrinkLimitSec : -startSec;
  const maxOffsetSec = part === 'start' ? shrinkLimitSec : maxSec - endSec;
  const clampedOffsetSec = Math.min(Math.max(offsetSec, minOffsetSec), maxOffsetSec);
  const roundedOffsetSec = roundTrimTime(clampedOffsetSec);
  return {
    startSec: part === 'end' ? startSec : roundTrimTime(startSec + roundedOffsetSec),
    endSec: part === 'start' ? endSec : roundTrimTime(endSec + roundedOffsetSec),
  };
}
