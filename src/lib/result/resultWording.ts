import type {
  AnalysisResult,
  AnalysisSummary,
  CameraView,
  DistanceUnit,
  FixImpact,
  ResultFix,
  ThrowType,
} from '@/lib/api/types';
import { formatDistance } from '@/utils/distance';
import { EVENT_LABELS, formatCount, formatName } from '@/utils/labels';
import { formatScore } from '@/utils/score';

export const MAX_SCORE = 10;

const IMPACT_LABELS: Record<FixImpact, string> = {
  high: 'High impact',
  medium: 'Medium impact',
  low: 'Low impact',
};

/** Each completes "Filmed ...". */
const CAMERA_VIEW_PHRASES: Record<CameraView, string> = {
  side: 'side-on',
  rear: 'from behind',
  oblique: 'at an angle',
};

export function formatResultTitle(analysis: AnalysisSummary, units: DistanceUnit): string {
  const { title, event, athleteLabel, distance } = analysis;
  const parts = [
    title ?? EVENT_LABELS[event],
    athleteLabel,
    distance !== null && formatDistance(distance, units),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function formatScoreDifference(difference: number): string {
  return `${difference < 0 ? '−' : '+'}${formatScore(Math.abs(difference))}`;
}

export function describeFix({ phaseName, kind, impact }: ResultFix): string {
  return `${formatName(phaseName)} · ${kind === 'refinement' ? 'Refinement' : IMPACT_LABELS[impact]}`;
}

/** Explain why refinements are listed, or return null if every fix is a fault. */
export function describeRefinements(fixes: ResultFix[]): string | null {
  const refinementCount = fixes.filter((fix) => fix.kind === 'refinement').length;
  if (refinementCount === 0) return null;
  return refinementCount === fixes.length
    ? 'No faults in what we measured. These three have the most room to improve.'
    : 'A refinement is not a fault. It is a check with room to improve.';
}

/** Return, for example, "full throws filmed side-on". */
export function describeThrowKind(
  kind: { throwType: ThrowType; cameraView: CameraView },
  noun: 'throw' | 'throws',
): string {
  return `${kind.throwType} ${noun} filmed ${CAMERA_VIEW_PHRASES[kind.cameraView]}`;
}

/** Say why the scores of two results that are not like for like cannot be compared. */
export function describeMismatch(first: AnalysisResult, second: AnalysisResult): string {
  const [firstView, secondView] = [first, second].map(
    ({ cameraView }) => CAMERA_VIEW_PHRASES[cameraView],
  );
  if (first.modelVersion !== second.modelVersion) {
    return 'They were scored by different versions of Sectorline.';
  }
  if (firstView !== secondView) return `One was filmed ${firstView}, the other ${secondView}.`;
  return 'One is a full throw, the other partial.';
}

function countChecks(result: AnalysisResult): { measuredCount: number; checkCount: number } {
  const measuredCount = result.measurements.length;
  return { measuredCount, checkCount: measuredCount + result.unmeasuredChecks.length };
}

export function describeCoverage(result: AnalysisResult): string {
  const { measuredCount, checkCount } = countChecks(result);
  const view = `Filmed ${CAMERA_VIEW_PHRASES[result.cameraView]}`;
  return measuredCount === checkCount
    ? `${view}: all ${checkCount} checks measured.`
    : `${view}: ${measuredCount} of ${checkCount} checks measured. Open a phase to see how to film the rest.`;
}

/** Return the facts that qualify a score: "Partial throw", "3 turns", "4 of 10 checks". */
export function getThrowTags(result: AnalysisResult): string[] {
  const { throwType, turnCount } = result;
  const { measuredCount, checkCount } = countChecks(result);
  return [
    ...(throwType === 'partial' ? ['Partial throw'] : []),
    ...(turnCount ? [formatCount(turnCount, 'turn')] : []),
    ...(measuredCount < checkCount / 2 ? [`${measuredCount} of ${checkCount} checks`] : []),
  ];
}
