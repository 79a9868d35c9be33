import { formatDayAndTime, formatDayHeading, formatResetTime } from '../dates';

jest.useFakeTimers({ now: new Date('2027-05-10T12:00:00+01:00') });

it.each([
  ['2027-05-09T23:30:00Z', 'Today'],
  ['2027-05-09T22:30:00Z', 'Yesterday'],
  ['2027-05-06T16:00:00Z', 'Thursday 6 May'],
  ['2026-05-06T16:00:00Z', 'Wednesday 6 May 2026'],
])('heads the local day of %s with %j', (date, expectedHeading) => {
  expect(formatDayHeading(date)).toBe(expectedHeading);
});

it('formats a day with its local 24-hour time', () => {
  expect(formatDayAndTime('2027-04-26T15:42:00Z')).toBe('26 Apr, 16:42');
});

it.each([
  ['2027-05-10T23:00:00Z', 'at midnight'],
  ['2027-05-10T22:00:00Z', 'at 23:00'],
  ['2027-05-11T04:00:00Z', 'tomorrow at 05:00'],
])('formats a quota reset at %s as %j', (resetsAt, expectedText) => {
  expect(formatResetTime(resetsAt)).toBe(expectedText);
});
