import {
  discusFocusAreaValues,
  hammerFocusAreaValues,
  javelinFocusAreaValues,
  shotFocusAreaValues,
} from '@/lib/api/schema';
import type { ThrowEvent } from '@/lib/api/types';
import { formatName } from '@/utils/labels';

export const OVERALL_FOCUS_AREA = 'overall';

export const FOCUS_AREAS_BY_EVENT: Record<ThrowEvent, readonly string[]> = {
  discus: discusFocusAreaValues,
  shot: shotFocusAreaValues,
  hammer: hammerFocusAreaValues,
  javelin: javelinFocusAreaValues,
};

function defaultToOverall(focusAreas: string[]): string[] {
  return focusAreas.length > 0 ? focusAreas : [OVERALL_FOCUS_AREA];
}

/** "overall" excludes the other areas, and stands in when none is selected. */
export function toggleFocusArea(selectedAreas: string[], toggledArea: string): string[] {
  if (toggledArea === OVERALL_FOCUS_AREA) return [OVERALL_FOCUS_AREA];
  const otherAreas = selectedAreas.filter(
    (area) => area !== toggledArea && area !== OVERALL_FOCUS_AREA,
  );
  return selectedAreas.includes(toggledArea)
    ? defaultToOverall(otherAreas)
    : [...otherAreas, toggledArea];
}

export function filterFocusAreas(selectedAreas: string[], event: ThrowEvent): string[] {
  return defaultToOverall(
    selectedAreas.filter((area) => FOCUS_AREAS_BY_EVENT[event].includes(area)),
  );
}

/** Returns, for example, "Focus: entry, power position", or null for an overall focus. */
export function describeFocus(focusAreas: string[]): string | null {
  const names = focusAreas.filter((area) => area !== OVERALL_FOCUS_AREA).map(formatName);
  return names.length > 0 ? `Focus: ${names.join(', ').toLowerCase()}` : null;
}
