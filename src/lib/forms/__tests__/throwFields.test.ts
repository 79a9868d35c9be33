import { athleteLabelField, createDistanceField, createImplementWeightField } from '../throwFields';

const getMessage = (field, text) => field.safeParse(text).error.issues[0].message;

it('converts a typed distance to metres', () => {
  expect(createDistanceField('shot', 'ft').parse('46-7')).toBe(14.1986);
});

it.each([
  ['distance', createDistanceField('shot', 'm')],
  ['implement weight', createImplementWeightField('shot')],
  ['athlete label', athleteLabelField],
])('converts a blank %s to null', (_name, field) => {
  expect(field.parse('  ')).toBeNull();
});

it.each([
  ['m', 'Shot put distances run from 1 to 26 m.'],
  ['ft', 'Shot put distances run from 4 to 85 ft.'],
])('names the range in %s for an implausible distance', (units, expectedMessage) => {
  expect(getMessage(createDistanceField('shot', units), '142')).toBe(expectedMessage);
});

it('names the range for an implausible implement weight', () => {
  expect(getMessage(createImplementWeightField('javelin'), '8')).toBe(
    'Javelin weights run from 100 g to 1.5 kg.',
  );
});

it('trims an athlete label', () => {
  expect(athleteLabelField.parse(' Sam ')).toBe('Sam');
});

it('names the limit for an athlete label that is too long', () => {
  expect(getMessage(athleteLabelField, 'x'.repeat(41))).toBe('Keep the name to 40 characters.');
});
