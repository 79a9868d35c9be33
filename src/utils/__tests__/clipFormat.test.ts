import { formatTimecode } from '../clipFormat';

it.each([
  [5, 0, '0:05'],
  [72.44, 1, '1:12.4'],
  [59.6, 0, '1:00'],
  [59.96, 1, '1:00.0'],
])('formats timeSec=%d with fractionDigitCount=%d as %s', (timeSec, digitCount, expectedText) => {
  expect(formatTimecode(timeSec, digitCount)).toBe(expectedText);
});
