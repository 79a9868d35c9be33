import type { AnalysisResult } from '@/lib/api/types';
import { getNearestFrameIndex } from '@/lib/playback/frames';
import { findMeasurement } from '@/utils/measurements';

/** Return whether each of `results` measured the check `fixKey` on its release frame. */
export function isMeasuredAtRelease(fixKey: string, results: AnalysisResult[]): boolean {
  return results.every((result) => {
    const measurement = findMeasurement(result, fixKey);
    const releaseIndex = getNearestFrameIndex(result.releaseSec, result.clip);
    return !!measurement && getNearestFrameIndex(measurement.timeSec, result.clip) === releaseIndex;
  });
}

/** Return the first fix of `results` that can be highlighted with every clip at its release. */
export function findReleaseFixKey(results: AnalysisResult[]): string | null {
  const fixKeys = results.flatMap((result) => result.fixes.map((fix) => fix.fixKey));
  return fixKeys.find((fixKey) => isMeasuredAtRelease(fixKey, results)) ?? null;
}
