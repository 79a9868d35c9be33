import { formatDistance } from '../distance';

it('formats metres to the centimetre', () => {
  expect(formatDistance(44.8, 'm')).toBe('44.80 m');
});

it('formats feet and inches to the quarter inch', () => {
  expect(formatDistance(14.206, 'ft')).toBe('46-7.25');
});

it('carries inches that round to 12 into the feet', () => {
  expect(formatDistance(14.325, 'ft')).toBe('47-0');
});
