import { getFullRange, moveTrimPart, shortenTrimRange, validateTrimRange } from '../trimRange';

it('never ends the full range after the clip', () => {
  expect(getFullRange(4.699)).toEqual({ startSec: 0, endSec: 4.6 });
});

it.each([
  [0.3, 2.2, 'too_short'],
  [0.3, 2.3, 'valid'],
  [12.2, 32.2, 'valid'],
  [12.2, 32.3, 'too_long'],
])('validates %d to %d as %s despite floating-point error', (startSec, endSec, expected) => {
  expect(validateTrimRange({ startSec, endSec })).toBe(expected);
});

it('shortens a range to its last 20 seconds', () => {
  expect(shortenTrimRange({ startSec: 0, endSec: 45.1 })).toEqual({ startSec: 25.1, endSec: 45.1 });
});

describe('moveTrimPart on 2 to 6 of 10 seconds', () => {
  it.each([
    ['rounds to a tenth of a second', 'start', 1.26, [3.3, 6]],
    ['stops the start at zero', 'start', -9, [0, 6]],
    ['stops the start before the end', 'start', 9, [5.5, 6]],
    ['stops the end after the start', 'end', -9, [2, 2.5]],
    ['stops the end at the end of the clip', 'end', 9, [2, 10]],
    ['keeps the length of a range that reaches the end', 'range', 9, [6, 10]],
    ['keeps the length of a range that reaches zero', 'range', -9, [0, 4]],
  ])('%s', (_name, part, offsetSec, [startSec, endSec]) => {
    expect(moveTrimPart({ startSec: 2, endSec: 6 }, part, offsetSec, 10)).toEqual({
      startSec,
      endSec,
    });
  });
});
