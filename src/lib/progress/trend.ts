import { isAfter, subDays } from 'date-fns';

import type { DistancePoint, DistanceUnit, TrendPoint } from '@/lib/api/types';
import { describeThrowKind } from '@/lib/result/resultWording';
import { convertFromMetres, formatDistance } from '@/utils/distance';
import { formatScore } from '@/utils/score';

import type { ChartPoint } from './chartPoint';

export type DateRange = '30d' | '90d' | 'all';

export const RANGE_DAY_COUNTS: Record<DateRange, number> = { '30d': 30, '90d': 90, all: Infinity };

export function filterByRange<Item extends { thrownAt: string }>(
  items: Item[],
  range: DateRange,
): Item[] {
  if (range === 'all') return items;
  const startDate = subDays(new Date(), RANGE_DAY_COUNTS[range]);
  return items.filter((item) => isAfter(item.thrownAt, startDate));
}

/** Scores are comparable only between throws with the same key. */
function getKindKey({ cameraView, throwType, modelVersion }: TrendPoint): string {
  return `${cameraView}/${throwType}/${modelVersion}`;
}

/** Return the latest throw of the most frequent kind. */
function findReferencePoint(points: TrendPoint[]): TrendPoint | undefined {
  const countsByKind = new Map<string, number>();
  for (const kindKey of points.map(getKindKey)) {
    countsByKind.set(kindKey, (countsByKind.get(kindKey) ?? 0) + 1);
  }
  const maxCount = Math.max(...countsByKind.values());
  return points.findLast((point) => countsByKind.get(getKindKey(point)) === maxCount);
}

/** Say how `point` is unlike `reference`, or return null if their scores are comparable. */
function describeDifference(point: TrendPoint, reference: TrendPoint): string | null {
  if (point.cameraView !== reference.cameraView || point.throwType !== reference.throwType) {
    return `A ${describeThrowKind(point, 'throw')}`;
  }
  return point.modelVersion === reference.modelVersion ? null : 'Scored by another version';
}

/** Mark each throw that is unlike most of `points`. */
export function createScorePoints(points: TrendPoint[]): ChartPoint[] {
  const reference = findReferencePoint(points);
  return points.map((point) => ({
    analysisId: point.analysisId,
    thrownAt: point.thrownAt,
    value: point.score,
    valueText: formatScore(point.score),
    mark: describeDifference(point, reference ?? point),
  }));
}

/** Keep the throws with the implement weight of `personalBest`, and mark that throw. */
export function createDistancePoints(
  points: DistancePoint[],
  personalBest: DistancePoint,
  units: DistanceUnit,
): ChartPoint[] {
  return points
    .filter((point) => point.implementWeightKg === personalBest.implementWeightKg)
    .map(({ analysisId, thrownAt, distance }) => ({
      analysisId,
      thrownAt,
      value: convertFromMetres(distance, units),
      valueText: formatDistance(distance, units),
      mark: analysisId === personalBest.analysisId ? 'Personal best' : null,
    }));
}

export interface ScoreGain {
  difference: number;
  /** The date of the throw that the difference is from. */
  baselineThrownAt: string;
}

/** Return the last score minus the first comparable one, or null if there is none. */
export function computeScoreGain(points: TrendPoint[]): ScoreGain | null {
  const last = points.at(-1);
  const first = last && points.find((point) => getKindKey(point) === getKindKey(last));
  if (!first || first === last) return null;
  const difference = Math.round((last.score - first.score) * 10) / 10;
  return { difference, baselineThrownAt: first.thrownAt };
}
