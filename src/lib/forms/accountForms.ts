import { z } from 'zod';

import { INPUT_LIMITS } from '@/lib/api/limits';
import { distanceUnitValues, handednessValues, throwEventValues } from '@/lib/api/schema';

import { createTextField } from './textField';

export const INVALID_EMAIL_MESSAGE = "That doesn't look like an e-mail address.";
export const DELETE_CONFIRMATION_WORD = 'DELETE';

const WHOLE_CODE = new RegExp(String.raw`\b\d{${INPUT_LIMITS.signInCodeLength}}\b`);

export const signInFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your e-mail address.')
    // The server has the full rules, which allow letters outside ASCII.
    .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@.]+$/, error: INVALID_EMAIL_MESSAGE })),
});

export const profileFormSchema = z.object({
  displayName: createTextField('your name', INPUT_LIMITS.maxDisplayNameLength).min(
    1,
    'Enter your name.',
  ),
  defaultEvent: z.enum(throwEventValues),
  handedness: z.enum(handednessValues),
  units: z.enum(distanceUnitValues),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

/** Returns the code's digits from typed or pasted text, such as "481 702" or a line of the mail. */
export function extractSignInCode(text: string): string {
  const asciiText = text.normalize('NFKC');
  return (
    WHOLE_CODE.exec(asciiText)?.[0] ??
    asciiText.replace(/\D/g, '').slice(0, INPUT_LIMITS.signInCodeLength)
  );
}

export function isDeleteConfirmed(text: string): boolean {
  return text.trim().toUpperCase() === DELETE_CONFIRMATION_WORD;
}
