import { formatScore, getScoreColor } from '../score';

it.each([
  [7.5, 'statusSuccess'],
  [7.4, 'statusWarning'],
  [5, 'statusWarning'],
  [4.9, 'statusError'],
])('colours a score of %d with %s', (score, expectedColor) => {
  expect(getScoreColor(score)).toBe(expectedColor);
});

it('keeps the decimal of a whole score', () => {
  expect(formatScore(7)).toBe('7.0');
});
