import type { AnalysisSummary, DistanceUnit } from '@/lib/api/types';
import { describeFocus } from '@/lib/setup/focusAreas';
import { formatDayAndTime, formatTime } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';
import { EVENT_LABELS } from '@/utils/labels';

type DescribedThrow = Pick<
  AnalysisSummary,
  'event' | 'title' | 'athleteLabel' | 'distance' | 'thrownAt'
> &
  // A queue item has no throwType, and a list that an earlier version cached has no focusAreas.
  Partial<Pick<AnalysisSummary, 'throwType' | 'focusAreas'>>;

/** Returns the props of ThrowRow that say which throw it is. */
export function describeThrow(
  { event, title, athleteLabel, distance, thrownAt, throwType, focusAreas = [] }: DescribedThrow,
  units: DistanceUnit,
  hasDay: boolean,
) {
  return {
    event,
    title: title ?? EVENT_LABELS[event],
    details: [
      title && EVENT_LABELS[event],
      hasDay ? formatDayAndTime(thrownAt) : formatTime(thrownAt),
      athleteLabel,
      distance !== null && formatDistance(distance, units),
      throwType === 'partial' && 'Partial',
      describeFocus(focusAreas),
    ],
  };
}
