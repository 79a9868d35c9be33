import { createPlateau } from '@/testing/progressFixtures';

import { describePlateau } from '../plateauWording';

it('counts the throws that are still needed', () => {
  expect(describePlateau(createPlateau({ throwCount: 4, findings: [] }))).toBe(
    'Not enough throws yet. It takes 9 full throws filmed side-on with 2 kg, each with a distance. You have 4.',
  );
});

it('says so when no metric differs', () => {
  expect(describePlateau(createPlateau({ findings: [] }))).toMatch(/^Nothing we measure sets/);
});

it('words a finding as an association', () => {
  const text = describePlateau(createPlateau());

  expect(text).toMatch(/goes with/);
  expect(text).not.toMatch(/cause/);
});
