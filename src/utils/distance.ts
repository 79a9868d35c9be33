import type { DistanceUnit } from '@/lib/api/types';

export const METRES_PER_FOOT = 0.3048;
export const INCHES_PER_FOOT = 12;

/** Returns `metres` as a number of `units`. */
export function convertFromMetres(metres: number, units: DistanceUnit): number {
  return units === 'm' ? metres : metres / METRES_PER_FOOT;
}

/** "14.20", or feet and inches to the nearest quarter inch: "46-7.25". */
export function formatDistanceInput(metres: number, units: DistanceUnit): string {
  if (units === 'm') return metres.toFixed(2);
  const totalInches = Math.round(convertFromMetres(metres, 'ft') * INCHES_PER_FOOT * 4) / 4;
  return `${Math.floor(totalInches / INCHES_PER_FOOT)}-${totalInches % INCHES_PER_FOOT}`;
}

/** "14.20 m" or "46-7.25" */
export function formatDistance(metres: number, units: DistanceUnit): string {
  const text = formatDistanceInput(metres, units);
  return units === 'm' ? `${text} m` : text;
}
