import { isFuture } from 'date-fns';
import { z } from 'zod';

import type { AnalysisDetail, AnalysisUpdate, DistanceUnit } from '@/lib/api/types';
import {
  athleteLabelField,
  createDistanceField,
  createImplementWeightField,
  noteField,
  titleField,
} from '@/lib/forms/throwFields';
import { formatDistanceInput } from '@/utils/distance';
import { formatImplementWeight } from '@/utils/implementWeight';

export function createEditSchema({ event, thrownAt }: AnalysisDetail, units: DistanceUnit) {
  return z.object({
    distance: createDistanceField(event, units),
    implementWeightKg: createImplementWeightField(event),
    title: titleField,
    athleteLabel: athleteLabelField,
    // The stored date is accepted even if a slow clock on the phone puts it in the future.
    thrownAt: z.string().refine((date) => date === thrownAt || !isFuture(date), {
      message: "A throw can't be dated in the future.",
    }),
    note: noteField,
  });
}

type EditSchema = ReturnType<typeof createEditSchema>;
export type EditFormValues = z.input<EditSchema>;

export function getEditFormValues(analysis: AnalysisDetail, units: DistanceUnit): EditFormValues {
  const { distance, implementWeightKg } = analysis;
  return {
    distance: distance === null ? '' : formatDistanceInput(distance, units),
    implementWeightKg: implementWeightKg === null ? '' : formatImplementWeight(implementWeightKg),
    title: analysis.title ?? '',
    athleteLabel: analysis.athleteLabel ?? '',
    thrownAt: analysis.thrownAt,
    note: analysis.note ?? '',
  };
}

/** A distance in feet is rounded for display, so sending an unchanged one would alter it. */
export function selectChangedFields(
  values: z.output<EditSchema>,
  dirtyFields: Partial<Record<string, boolean>>,
): AnalysisUpdate {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
}
