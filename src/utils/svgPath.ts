import type { Point } from '@/utils/geometry';

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createLinePath(points: readonly Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}

/** Return one path of circles, which draws far more quickly than an element for each. */
export function createCirclesPath(centres: readonly Point[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centres
    .map(({ x, y }) => formatPoint({ x: x - radius, y }))
    .map((start) => `M${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`)
    .join('');
}

export function createDiamondsPath(centres: readonly Point[], radius: number): string {
  const sides = `l${radius} ${-radius}l${radius} ${radius}l${-radius} ${radius}Z`;
  return centres.map(({ x, y }) => `M${formatPoint({ x: x - radius, y })}${sides}`).join('');
}

/** Return the sector inside the angle start-vertex-end. */
export function createAnglePath(start: Point, vertex: Point, end: Point, radius: number): string {
  const getDirectionRad = ({ x, y }: Point) => Math.atan2(y - vertex.y, x - vertex.x);
  const formatArcPoint = (directionRad: number) =>
    formatPoint({
      x: vertex.x + radius * Math.cos(directionRad),
      y: vertex.y + radius * Math.sin(directionRad),
    });
  const startRad = getDirectionRad(start);
  const endRad = getDirectionRad(end);
  const sweepFlag = Math.sin(endRad - startRad) > 0 ? 1 : 0;
  const arc = `A${radius} ${radius} 0 0 ${sweepFlag} ${formatArcPoint(endRad)}`;
  return `M${formatPoint(vertex)}L${formatArcPoint(startRad)}${arc}Z`;
}
