import type { DistanceUnit, Handedness, ShotStyle, ThrowEvent } from '@/lib/api/types';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const EVENT_LABELS: Record<ThrowEvent, string> = {
  discus: 'Discus',
  shot: 'Shot put',
  hammer: 'Hammer',
  javelin: 'Javelin',
};

export const HANDEDNESS_LABELS: Record<Handedness, string> = { left: 'Left', right: 'Right' };

export const SHOT_STYLE_LABELS: Record<ShotStyle, string> = {
  glide: 'Glide',
  rotational: 'Rotational',
};

export const UNIT_LABELS: Record<DistanceUnit, string> = { m: 'Metres', ft: 'Feet' };

export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Formats a focus area or phase name: "power_position" becomes "Power position". */
export function formatName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');
}

/** Compares athlete labels as the server does. Null and "" both mean the account holder. */
export function isSameAthlete(firstLabel: string | null, secondLabel: string | null): boolean {
  return normaliseAthleteLabel(firstLabel) === normaliseAthleteLabel(secondLabel);
}

function normaliseAthleteLabel(label: string | null): string {
  return (label ?? '').normalize().trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
}

/** Formats a count with its noun: "1 clip", "2 clips". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
