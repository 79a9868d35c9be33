import type { AnalysisSummary, DistanceUnit } from '@/lib/api/types';
import { formatDayAndTime, formatTime } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';
import { EVENT_LABELS } from '@/utils/labels';

type DescribedThrow = Pick<
  AnalysisSummary,
  'event' | 'title' | 'athleteLabel' | 'distance' | 'thrownAt'
> &
  Partial<Pick<AnalysisSummary, 'throwType'>>;

/** Returns the props of ThrowRow that say which throw it is. */
export function describeThrow(
  { event, title, athleteLabel, distance, thrownAt, throwType }: DescribedThrow,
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
    ],
  };
}
