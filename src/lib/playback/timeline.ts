/**
 * The scrubber's scale. It is linear within a segment but not across them: a phase of three frames
 * in a 20 s clip is still wide enough to tap, and the footage around the throw is compressed.
 */
import type { AnalysisResult } from '@/lib/api/types';
import { clamp, sum } from '@/utils/geometry';
import { formatName } from '@/utils/labels';
import { MIN_TOUCH_TARGET } from '@/utils/theme';

import { getFrameCount, getNearestFrameIndex, type FrameRange } from './frames';
import type { TimeRange } from './framing';

type ThrowTiming = Pick<AnalysisResult, 'clip' | 'phases'>;

export interface TimelineSegment extends FrameRange {
  /** Null for the footage before and after the throw. */
  phaseName: string | null;
  keyFrameIndex: number;
}

export interface PositionedSegment extends TimelineSegment {
  x: number;
  width: number;
}

const OUTER_SEGMENT_WIDTH = 22;
const LABEL_CHARACTER_WIDTH = 7;

/** Return the time from the first phase's start to the last one's end, or else the whole clip. */
export function getThrowRange({ clip, phases }: ThrowTiming): TimeRange {
  return {
    startSec: phases.flatMap((phase) => phase.startSec ?? []).at(0) ?? 0,
    endSec: phases.flatMap((phase) => phase.endSec ?? []).at(-1) ?? clip.durationSec,
  };
}

/** Divide every frame of the clip among segments, with at least one frame for each phase. */
export function createTimeline({ clip, phases }: ThrowTiming): TimelineSegment[] {
  const frameCount = getFrameCount(clip);
  const createOuterSegment = (startIndex: number, endIndex: number): TimelineSegment => ({
    phaseName: null,
    startIndex,
    endIndex,
    keyFrameIndex: startIndex,
  });

  let endIndex = getNearestFrameIndex(getThrowRange({ clip, phases }).endSec, clip) + 1;
  const segments = [createOuterSegment(endIndex, frameCount)];
  for (const { name, startSec, keyFrameSec } of [...phases].reverse()) {
    if (startSec === null) continue;
    const startIndex = Math.max(Math.min(getNearestFrameIndex(startSec, clip), endIndex - 1), 0);
    const nearestIndex = getNearestFrameIndex(keyFrameSec ?? startSec, clip);
    const keyFrameIndex = clamp(nearestIndex, startIndex, endIndex - 1);
    segments.unshift({ phaseName: name, startIndex, endIndex, keyFrameIndex });
    endIndex = startIndex;
  }
  segments.unshift(createOuterSegment(0, endIndex));
  return segments.filter((segment) => countFrames(segment) > 0);
}

function countFrames({ startIndex, endIndex }: FrameRange): number {
  return endIndex - startIndex;
}

/** Return the first word of a phase's name: "Power" for "power position". */
export function getShortPhaseLabel(phaseName: string): string {
  return formatName(phaseName).replace(/ .*/, '');
}

function getMinimumWidth({ phaseName }: TimelineSegment, fontScale: number): number {
  if (phaseName === null) return OUTER_SEGMENT_WIDTH;
  const labelWidth = getShortPhaseLabel(phaseName).length * LABEL_CHARACTER_WIDTH * fontScale;
  return Math.max(MIN_TOUCH_TARGET, labelWidth);
}

/** Give each segment its minimum width, and share the rest among the phases by duration. */
export function positionSegments(
  segments: TimelineSegment[],
  trackWidth: number,
  fontScale: number,
): PositionedSegment[] {
  const hasPhases = segments.some((segment) => segment.phaseName !== null);
  const getWeight = (segment: TimelineSegment) =>
    hasPhases && segment.phaseName === null ? 0 : countFrames(segment);
  const totalWeight = sum(segments.map(getWeight));
  const requiredWidth = sum(segments.map((segment) => getMinimumWidth(segment, fontScale)));
  const shrinkFactor = Math.min(1, trackWidth / requiredWidth);
  const spareWidth = Math.max(0, trackWidth - requiredWidth);

  let nextX = 0;
  return segments.map((segment) => {
    const x = nextX;
    const width =
      getMinimumWidth(segment, fontScale) * shrinkFactor +
      (spareWidth * getWeight(segment)) / totalWeight;
    nextX += width;
    return { ...segment, x, width };
  });
}

export function findSegment<Segment extends TimelineSegment>(
  segments: Segment[],
  frameIndex: number,
): Segment | undefined {
  return segments.find((segment) => frameIndex < segment.endIndex);
}

export function getXAtFrame(segments: PositionedSegment[], frameIndex: number): number {
  const segment = findSegment(segments, frameIndex);
  if (!segment) return 0;
  return (
    segment.x + (segment.width * (frameIndex + 0.5 - segment.startIndex)) / countFrames(segment)
  );
}

export function getFrameAtX(segments: PositionedSegment[], x: number): number {
  const segment =
    segments.find((candidate) => x < candidate.x + candidate.width) ?? segments.at(-1);
  if (!segment) return 0;
  const frameOffset = Math.floor(((x - segment.x) / segment.width) * countFrames(segment));
  return clamp(segment.startIndex + frameOffset, segment.startIndex, segment.endIndex - 1);
}
