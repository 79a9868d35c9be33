import { normaliseTypedNumber, NUMBER_PATTERN } from './typedNumber';

const KG_PER_POUND = 0.45359237;
/** No implement weighs this many kilograms, so a bare number from here up is in grams. */
const MIN_BARE_GRAMS = 100;

/** Groups: the amount, then a kilogram, gram or pound unit. */
const WEIGHT = new RegExp(
  String.raw`^(${NUMBER_PATTERN}) ?(?:(k|kgs?|kilos?|kilograms?)|(g|gr|grams?)|(#|lbs?|pounds?))?\.?$`,
);

/** Parses "2", "1,75 kg", "800 g" or "12 lb" to kilograms, or returns null. */
export function parseImplementWeight(text: string): number | null {
  const [, amountText, kilogramUnit, gramUnit, poundUnit] =
    WEIGHT.exec(normaliseTypedNumber(text)) ?? [];
  if (!amountText) return null;
  const amount = Number(amountText);
  // Two decimals make 16 lb the same implement as 7.26 kg.
  if (poundUnit) return Number((amount * KG_PER_POUND).toFixed(2));
  const isGrams = gramUnit || (!kilogramUnit && amount >= MIN_BARE_GRAMS);
  return Number((isGrams ? amount / 1000 : amount).toFixed(3));
}

/** "800 g" or "7.26 kg" */
export function formatImplementWeight(weightKg: number): string {
  return weightKg < 1 ? `${Math.round(weightKg * 1000)} g` : `${Number(weightKg.toFixed(3))} kg`;
}
