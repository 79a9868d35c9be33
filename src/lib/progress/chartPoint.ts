export interface ChartPoint {
  analysisId: string;
  thrownAt: string;
  value: number;
  valueText: string;
  /** Why the point is drawn as a diamond, or null for an ordinary point. */
  mark: string | null;
}

/** With more points than this, their circles would overlap on a phone. */
const MAX_SPARSE_POINT_COUNT = 30;

/** A dense series is drawn as dots under a moving average. */
export function isDenseSeries(points: ChartPoint[]): boolean {
  return points.length > MAX_SPARSE_POINT_COUNT;
}
