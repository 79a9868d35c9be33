import { format } from 'date-fns';

import type { ResultFix, DistanceUnit } from '@/lib/api/types';
import { formatDistance } from '@/utils/distance';
import { EVENT_LABELS } from '@/utils/labels';
import { formatMeasurement, formatTarget } from '@/utils/measurements';
import { formatScore } from '@/utils/score';

import type { CompletedAnalysis } from './completedAnalysis';
import { describeFix, getThrowTags, MAX_SCORE } from './resultWording';

function formatFix(fix: ResultFix): string {
  const { label, value, unit } = fix.evidence;
  return [
    `${fix.rank}. ${fix.title} (${describeFix(fix)})`,
    `${label}: ${formatMeasurement(value, unit)}, aim for ${formatTarget(fix.evidence)}`,
    ...fix.drills.map((drill) => `Drill: ${drill.name}, ${drill.prescription}`),
  ].join('\n');
}

/** The athlete's note is private, so it is left out. */
export function createShareText(analysis: CompletedAnalysis, units: DistanceUnit): string {
  const { result, distance } = analysis;
  const heading = [
    analysis.title,
    analysis.athleteLabel,
    EVENT_LABELS[analysis.event],
    distance !== null && formatDistance(distance, units),
    ...getThrowTags(result),
    format(analysis.thrownAt, 'd MMM yyyy'),
  ];
  const summary = [
    heading.filter(Boolean).join(' · '),
    `Technique score: ${formatScore(result.score)}/${MAX_SCORE}`,
    `Next throw, think “${result.cue}”`,
  ];
  return [summary.join('\n'), ...result.fixes.map(formatFix), 'Analysed with Sectorline'].join(
    '\n\n',
  );
}

/** The name holds no text that the user typed, so it is always a valid file name. */
export function createClipFileName({ event, thrownAt }: CompletedAnalysis): string {
  return `sectorline-${event}-${format(thrownAt, 'yyyy-MM-dd-HHmm')}.mp4`;
}
