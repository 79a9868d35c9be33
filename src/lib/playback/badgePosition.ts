import {
  clamp,
  getBoundingRect,
  getCentre,
  interpolatePoint,
  type Point,
  type Rect,
  type Size,
} from '@/utils/geometry';
import { MIN_TOUCH_TARGET, spacing } from '@/utils/theme';

import type { Highlight } from './skeleton';

/** The space for a measured value and two lines of its label. */
export const BADGE_SIZE = { width: 80, height: 62 };

/** The strip at the top of a picture that holds "Show me" or a caption. */
const TOP_CONTROLS_HEIGHT = 44;
/** How far the body extends beyond the skeleton. */
const BODY_MARGIN = 14;
const SEARCH_STEP_COUNT = 24;
const BONE_STEP_COUNT = 4;
/** Covering one point of the body costs as much as this distance from the measured joints. */
const OVERLAP_COST = 200;

function listFractions(stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => index / stepCount);
}

function listCandidateRects(viewport: Size): Rect[] {
  const xRange = viewport.width - BADGE_SIZE.width - 2 * spacing.xxs;
  const yRange = viewport.height - BADGE_SIZE.height - TOP_CONTROLS_HEIGHT - spacing.xxs;
  const fractions = listFractions(SEARCH_STEP_COUNT);
  return fractions.flatMap((xFraction) =>
    fractions.map((yFraction) => ({
      x: spacing.xxs + xFraction * xRange,
      y: TOP_CONTROLS_HEIGHT + yFraction * yRange,
      ...BADGE_SIZE,
    })),
  );
}

function computeDistanceToRect({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    x - clamp(x, rect.x, rect.x + rect.width),
    y - clamp(y, rect.y, rect.y + rect.height),
  );
}

/** Return the position nearest to the measured joints that is clear of the body and the controls. */
export function computeBadgePosition(
  highlight: Highlight,
  skeletonLines: Point[][],
  viewport: Size,
): Point {
  const anchor = highlight.angle?.[1] ?? getCentre(getBoundingRect(highlight.points));
  const bodyPoints = skeletonLines.flatMap(([start, end]) =>
    start && end
      ? listFractions(BONE_STEP_COUNT).map((fraction) => interpolatePoint(start, end, fraction))
      : [],
  );
  const fullScreenButtonCorner = {
    x: viewport.width - MIN_TOUCH_TARGET,
    y: viewport.height - MIN_TOUCH_TARGET,
  };
  const obstacles = [...bodyPoints, ...highlight.points, fullScreenButtonCorner];

  function computeCost(rect: Rect): number {
    const { x, y } = getCentre(rect);
    const covered = obstacles.filter((point) => computeDistanceToRect(point, rect) < BODY_MARGIN);
    return Math.hypot(x - anchor.x, y - anchor.y) + covered.length * OVERLAP_COST;
  }

  return listCandidateRects(viewport)
    .map((rect) => ({ rect, cost: computeCost(rect) }))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).rect;
}
