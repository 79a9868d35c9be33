/** A regular expression source for an unsigned decimal number. */
export const NUMBER_PATTERN = String.raw`(?:\d+\.?\d*|\.\d+)`;

/** Lower-cases typed text and reduces its digits, spaces, quotes, dashes and fractions to ASCII. */
export function normaliseTypedNumber(text: string): string {
  return text
    .replace(/[¼½¾]/g, ' $&')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2044/g, '/')
    .replace(/,(?=\d|$)/g, '.')
    .replace(/[\s,]+/g, ' ')
    .trim()
    .toLowerCase();
}
