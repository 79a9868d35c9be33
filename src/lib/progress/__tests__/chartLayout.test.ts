import {
  computeChartLayout,
  computeMovingAverage,
  computeTickValues,
  findNearestIndex,
} from '../chartLayout';

const PLOT = { x: 10, y: 0, width: 200, height: 100 };

it.each([
  [
    [5.6, 7.4],
    [5, 6, 7, 8],
  ],
  [
    [7, 7],
    [5, 6, 7],
  ],
  [
    [9.6, 10],
    [8, 9, 10],
  ],
  [
    [0, 0.4],
    [0, 1, 2],
  ],
  [
    [0.5, 9.5],
    [0, 2, 4, 6, 8, 10],
  ],
  [
    [131, 168],
    [130, 140, 150, 160, 170],
  ],
])('spans %j with the ticks %j', (values, expectedTicks) => {
  expect(computeTickValues(values)).toEqual(expectedTicks);
});

it('spaces values evenly, with higher values nearer the top', () => {
  expect(computeChartLayout([5, 7, 6], PLOT).positions).toEqual([
    { x: 10, y: 100 },
    { x: 110, y: 0 },
    { x: 210, y: 50 },
  ]);
});

it('centres a single value', () => {
  expect(computeChartLayout([5], PLOT).positions[0].x).toBe(110);
});

describe('the moving average of 1,000 alternating values', () => {
  const line = computeMovingAverage(
    Array.from({ length: 1000 }, (_, x) => ({ x, y: (x % 2) * 100 })),
  );

  it('has few vertices', () => {
    expect(line).toHaveLength(41);
  });

  it('stays at their mean', () => {
    expect(Math.max(...line.map(({ y }) => Math.abs(y - 50)))).toBeLessThan(1);
  });
});

it('selects an outlier that is tapped, although another point is nearer horizontally', () => {
  const positions = [
    { x: 10, y: 90 },
    { x: 14, y: 10 },
  ];

  expect(findNearestIndex(positions, { x: 10, y: 12 })).toBe(1);
});
