import { createPlateau } from '@/testing/progressFixtures';

import { describePlateau } from '../plateauWording';

it('counts the throws that are still needed', () => {
  expect(describePlateau(createPlateau({ throwCount: 4, findings: [] }))).toBe(
    'Not enough throws yet: 4 of 9. We count full throws filmed side-on with 2 kg that have a distance.',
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
