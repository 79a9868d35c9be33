import { clamp, getBoundingRect, getCentre, type Point, type Size } from '@/utils/geometry';
import { spacing } from '@/utils/theme';

import type { Highlight } from './skeleton';

/** The space for a measured value and its label. */
export const BADGE_SIZE = { width: 84, height: 68 };
export const BADGE_VALUE_HEIGHT = 30;

/** The strip at the top of a picture that holds "Show me" or a caption. */
const TOP_CONTROLS_HEIGHT = 48;

export interface BadgePosition extends Point {
  /** The side of the athlete on which the badge lies. */
  side: 'left' | 'right';
}

/** Position a badge level with the measured joints, on the nearer side of the body that has room. */
export function computeBadgePosition(
  highlight: Highlight,
  jointPoints: Point[],
  viewport: Size,
): BadgePosition {
  const anchor = highlight.angle?.[1] ?? getCentre(getBoundingRect(highlight.points));
  const maxY = viewport.height - BADGE_SIZE.height;
  const y = clamp(anchor.y - BADGE_VALUE_HEIGHT / 2, Math.min(TOP_CONTROLS_HEIGHT, maxY), maxY);
  const levelPoints = jointPoints.filter(
    (point) => point.y > y - spacing.lg && point.y < y + BADGE_SIZE.height,
  );
  const body = getBoundingRect([...highlight.points, ...levelPoints]);

  const maxX = viewport.width - BADGE_SIZE.width - spacing.xs;
  const leftX = body.x - spacing.md - BADGE_SIZE.width;
  const rightX = body.x + body.width + spacing.md;
  const isRightNearer = anchor.x >= getCentre(body).x;
  return leftX < 0 || (isRightNearer && rightX <= maxX + spacing.sm)
    ? { side: 'right', x: Math.min(rightX, maxX), y }
    : { side: 'left', x: leftX, y };
}
