import { createMetricTrend, createTrackedFix } from '@/testing/progressFixtures';

import {
  describeMetricTrend,
  describeReopenReason,
  describeResolution,
  getPhaseScoreProgress,
} from '../trackerWording';

it.each([
  [null, 0, 'Release score needs to rise by 1.0. Too few throws to compare yet.'],
  [0.7, 0.7, 'Release score up 0.7 of the 1.0 needed.'],
  [0.97, 0.97, 'Release score up 0.9 of the 1.0 needed.'],
  [-0.02, 0, 'Release score unchanged. It needs to rise by 1.0.'],
  [-0.4, 0, 'Release score down 0.4. It needs to rise by 1.0.'],
])('describes a phase score gain of %s', (phaseScoreGain, fraction, description) => {
  expect(getPhaseScoreProgress(createTrackedFix({ phaseScoreGain }))).toEqual({
    fraction,
    description,
  });
});

it.each([
  [126, 141, 'Block knee has gone from 126° to 141°.'],
  [126.2, 125.9, 'Block knee is still 126°.'],
  [126, null, 'Block knee was 126° when you started.'],
  [null, 141, 'Block knee is now 141°.'],
  [null, null, null],
])('describes a metric that went from %s to %s', (startValue, latestValue, expectedText) => {
  expect(describeMetricTrend(createMetricTrend({ startValue, latestValue }))).toBe(expectedText);
});

it.each([
  ['absent_from_top_three', 'out of your top three twice'],
  ['phase_score_rose', 'release score rose by 1.0 or more'],
  ['manual', 'marked by you'],
])('says that a fix resolved by %s', (resolutionReason, expectedText) => {
  expect(describeResolution(createTrackedFix({ resolutionReason }))).toBe(expectedText);
});

it('suggests no reopening for a resolved fix whose check passes', () => {
  const fix = createTrackedFix({
    status: 'resolved',
    metric: createMetricTrend({ isFailing: false }),
  });

  expect(describeReopenReason(fix)).toBeNull();
});
