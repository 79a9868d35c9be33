import { createMetricTrend, createTrackedFix } from '@/testing/progressFixtures';

import {
  describeMetricTrend,
  describeReopenReason,
  describeResolution,
  getPhaseScoreProgress,
} from '../trackerWording';

it.each([
  [null, 'Too few throws'],
  [0.7, 'Up 0.7 of 1.0'],
  [0.97, 'Up 0.9 of 1.0'],
  [-0.02, 'Up 0.0 of 1.0'],
  [-0.4, 'Down 0.4'],
])('shows a phase score gain of %s as "%s"', (phaseScoreGain, expectedText) => {
  expect(getPhaseScoreProgress(createTrackedFix({ phaseScoreGain })).valueText).toBe(expectedText);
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
  ['absent_from_top_three', 'It stayed out of your top three for two throws.'],
  ['phase_score_rose', 'Your release score rose by 1.0 or more.'],
  ['manual', 'You marked it as resolved.'],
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
