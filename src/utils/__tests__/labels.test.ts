import { isSameAthlete } from '../labels';

it.each([
  ['case and outer spaces', 'Priya', ' priya '],
  ['inner spaces', 'Sam Okafor', 'Sam\u00a0 Okafor'],
  ['the shape of an apostrophe', "O'Neil", 'O’Neil'],
  ['the encoding of an accent', 'Zo\u00eb', 'Zoe\u0308'],
])('matches labels that differ only in %s', (_difference, firstLabel, secondLabel) => {
  expect(isSameAthlete(firstLabel, secondLabel)).toBe(true);
});

it('tells a label from the account holder', () => {
  expect(isSameAthlete('Me', null)).toBe(false);
});
