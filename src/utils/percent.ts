import { clamp } from './geometry';

/** Returns `fraction` as a whole percentage from 0 to 100. */
export function convertToPercent(fraction: number): number {
  return Math.round(clamp(fraction, 0, 1) * 100);
}
