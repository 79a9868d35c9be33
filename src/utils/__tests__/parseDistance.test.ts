import { formatDistanceInput } from '../distance';
import { parseDistance } from '../parseDistance';

const convertToMetres = (feet, inches) => expect.closeTo((feet * 12 + inches) * 0.0254, 5);

it.each([
  '14.2',
  '14,2',
  '14.2 m',
  '14,20m',
  ' 14.20 ',
  '14.2 M',
  '14.2\u00a0m',
  '14.2 metres',
  '14.2 meters',
  '14m20',
  '14 m 20 cm',
  '１４．２',
])('parses %j as 14.2 metres', (text) => {
  expect(parseDistance(text, 'm')).toEqual({ metres: 14.2 });
});

describe.each(['m', 'ft'])('with units=%s', (units) => {
  it.each([
    `46'7"`,
    `46' 7"`,
    `46'7`,
    `46'7''`,
    `46'-7"`,
    '46’7”',
    '46′7″',
    '46-7',
    '46-07',
    '46 – 7',
    '46 ft 7',
    '46ft 7in',
    '46 ft. 7 in.',
    '46 feet, 7 inches',
  ])('parses %j as 46 feet 7 inches', (text) => {
    expect(parseDistance(text, units)).toEqual({ metres: convertToMetres(46, 7) });
  });
});

it.each(['46-7.25', '46-7,25', '46-07.25', '46-7 1/4', `46' 7¼"`, '46 7.25'])(
  'parses the quarter inch in %j',
  (text) => {
    expect(parseDistance(text, 'ft')).toEqual({ metres: convertToMetres(46, 7.25) });
  },
);

it.each([
  ['46', 0],
  [`46'`, 0],
  ['46.0', 0],
  ['46.5 ft', 6],
  ['46.00', 0],
  ['46.25', 3],
  ['46.50', 6],
  ['46.75', 9],
  ['46.005', 0.06],
])('parses %j as 46 feet %d inches', (text, inches) => {
  expect(parseDistance(text, 'ft')).toEqual({ metres: convertToMetres(46, inches) });
});

it('lets a typed unit override the profile units', () => {
  expect(parseDistance('14.2 m', 'ft')).toEqual({ metres: 14.2 });
});

it.each([
  ['46.7', '46-7'],
  ['46,07', '46-7'],
  ['46.11', '46-11'],
])('asks for a unit when %j in feet could mean %s', (text, feetAndInches) => {
  expect(parseDistance(text, 'ft')).toEqual({ message: expect.stringContaining(feetAndInches) });
});

it('refuses 12 or more inches', () => {
  expect(parseDistance('46-12', 'ft')).toEqual({ message: expect.stringContaining('under 12') });
});

it.each(['far', '-14', '14.2.1', '1e2', '14 10', '14m5', '14 yards'])(
  'answers %j with an example of the format',
  (text) => {
    expect(parseDistance(text, 'm')).toEqual({ message: expect.stringContaining('like 14.20') });
  },
);

it.each(['46-0', '46-7.25', '199-11.75', '7-0.5'])(
  'displays the typed distance %s unchanged',
  (text) => {
    expect(formatDistanceInput(parseDistance(text, 'ft').metres, 'ft')).toBe(text);
  },
);
