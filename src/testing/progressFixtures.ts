import { subDays } from 'date-fns';

import type {
  DistancePoint,
  MetricTrend,
  Plateau,
  Progress,
  TrackedFix,
  TrendPoint,
} from '@/lib/api/types';

const BLOCK_KNEE = {
  label: 'Block knee',
  unit: 'degrees',
  unitDescription: '180° is straight',
} as const;

export function getDateDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

export function createTrendPoint(overrides?: Partial<TrendPoint>): TrendPoint {
  return {
    analysisId: 'analysis-1',
    thrownAt: getDateDaysAgo(1),
    score: 7,
    cameraView: 'side',
    throwType: 'full',
    modelVersion: '1',
    ...overrides,
  };
}

export function createDistancePoint(overrides?: Partial<DistancePoint>): DistancePoint {
  return {
    analysisId: 'analysis-1',
    thrownAt: getDateDaysAgo(1),
    distance: 40,
    implementWeightKg: 2,
    ...overrides,
  };
}

export function createMetricTrend(overrides?: Partial<MetricTrend>): MetricTrend {
  return { ...BLOCK_KNEE, startValue: 126, latestValue: 141, isFailing: true, ...overrides };
}

export function createTrackedFix(overrides?: Partial<TrackedFix>): TrackedFix {
  return {
    fixKey: 'discus.soft_block',
    title: 'Firm up your block leg',
    phaseName: 'release',
    status: 'active',
    startedAt: getDateDaysAgo(7),
    resolvedAt: null,
    resolutionReason: null,
    absentCount: 1,
    requiredAbsentCount: 2,
    phaseScoreGain: 0.7,
    requiredPhaseScoreGain: 1,
    metric: createMetricTrend(),
    hasReturned: false,
    ...overrides,
  };
}

export function createPlateau(overrides?: Partial<Plateau>): Plateau {
  return {
    cameraView: 'side',
    throwType: 'full',
    implementWeightKg: 2,
    throwCount: 12,
    requiredThrowCount: 9,
    findings: [{ ...BLOCK_KNEE, fixKey: 'discus.soft_block', longestMean: 162, shortestMean: 138 }],
    ...overrides,
  };
}

export function createProgress(overrides?: Partial<Progress>): Progress {
  return {
    scorePoints: [5.6, 6.2, 7.4].map((score, index) =>
      createTrendPoint({
        analysisId: `analysis-${index + 1}`,
        thrownAt: getDateDaysAgo(5 - index),
        score,
      }),
    ),
    scoreNoise: 0.3,
    distancePoints: [],
    personalBests: [],
    trackedFixes: [],
    plateau: null,
    ...overrides,
  };
}
