import { computeBadgePosition } from '../badgePosition';

const VIEWPORT = { width: 390, height: 250 };

it.each([
  ['beside a measured knee on the right', 220, 180, 'right'],
  ['beside a measured knee on the left', 180, 220, 'left'],
  ['away from the left edge', 30, 70, 'right'],
  ['away from the right edge', 360, 320, 'left'],
])('positions the badge %s', (_description, measuredX, otherX, expectedSide) => {
  const knees = [measuredX, otherX].map((x) => ({ x, y: 150 }));
  const highlight = { points: [knees[0]], lines: [], angle: null };

  expect(computeBadgePosition(highlight, knees, VIEWPORT).side).toBe(expectedSide);
});

it('keeps the badge of a raised hand below the controls at the top', () => {
  const points = [{ x: 200, y: 10 }];

  const position = computeBadgePosition({ points, lines: [], angle: null }, points, VIEWPORT);

  expect(position.y).toBeGreaterThanOrEqual(44);
});
