import { formatImplementWeight, parseImplementWeight } from '../implementWeight';

it.each([
  ['2', 2],
  ['1,75', 1.75],
  ['7.26 KG', 7.26],
  ['4k', 4],
  ['.75', 0.75],
  ['800 g', 0.8],
  ['800', 0.8],
  ['16 lb', 7.26],
  ['12lbs.', 5.44],
])('parses %j as %d kg', (text, expectedKg) => {
  expect(parseImplementWeight(text)).toBe(expectedKg);
});

it.each(['heavy', '-2', '2 stone', '1.2.3'])('returns null for %j', (text) => {
  expect(parseImplementWeight(text)).toBeNull();
});

it.each([
  [0.8, '800 g'],
  [2, '2 kg'],
  [7.26, '7.26 kg'],
])('formats %d kg as %j', (weightKg, expectedText) => {
  expect(formatImplementWeight(weightKg)).toBe(expectedText);
});
