import { sum, type Point, type Rect } from '@/utils/geometry';

export interface AxisTick {
  value: number;
  y: number;
}

export interface ChartLayout {
  ticks: AxisTick[];
  positions: Point[];
}

const TICK_STEPS = [1, 2, 5, 10, 20, 50];
const MAX_TICK_STEP = 100;
const MIN_INTERVAL_COUNT = 2;
const MAX_INTERVAL_COUNT = 5;

/** The moving average spans this fraction of the points on each side. */
const AVERAGE_RADIUS_FRACTION = 0.06;
const AVERAGE_VERTEX_COUNT = 40;

/** Return evenly spaced whole numbers that span `values`, which must be positive or zero. */
export function computeTickValues(values: number[]): number[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const countIntervals = (step: number) => Math.ceil(maximum / step) - Math.floor(minimum / step);
  const step =
    TICK_STEPS.find((size) => countIntervals(size) <= MAX_INTERVAL_COUNT) ?? MAX_TICK_STEP;
  const intervalCount = Math.max(countIntervals(step), MIN_INTERVAL_COUNT);
  const firstMultiple = Math.max(Math.ceil(maximum / step) - intervalCount, 0);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstMultiple + index) * step);
}

/**
 * Space `values` evenly across `plot`, in order. On a time axis, the throws of one practice would
 * cover each other.
 */
export function computeChartLayout(values: number[], plot: Rect): ChartLayout {
  const tickValues = computeTickValues(values);
  const minimum = Math.min(...tickValues);
  const maximum = Math.max(...tickValues);
  const getY = (value: number) => plot.y + (plot.height * (maximum - value)) / (maximum - minimum);
  const getX = (index: number) =>
    plot.x + plot.width * (values.length > 1 ? index / (values.length - 1) : 0.5);
  return {
    ticks: tickValues.map((value) => ({ value, y: getY(value) })),
    positions: values.map((value, index) => ({ x: getX(index), y: getY(value) })),
  };
}

/** Return a line of about AVERAGE_VERTEX_COUNT vertices, from the first position to the last. */
export function computeMovingAverage(positions: Point[]): Point[] {
  const radius = Math.ceil(positions.length * AVERAGE_RADIUS_FRACTION);
  const stride = Math.ceil(positions.length / AVERAGE_VERTEX_COUNT);
  return positions.flatMap(({ x }, index) => {
    if (index % stride !== 0 && index !== positions.length - 1) return [];
    const neighbours = positions.slice(Math.max(index - radius, 0), index + radius + 1);
    return { x, y: sum(neighbours.map(({ y }) => y)) / neighbours.length };
  });
}

export function findNearestIndex(positions: Point[], target: Point): number {
  const distances = positions.map(({ x, y }) => Math.hypot(x - target.x, y - target.y));
  return distances.indexOf(Math.min(...distances));
}
