import { z } from 'zod';

import { handednessValues, shotStyleValues, throwEventValues } from '@/lib/api/schema';
import type { Athlete, DistanceUnit, NoThrowDetails, Profile, ThrowEvent } from '@/lib/api/types';
import {
  athleteLabelField,
  createDistanceField,
  createImplementWeightField,
  noteField,
} from '@/lib/forms/throwFields';
import type { ThrowDetails } from '@/lib/uploadQueue/types';
import { formatDistanceInput } from '@/utils/distance';
import { formatImplementWeight } from '@/utils/implementWeight';

import { applyDetectedSetup } from './detectedSetup';
import { OVERALL_FOCUS_AREA } from './focusAreas';

export function createSetupSchema(event: ThrowEvent, units: DistanceUnit) {
  return z.object({
    event: z.enum(throwEventValues),
    shotStyle: z
      .enum(shotStyleValues)
      .nullable()
      .refine((shotStyle) => event !== 'shot' || shotStyle !== null, 'Choose glide or rotational.')
      .transform((shotStyle) => (event === 'shot' ? shotStyle : null)),
    focusAreas: z.array(z.string()),
    athleteLabel: athleteLabelField,
    handedness: z.enum(handednessValues),
    distance: createDistanceField(event, units),
    implementWeightKg: createImplementWeightField(event),
    note: noteField,
  });
}

export type SetupValues = z.input<ReturnType<typeof createSetupSchema>>;
export type SetupOutput = z.output<ReturnType<typeof createSetupSchema>>;

export function getDefaultWeightText(athlete: Athlete | undefined, event: ThrowEvent): string {
  const weight = athlete?.implementWeights.find((candidate) => candidate.event === event);
  return weight ? formatImplementWeight(weight.weightKg) : '';
}

export function getAthleteValues(
  athlete: Athlete | undefined,
  profile: Profile,
  event: ThrowEvent,
): Pick<SetupValues, 'handedness' | 'shotStyle' | 'implementWeightKg'> {
  return {
    handedness: (athlete ?? profile).handedness,
    shotStyle: athlete?.shotStyle ?? null,
    implementWeightKg: getDefaultWeightText(athlete, event),
  };
}

export function getNewThrowValues(
  accountHolder: Athlete | undefined,
  profile: Profile,
): SetupValues {
  return {
    ...getAthleteValues(accountHolder, profile, profile.defaultEvent),
    event: profile.defaultEvent,
    focusAreas: [OVERALL_FOCUS_AREA],
    athleteLabel: '',
    distance: '',
    note: '',
  };
}

/** Returns the values of an earlier submission, corrected to what the engine detected in it. */
export function getResubmissionValues(
  details: ThrowDetails,
  noThrow: NoThrowDetails | null | undefined,
  units: DistanceUnit,
): SetupValues {
  const values = applyDetectedSetup(details, noThrow);
  const { athleteLabel, distance, implementWeightKg: weightKg, note } = values;
  return {
    ...values,
    athleteLabel: athleteLabel ?? '',
    distance: distance === null ? '' : formatDistanceInput(distance, units),
    implementWeightKg: weightKg === null ? '' : formatImplementWeight(weightKg),
    note: note ?? '',
  };
}
