import { z } from 'zod';

import { INPUT_LIMITS } from '@/lib/api/limits';
import type { DistanceUnit, ThrowEvent } from '@/lib/api/types';
import { convertFromMetres } from '@/utils/distance';
import { formatImplementWeight, parseImplementWeight } from '@/utils/implementWeight';
import { EVENT_LABELS } from '@/utils/labels';
import { parseDistance } from '@/utils/parseDistance';

import { createOptionalTextField } from './textField';

export const athleteLabelField = createOptionalTextField(
  'the name',
  INPUT_LIMITS.maxAthleteLabelLength,
);
export const titleField = createOptionalTextField('the title', INPUT_LIMITS.maxTitleLength);
export const noteField = createOptionalTextField('the note', INPUT_LIMITS.maxNoteLength);

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Converts typed text to metres, or to null if it is empty. */
export function createDistanceField(event: ThrowEvent, units: DistanceUnit) {
  const { minimum, maximum } = INPUT_LIMITS.distanceM[event];
  const lowest = Math.ceil(convertFromMetres(minimum, units));
  const highest = Math.floor(convertFromMetres(maximum, units));
  const rangeMessage = `${EVENT_LABELS[event]} distances run from ${lowest} to ${highest} ${units}.`;

  return z.string().transform((text, context) => {
    if (!text.trim()) return null;
    const distance = parseDistance(text, units);
    if ('message' in distance) return rejectInput(context, distance.message);
    const isInRange = isDistanceInRange(distance.metres, event);
    return isInRange ? distance.metres : rejectInput(context, rangeMessage);
  });
}

export function isDistanceInRange(metres: number, event: ThrowEvent): boolean {
  const { minimum, maximum } = INPUT_LIMITS.distanceM[event];
  return metres >= minimum && metres <= maximum;
}

/** Converts typed text to kilograms, or to null if it is empty. */
export function createImplementWeightField(event: ThrowEvent) {
  const { minimum, maximum } = INPUT_LIMITS.implementWeightKg[event];
  const rangeMessage = `${EVENT_LABELS[event]} weights run from ${formatImplementWeight(minimum)} to ${formatImplementWeight(maximum)}.`;

  return z.string().transform((text, context) => {
    if (!text.trim()) return null;
    const weightKg = parseImplementWeight(text);
    if (weightKg === null) return rejectInput(context, 'Type a weight like 2 kg, 800 g or 12 lb.');
    const isInRange = weightKg >= minimum && weightKg <= maximum;
    return isInRange ? weightKg : rejectInput(context, rangeMessage);
  });
}
