import type { Clip } from '@/lib/api/types';
import { clamp } from '@/utils/geometry';

export type ClipTiming = Pick<Clip, 'durationSec' | 'frameRate'>;

/** Frames from `startIndex` up to, but not including, `endIndex`. */
export interface FrameRange {
  startIndex: number;
  endIndex: number;
}

/**
 * iOS shows the frame that contains the seek position. Android truncates the position to a
 * millisecond and shows the first frame at or after it. Both agree just after a frame's start.
 */
const SEEK_MARGIN_SEC = 0.00001;

/** Android reports the position truncated to a millisecond. */
const POSITION_PRECISION_SEC = 0.001;

export function getFrameCount({ durationSec, frameRate }: ClipTiming): number {
  return Math.round(durationSec * frameRate);
}

/** Return the frame that starts nearest to `timeSec`. Times in a report are rounded. */
export function getNearestFrameIndex(timeSec: number, clip: ClipTiming): number {
  return clamp(Math.round(timeSec * clip.frameRate), 0, getFrameCount(clip) - 1);
}

/** Return the frame that a player shows at `positionSec`. */
export function getDisplayedFrameIndex(positionSec: number, clip: ClipTiming): number {
  const frameIndex = Math.floor((positionSec + POSITION_PRECISION_SEC) * clip.frameRate);
  return clamp(frameIndex, 0, getFrameCount(clip) - 1);
}

export function getSeekPositionSec(frameIndex: number, clip: ClipTiming): number {
  return frameIndex / clip.frameRate + SEEK_MARGIN_SEC;
}
