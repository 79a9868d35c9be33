import type { AnalysisDetail } from '@/lib/api/types';

import type { ThrowDetails } from './types';

export function getThrowDetails(analysis: AnalysisDetail): ThrowDetails {
  return {
    event: analysis.event,
    focusAreas: analysis.focusAreas,
    handedness: analysis.handedness,
    shotStyle: analysis.shotStyle,
    athleteLabel: analysis.athleteLabel,
    distance: analysis.distance,
    implementWeightKg: analysis.implementWeightKg,
    title: analysis.title,
    note: analysis.note,
    thrownAt: analysis.thrownAt,
  };
}
