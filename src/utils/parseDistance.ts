import type { DistanceUnit } from '@/lib/api/types';

import { INCHES_PER_FOOT, METRES_PER_FOOT } from './distance';
import { normaliseTypedNumber, NUMBER_PATTERN } from './typedNumber';

/** A distance, or a message for the user that says why the text is not one. */
type ParsedDistance = { metres: number } | { message: string };

const METRE_UNIT = String.raw`(?:m|met(?:re|er)s?)\.?`;
const FOOT_UNIT = String.raw`(?:'|ft\.?|feet|foot)`;
const INCH_UNIT = String.raw`(?:"|ins?\.?|inch|inches)`;

const BARE_NUMBER = new RegExp(`^${NUMBER_PATTERN}$`);
const METRES = new RegExp(`^(${NUMBER_PATTERN}) ?${METRE_UNIT}$`);
/** "14m20" and "14 m 5 cm". "14m5" could be 14.05 or 14.50, so it does not match. */
const METRES_AND_CENTIMETRES = new RegExp(
  String.raw`^(\d+) ?${METRE_UNIT} ?(\d\d|\d(?= ?cm))(?: ?cm)?$`,
);
const FEET = new RegExp(`^(${NUMBER_PATTERN}) ?${FOOT_UNIT}$`);
/** Groups: feet, separator, inches, and the numerator and denominator of a fraction of an inch. */
const FEET_AND_INCHES = new RegExp(
  String.raw`^(\d+)( ?${FOOT_UNIT} ?-? ?| ?- ?| )(${NUMBER_PATTERN})(?:[ -]([1-3])/([24]))? ?(?:${INCH_UNIT}|ft)?$`,
);

const FORMAT_MESSAGES: Record<DistanceUnit, string> = {
  m: 'Type the distance in metres, like 14.20.',
  ft: 'Type the distance in feet and inches, like 46-7.25.',
};

/** Parses a typed distance. A unit in `text` overrides `units`, which applies to a bare number. */
export function parseDistance(text: string, units: DistanceUnit): ParsedDistance {
  const input = normaliseTypedNumber(text);
  if (BARE_NUMBER.test(input))
    return units === 'm' ? { metres: Number(input) } : parseBareFeet(input);
  return parseMetric(input) ?? parseImperial(input, units) ?? { message: FORMAT_MESSAGES[units] };
}

function parseMetric(input: string): ParsedDistance | null {
  const [, metres, centimetres = 0] =
    METRES.exec(input) ?? METRES_AND_CENTIMETRES.exec(input) ?? [];
  return metres ? { metres: Number(metres) + Number(centimetres) / 100 } : null;
}

function parseImperial(input: string, units: DistanceUnit): ParsedDistance | null {
  const [, decimalFeet] = FEET.exec(input) ?? [];
  if (decimalFeet) return convertFeet(Number(decimalFeet));

  const [, feet, separator, inches, numerator = 0, denominator = 1] =
    FEET_AND_INCHES.exec(input) ?? [];
  // To someone who works in metres, "14 10" is a mistyped 14.10.
  if (!feet || (separator === ' ' && units === 'm')) return null;
  const totalInches = Number(inches) + Number(numerator) / Number(denominator);
  if (totalInches >= INCHES_PER_FOOT) {
    return {
      message: `That reads as ${feet} feet ${totalInches} inches. Inches must be under 12.`,
    };
  }
  return convertFeet(Number(feet) + totalInches / INCHES_PER_FOOT);
}

/** Throwers type "46.7" both for 46 feet 7 inches and for 46.7 feet, so it needs a unit. */
function parseBareFeet(input: string): ParsedDistance {
  const [feet, decimals = ''] = input.split('.');
  const possibleInches = Number(decimals);
  if (feet && decimals.length <= 2 && possibleInches > 0 && possibleInches < INCHES_PER_FOOT) {
    return {
      message: `Do you mean ${feet}-${possibleInches}, ${input} ft or ${input} m? Type one of those.`,
    };
  }
  return convertFeet(Number(input));
}

/** A quarter inch is exactly 0.00635 m, so five decimals lose nothing. */
function convertFeet(feet: number): ParsedDistance {
  return { metres: Number((feet * METRES_PER_FOOT).toFixed(5)) };
}
