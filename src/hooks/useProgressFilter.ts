import { useState } from 'react';

import type { ThrowEvent } from '@/lib/api/types';
import { isSameAthlete } from '@/utils/labels';

import { useAnalysisList } from './useAnalysisList';
import { useProfile } from './useProfile';

interface ProgressFilter {
  /** The empty string is the account holder. */
  athleteLabel: string;
  event: ThrowEvent;
  selectAthlete: (athleteLabel: string | undefined) => void;
  selectEvent: (event: ThrowEvent) => void;
}

/** Defaults to an athlete and an event that have recent throws, so that the tab opens on a chart. */
export function useProgressFilter(): ProgressFilter {
  const { defaultEvent } = useProfile();
  const analyses = useAnalysisList().data?.filter(({ status }) => status === 'complete') ?? [];
  const [selection, setSelection] = useState<{ athleteLabel?: string; event?: ThrowEvent }>({});

  const labels = analyses.map((analysis) => analysis.athleteLabel);
  const athleteLabel = selection.athleteLabel ?? (labels.includes(null) ? '' : (labels[0] ?? ''));
  const events = analyses
    .filter((analysis) => isSameAthlete(analysis.athleteLabel, athleteLabel))
    .map((analysis) => analysis.event);
  const recentEvent = events.includes(defaultEvent) ? defaultEvent : events[0];

  return {
    athleteLabel,
    event: selection.event ?? recentEvent ?? defaultEvent,
    selectAthlete: (label) => setSelection({ athleteLabel: label }),
    selectEvent: (event) => setSelection({ ...selection, event }),
  };
}
