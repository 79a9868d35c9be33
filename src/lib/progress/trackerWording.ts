import type { MetricTrend, TrackedFix } from '@/lib/api/types';
import { clamp } from '@/utils/geometry';
import { formatName } from '@/utils/labels';
import { formatMeasurement } from '@/utils/measurements';
import { formatScore } from '@/utils/score';

export interface RuleProgress {
  fraction: number;
  description: string;
}

export function getAbsenceProgress({ absentCount, requiredAbsentCount }: TrackedFix): RuleProgress {
  return {
    fraction: absentCount / requiredAbsentCount,
    description: `Out of your top three in ${absentCount} of the ${requiredAbsentCount} throws in a row needed.`,
  };
}

function describePhaseScore({
  phaseName,
  phaseScoreGain,
  requiredPhaseScoreGain,
}: TrackedFix): string {
  const subject = `${formatName(phaseName)} score`;
  const requiredGain = formatScore(requiredPhaseScoreGain);
  if (phaseScoreGain === null) {
    return `${subject} needs to rise by ${requiredGain}. Too few throws to compare yet.`;
  }
  // Rounding up would turn a gain of 0.97 into "up 1.0 of the 1.0 needed".
  const gain = Math.min(Math.round(phaseScoreGain * 10) / 10, requiredPhaseScoreGain - 0.1);
  if (gain > 0) return `${subject} up ${formatScore(gain)} of the ${requiredGain} needed.`;
  const change = gain === 0 ? 'unchanged' : `down ${formatScore(-gain)}`;
  return `${subject} ${change}. It needs to rise by ${requiredGain}.`;
}

export function getPhaseScoreProgress(fix: TrackedFix): RuleProgress {
  return {
    fraction: clamp((fix.phaseScoreGain ?? 0) / fix.requiredPhaseScoreGain, 0, 1),
    description: describePhaseScore(fix),
  };
}

export function describeMetricTrend(metric: MetricTrend): string | null {
  const { label, unit, startValue, latestValue } = metric;
  const start = startValue === null ? null : formatMeasurement(startValue, unit);
  const latest = latestValue === null ? null : formatMeasurement(latestValue, unit);
  if (latest === null) return start && `${label} was ${start} when you started.`;
  if (start === null) return `${label} is now ${latest}.`;
  return start === latest
    ? `${label} is still ${latest}.`
    : `${label} has gone from ${start} to ${latest}.`;
}

export function describeResolution(fix: TrackedFix): string {
  switch (fix.resolutionReason) {
    case 'absent_from_top_three':
      return 'out of your top three twice';
    case 'phase_score_rose':
      return `${fix.phaseName} score rose by ${formatScore(fix.requiredPhaseScoreGain)} or more`;
    default:
      return 'marked by you';
  }
}

/** Say why a resolved fix may need reopening, or return null if nothing suggests it. */
export function describeReopenReason({ status, hasReturned, metric }: TrackedFix): string | null {
  if (status !== 'resolved') return null;
  if (hasReturned) return 'This fault has come back since it was resolved.';
  const value = metric?.latestValue ?? metric?.startValue ?? null;
  if (!metric?.isFailing || value === null) return null;
  return `${metric.label} is still off target at ${formatMeasurement(value, metric.unit)}.`;
}
