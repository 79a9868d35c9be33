import { BADGE_SIZE, computeBadgePosition } from '../badgePosition';

const SMALL_VIEWPORT = { width: 320, height: 170 };

const createUprightBone = (x: number) => [
  { x, y: 20 },
  { x, y: 165 },
];

function positionBadge(measuredJoint, skeletonLines = []) {
  const highlight = { points: [measuredJoint], lines: [], angle: null };
  const { x, y } = computeBadgePosition(highlight, skeletonLines, SMALL_VIEWPORT);
  return { left: x, top: y, right: x + BADGE_SIZE.width, bottom: y + BADGE_SIZE.height };
}

it('lies on the side of the measured joint', () => {
  const { left } = positionBadge({ x: 160, y: 90 }, [120, 160].map(createUprightBone));

  expect(left).toBeGreaterThan(160);
});

it('changes side where the edge of the picture leaves no room', () => {
  const { left } = positionBadge({ x: 30, y: 90 }, [30, 70].map(createUprightBone));

  expect(left).toBeGreaterThan(70);
});

it('avoids a bone whose joints are above and below it', () => {
  const { left } = positionBadge({ x: 100, y: 90 }, [20, 60, 130].map(createUprightBone));

  expect(left).toBeGreaterThan(130);
});

it('moves above a stride that fills the width of the picture', () => {
  const hip = { x: 160, y: 140 };
  const legs = [20, 300].map((x) => [hip, { x, y: 160 }]);

  expect(positionBadge(hip, legs).bottom).toBeLessThan(140);
});

it('stays below the controls at the top', () => {
  expect(positionBadge({ x: 200, y: 10 }).top).toBeGreaterThanOrEqual(44);
});

it('stays out of the corner with the full-screen button', () => {
  const { right, bottom } = positionBadge({ x: 310, y: 160 });

  const gapToCorner = Math.max(SMALL_VIEWPORT.width - right, SMALL_VIEWPORT.height - bottom);
  expect(gapToCorner).toBeGreaterThanOrEqual(52);
});
