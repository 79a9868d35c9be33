import { createMeasurement } from '@/testing/resultFixtures';

import { describeUnit, formatMeasurement, formatTarget, getGaugeFractions } from '../measurements';

it.each([
  [140.6, 'degrees', '141°'],
  [-12.2, 'percent', '−12%'],
  [-0.2, 'degrees', '0°'],
])('formats %d %s as %s', (value, unit, expectedText) => {
  expect(formatMeasurement(value, unit)).toBe(expectedText);
});

it.each([
  [160, 180, '160–180°'],
  [160, null, '160° or more'],
  [null, 15, '15° or less'],
  [-10, 5, '−10° to 5°'],
])('formats the target from %s to %s as %s', (targetMin, targetMax, expectedText) => {
  expect(formatTarget(createMeasurement({ targetMin, targetMax }))).toBe(expectedText);
});

it.each([
  ['percent', 'of leg length', 'Per cent of leg length'],
  ['degrees', 'from upright', 'Degrees from upright'],
  ['degrees', '180° is straight', '180° is straight'],
])('describes %s "%s"', (unit, unitDescription, expectedText) => {
  expect(describeUnit(unit, unitDescription)).toBe(expectedText);
});

it('extends an open target range to the end of the gauge', () => {
  const measurement = createMeasurement({
    value: 120,
    targetMin: 160,
    targetMax: null,
    scaleMin: 100,
    scaleMax: 180,
  });

  expect(getGaugeFractions(measurement)).toEqual({ value: 0.25, targetStart: 0.75, targetEnd: 1 });
});
