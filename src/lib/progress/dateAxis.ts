import { differenceInYears, format, isSameDay } from 'date-fns';

import { formatTime } from '@/utils/dates';

export interface DateLabel {
  pointIndex: number;
  text: string;
}

/** With fewer points, the middle one can lie too near an end for both labels to fit. */
const MIN_POINT_COUNT_FOR_MIDDLE_LABEL = 5;

/** Label the first, middle and last of `dates`: with their times if they share a day. */
export function createDateLabels(dates: string[]): DateLabel[] {
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return [];

  const formatLabel = (date: string, pointIndex: number) => {
    if (differenceInYears(lastDate, firstDate) >= 1) return format(date, 'MMM yyyy');
    if (!isSameDay(firstDate, lastDate)) return format(date, 'd MMM');
    return pointIndex === 0 ? format(date, 'd MMM, HH:mm') : formatTime(date);
  };
  const lastIndex = dates.length - 1;
  const labelledIndices =
    dates.length < MIN_POINT_COUNT_FOR_MIDDLE_LABEL
      ? [0, lastIndex]
      : [0, Math.round(lastIndex / 2), lastIndex];
  return dates.flatMap((date, pointIndex) =>
    labelledIndices.includes(pointIndex) ? { pointIndex, text: formatLabel(date, pointIndex) } : [],
  );
}
