import type { Athlete } from '@/lib/api/types';
import type { ThrowDetails } from '@/lib/uploadQueue/types';
import { isSameAthlete } from '@/utils/labels';

export function findAthlete(athletes: Athlete[], label: string | null): Athlete | undefined {
  return athletes.find((athlete) => isSameAthlete(athlete.label, label));
}

/** Returns athletes with details as its athlete's latest throw. */
export function applyThrowToAthletes(athletes: Athlete[], details: ThrowDetails): Athlete[] {
  const { athleteLabel, event, handedness, shotStyle, implementWeightKg } = details;
  const knownAthlete = findAthlete(athletes, athleteLabel);
  const knownWeights = knownAthlete?.implementWeights ?? [];
  const updatedAthlete: Athlete = {
    label: knownAthlete?.label ?? athleteLabel,
    handedness,
    shotStyle: shotStyle ?? knownAthlete?.shotStyle ?? null,
    implementWeights:
      implementWeightKg === null
        ? knownWeights
        : [
            ...knownWeights.filter((weight) => weight.event !== event),
            { event, weightKg: implementWeightKg },
          ],
  };
  return knownAthlete
    ? athletes.map((athlete) => (athlete === knownAthlete ? updatedAthlete : athlete))
    : [...athletes, updatedAthlete];
}
