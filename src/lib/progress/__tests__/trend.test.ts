import { createDistancePoint, createTrendPoint, getDateDaysAgo } from '@/testing/progressFixtures';

import { computeScoreGain, createDistancePoints, createScorePoints, filterByRange } from '../trend';

it.each([
  ['30d', 1],
  ['90d', 3],
  ['all', 4],
])('keeps the throws of the range %s', (range, expectedCount) => {
  const points = [91, 89, 31, 29].map((dayCount) => ({ thrownAt: getDateDaysAgo(dayCount) }));

  expect(filterByRange(points, range)).toEqual(points.slice(-expectedCount));
});

it.each([
  [{ cameraView: 'rear' }, 'A full throw filmed from behind'],
  [{ throwType: 'partial' }, 'A partial throw filmed side-on'],
  [{ modelVersion: 'other' }, 'Scored by another version'],
])('marks only the throw with %j', (difference, expectedMark) => {
  const points = [createTrendPoint(), createTrendPoint(), createTrendPoint(difference)];

  expect(createScorePoints(points).map(({ mark }) => mark)).toEqual([null, null, expectedMark]);
});

it('measures the score gain from the first comparable throw', () => {
  const points = [
    createTrendPoint({ score: 3, cameraView: 'rear' }),
    createTrendPoint({ score: 5.6 }),
    createTrendPoint({ score: 7.4 }),
  ];

  expect(computeScoreGain(points).difference).toBe(1.8);
});

it('has no score gain without a comparable throw', () => {
  expect(
    computeScoreGain([createTrendPoint({ throwType: 'partial' }), createTrendPoint()]),
  ).toBeNull();
});

it('charts only the distances thrown with the weight of the personal best', () => {
  const best = createDistancePoint({ analysisId: 'best', distance: 45, implementWeightKg: 2 });
  const lighter = createDistancePoint({ distance: 55, implementWeightKg: 1.5 });

  expect(createDistancePoints([lighter, best], best, 'm')).toMatchObject([
    { valueText: '45.00 m', mark: 'Personal best' },
  ]);
});

it('charts distances in the chosen unit', () => {
  const best = createDistancePoint({ distance: 30.48 });

  expect(createDistancePoints([best], best, 'ft')).toMatchObject([
    { value: 100, valueText: '100-0' },
  ]);
});
