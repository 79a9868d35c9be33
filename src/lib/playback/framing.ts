/**
 * Where to draw a video frame so that the athlete fills a viewport. A box is in fractions of the
 * frame. A frame rectangle is the whole frame's position in the viewport, in points.
 */
import type { Clip, PoseTrack } from '@/lib/api/types';
import {
  clamp,
  getBoundingRect,
  getCentre,
  type Point,
  type Rect,
  type Size,
} from '@/utils/geometry';

import { getSamplePose } from './pose';

export type ClipSize = Pick<Clip, 'widthPx' | 'heightPx'>;

export interface TimeRange {
  startSec: number;
  endSec: number;
}

/** Returns the frame rectangle at a time. Its size is the same at every time. */
export type Framing = (timeSec: number) => Rect;

interface AthleteSample {
  timeSec: number;
  box: Rect;
  centre: Point;
}

/** Joints exclude the top of the head, the hands and the implement, so they need a margin. */
const PREFERRED_FILL_FRACTION = 0.78;
const MAX_FILL_FRACTION = 0.85;

/** Beyond this magnification the picture is too blurred to read. */
const MAX_POINTS_PER_PIXEL = 2.5;

/** Vertical panning hides the rise and fall of the body, so it must give this much more zoom. */
const MIN_VERTICAL_PANNING_GAIN = 1.2;
const PANNING_WINDOW_SEC = 0.6;

function computeScale(boxSize: Size, { widthPx, heightPx }: ClipSize, viewport: Size): number {
  const horizontalScale = viewport.width / widthPx;
  const verticalScale = viewport.height / heightPx;
  const containScale = Math.min(horizontalScale, verticalScale);
  const coverScale = Math.max(horizontalScale, verticalScale);
  const boxScale = Math.min(horizontalScale / boxSize.width, verticalScale / boxSize.height);
  return Math.max(
    containScale,
    Math.min(boxScale * MAX_FILL_FRACTION, coverScale),
    Math.min(boxScale * PREFERRED_FILL_FRACTION, MAX_POINTS_PER_PIXEL),
  );
}

/** Centre `centreFraction` of the frame on one axis, without uncovering the viewport's edge. */
function computeOffset(
  centreFraction: number,
  frameLength: number,
  viewportLength: number,
): number {
  const spareLength = viewportLength - frameLength;
  if (spareLength >= 0) return spareLength / 2;
  return clamp(viewportLength / 2 - centreFraction * frameLength, spareLength, 0);
}

function positionFrame(centre: Point, scale: number, clip: ClipSize, viewport: Size): Rect {
  const width = clip.widthPx * scale;
  const height = clip.heightPx * scale;
  return {
    x: computeOffset(centre.x, width, viewport.width),
    y: computeOffset(centre.y, height, viewport.height),
    width,
    height,
  };
}

export function computeFrameRect(box: Rect, clip: ClipSize, viewport: Size): Rect {
  return positionFrame(getCentre(box), computeScale(box, clip, viewport), clip, viewport);
}

export function projectPoint({ x, y }: Point, frameRect: Rect): Point {
  return { x: frameRect.x + x * frameRect.width, y: frameRect.y + y * frameRect.height };
}

function getAthleteSamples(track: PoseTrack): AthleteSample[] {
  return track.frames.flatMap((frame) => {
    const points = [...getSamplePose(track, frame).values()];
    if (points.length === 0) return [];
    const box = getBoundingRect(points);
    return { timeSec: frame.timeSec, box, centre: getCentre(box) };
  });
}

/** The weights never reach zero, so the nearest samples decide across a gap in the track. */
function computeSmoothedCentre(samples: AthleteSample[], timeSec: number): Point {
  const total = { x: 0, y: 0, weight: 0 };
  for (const sample of samples) {
    const weight = (1 + ((sample.timeSec - timeSec) / PANNING_WINDOW_SEC) ** 2) ** -4;
    total.x += weight * sample.centre.x;
    total.y += weight * sample.centre.y;
    total.weight += weight;
  }
  return { x: total.x / total.weight, y: total.y / total.weight };
}

/** Return the size of a box that holds the athlete in each of `samples` as the view pans. */
function computePanningSize(
  samples: AthleteSample[],
  getViewCentre: (timeSec: number) => Point,
): Size {
  const sizes = samples.map(({ timeSec, box, centre }) => {
    const viewCentre = getViewCentre(timeSec);
    return {
      width: box.width + 2 * Math.abs(centre.x - viewCentre.x),
      height: box.height + 2 * Math.abs(centre.y - viewCentre.y),
    };
  });
  return {
    width: Math.max(...sizes.map(({ width }) => width)),
    height: Math.max(...sizes.map(({ height }) => height)),
  };
}

function getUnionBox(samples: AthleteSample[]): Rect {
  return getBoundingRect(
    samples.flatMap(({ box }) => [box, { x: box.x + box.width, y: box.y + box.height }]),
  );
}

/** Follow the athlete, zoomed in as far as keeps the whole body in view throughout `throwRange`. */
export function createFraming(
  track: PoseTrack,
  throwRange: TimeRange,
  clip: ClipSize,
  viewport: Size,
): Framing {
  const samples = getAthleteSamples(track);
  const throwSamples = samples.filter(
    ({ timeSec }) => timeSec >= throwRange.startSec && timeSec <= throwRange.endSec,
  );
  if (throwSamples.length === 0) {
    return () => computeFrameRect({ x: 0, y: 0, width: 1, height: 1 }, clip, viewport);
  }

  const computePanningScale = (getViewCentre: (timeSec: number) => Point) =>
    computeScale(computePanningSize(throwSamples, getViewCentre), clip, viewport);
  const { y } = getCentre(getUnionBox(throwSamples));
  const getAthleteCentre = (timeSec: number) => computeSmoothedCentre(samples, timeSec);
  const getLevelCentre = (timeSec: number) => ({ x: getAthleteCentre(timeSec).x, y });
  const athleteScale = computePanningScale(getAthleteCentre);
  const levelScale = computePanningScale(getLevelCentre);
  return athleteScale < levelScale * MIN_VERTICAL_PANNING_GAIN
    ? (timeSec) => positionFrame(getLevelCentre(timeSec), levelScale, clip, viewport)
    : (timeSec) => positionFrame(getAthleteCentre(timeSec), athleteScale, clip, viewport);
}
