import {
  format,
  isEqual,
  isThisYear,
  isToday,
  isTomorrow,
  isYesterday,
  startOfTomorrow,
} from 'date-fns';

/** An ISO 8601 string, a timestamp in milliseconds or a Date. All display in the phone's zone. */
type DateInput = string | number | Date;

/** "16:42" */
export function formatTime(date: DateInput): string {
  return format(date, 'HH:mm');
}

/** "26 Apr", with the year when it is not this one. */
export function formatShortDate(date: DateInput): string {
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

function getRelativeDayName(date: DateInput): string | null {
  if (isToday(date)) return 'Today';
  return isYesterday(date) ? 'Yesterday' : null;
}

/** "Today", "Yesterday" or "26 Apr" */
export function formatRelativeDay(date: DateInput): string {
  return getRelativeDayName(date) ?? formatShortDate(date);
}

/** "Today", "Yesterday" or "Thursday 6 May" */
export function formatDayHeading(date: DateInput): string {
  return (
    getRelativeDayName(date) ?? format(date, isThisYear(date) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy')
  );
}

/** "Today, 16:42" */
export function formatDayAndTime(date: DateInput): string {
  return `${formatRelativeDay(date)}, ${formatTime(date)}`;
}

/** "at midnight", or the time and day when a change of time zone has moved the quota's reset. */
export function formatResetTime(resetsAt: DateInput): string {
  if (isEqual(resetsAt, startOfTomorrow())) return 'at midnight';
  const time = `at ${formatTime(resetsAt)}`;
  if (isToday(resetsAt)) return time;
  return isTomorrow(resetsAt) ? `tomorrow ${time}` : `on ${formatShortDate(resetsAt)} ${time}`;
}
