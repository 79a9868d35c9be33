import { z } from 'zod';

/** Trimmed text of at most `maxLength` characters. `name` completes "Keep ... to 40 characters". */
export function createTextField(name: string, maxLength: number) {
  return z.string().trim().max(maxLength, `Keep ${name} to ${maxLength} characters.`);
}

/** The same as createTextField, with null for an empty text. */
export function createOptionalTextField(name: string, maxLength: number) {
  return createTextField(name, maxLength).transform((text) => text || null);
}
