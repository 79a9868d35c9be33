import type { MetricTrend, TrackedFix } from '@/lib/api/types';
import { formatMeasurement } from '@/utils/measurements';
import { formatScore } from '@/utils/score';

/** How near a fix is to resolving by one of the two automatic rules. */
export interface RuleProgress {
  label: string;
  valueText: string;
  fraction: number;
}

export function getAbsenceProgress({ absentCount, requiredAbsentCount }: TrackedFix): RuleProgress {
  return {
    label: 'Keep it out of your top three',
    valueText: `${absentCount} of ${requiredAbsentCount} throws`,
    fraction: absentCount / requiredAbsentCount,
  };
}

export function getPhaseScoreProgress(fix: TrackedFix): RuleProgress {
  const { phaseScoreGain: gain, requiredPhaseScoreGain: requiredGain } = fix;
  const label = `Or raise your ${fix.phaseName} score`;
  if (gain === null) return { label, valueText: 'Too few throws', fraction: 0 };

  // Rounding alone would show a gain of 0.97 as "Up 1.0 of 1.0" on a fix that is still active.
  const shownGain = Math.min(Math.round(gain * 10) / 10, requiredGain - 0.1);
  return {
    label,
    valueText:
      shownGain < 0
        ? `Down ${formatScore(-shownGain)}`
        : `Up ${formatScore(shownGain)} of ${formatScore(requiredGain)}`,
    fraction: gain / requiredGain,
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
      return 'It stayed out of your top three for two throws.';
    case 'phase_score_rose':
      return `Your ${fix.phaseName} score rose by ${formatScore(fix.requiredPhaseScoreGain)} or more.`;
    default:
      return 'You marked it as resolved.';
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
