import type { NoThrowDetails } from '@/lib/api/types';
import type { ThrowDetails } from '@/lib/uploadQueue/types';
import { EVENT_LABELS } from '@/utils/labels';

import { filterFocusAreas } from './focusAreas';

/** Returns details with the event, hand or shot style that the engine detected in the clip. */
export function applyDetectedSetup(
  details: ThrowDetails,
  noThrow: NoThrowDetails | null | undefined,
): Omit<ThrowDetails, 'title' | 'thrownAt'> {
  const { athleteLabel, distance, note } = details;
  const event = noThrow?.detectedEvent ?? details.event;
  return {
    event,
    shotStyle: noThrow?.detectedShotStyle ?? (event === 'shot' ? details.shotStyle : null),
    focusAreas: filterFocusAreas(details.focusAreas, event),
    handedness: noThrow?.detectedHandedness ?? details.handedness,
    implementWeightKg: event === details.event ? details.implementWeightKg : null,
    athleteLabel,
    distance,
    note,
  };
}

/** Completes "Analyse as ...". Null if the user has to choose, as for the style of a shot put. */
export function describeDetectedSetup(noThrow: NoThrowDetails): string | null {
  const { detectedEvent, detectedHandedness, detectedShotStyle } = noThrow;
  if (detectedEvent === 'shot') return null;
  if (detectedEvent) return EVENT_LABELS[detectedEvent].toLowerCase();
  return detectedHandedness ? `${detectedHandedness}-handed` : (detectedShotStyle ?? null);
}
