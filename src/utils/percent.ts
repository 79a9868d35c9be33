/** Returns `fraction` as a whole percentage from 0 to 100. */
export function convertToPercent(fraction: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
}
