import type { Joint, Measurement } from '@/lib/api/types';
import { getBoundingRect, getCentre, type Point } from '@/utils/geometry';

import { getJointPoints, type Pose } from './pose';

const BONES: [Joint, Joint][] = [
  ['left_shoulder', 'right_shoulder'],
  ['left_hip', 'right_hip'],
  ...(['left', 'right'] as const).flatMap((side): [Joint, Joint][] => [
    [`${side}_shoulder`, `${side}_elbow`],
    [`${side}_elbow`, `${side}_wrist`],
    [`${side}_shoulder`, `${side}_hip`],
    [`${side}_hip`, `${side}_knee`],
    [`${side}_knee`, `${side}_ankle`],
    [`${side}_ankle`, `${side}_toe`],
  ]),
];

function getBoneLines(pose: Pose, bones: [Joint, Joint][]): Point[][] {
  return bones.map((bone) => getJointPoints(pose, bone)).filter((points) => points.length === 2);
}

/** Return a line for each bone whose ends were both seen, and one for the neck. */
export function getSkeletonLines(pose: Pose): Point[][] {
  const head = pose.get('head');
  const shoulders = getJointPoints(pose, ['left_shoulder', 'right_shoulder']);
  const lines = getBoneLines(pose, BONES);
  if (head && shoulders.length > 0) lines.push([head, getCentre(getBoundingRect(shoulders))]);
  return lines;
}

export interface Highlight {
  points: Point[];
  lines: Point[][];
  /** The start, vertex and end of a measured joint angle. */
  angle: [Point, Point, Point] | null;
}

/** Return the parts of `pose` that `measurement` used. */
export function getHighlight(pose: Pose, { joints, unit }: Measurement): Highlight {
  const points = getJointPoints(pose, joints);
  const [start, vertex, end] = points;
  if (unit === 'degrees' && joints.length === 3 && start && vertex && end) {
    return { points, lines: [points], angle: [start, vertex, end] };
  }
  const bones = BONES.filter((bone) => bone.every((joint) => joints.includes(joint)));
  return { points, lines: joints.length === 2 ? [points] : getBoneLines(pose, bones), angle: null };
}
