import type { Joint, KeyFrame, PoseFrame, PoseTrack } from '@/lib/api/types';
import { interpolatePoint, type Point } from '@/utils/geometry';

/** The position of each joint that was seen. */
export type Pose = ReadonlyMap<Joint, Point>;

/** Even a motionless athlete is sampled about twice a second, so a longer gap is a lost track. */
const MAX_SAMPLE_GAP_SEC = 0.6;

/** Half a frame at 60 frames a second, the highest rate of a stored clip. */
const SAME_FRAME_TOLERANCE_SEC = 1 / 120;

export function getSamplePose(track: PoseTrack, { coordinates }: PoseFrame): Pose {
  const pose = new Map<Joint, Point>();
  track.joints.forEach((joint, jointIndex) => {
    const x = coordinates[2 * jointIndex];
    const y = coordinates[2 * jointIndex + 1];
    if (typeof x === 'number' && typeof y === 'number') pose.set(joint, { x, y });
  });
  return pose;
}

export function getKeyFramePose({ jointPositions }: KeyFrame): Pose {
  return new Map(jointPositions.map(({ joint, x, y }) => [joint, { x, y }]));
}

/** Return the positions of those of `joints` that were seen. */
export function getJointPoints(pose: Pose, joints: readonly Joint[]): Point[] {
  return joints.flatMap((joint) => pose.get(joint) ?? []);
}

function interpolatePose(startPose: Pose, endPose: Pose, fraction: number): Pose {
  const pose = new Map<Joint, Point>();
  startPose.forEach((start, joint) => {
    const end = endPose.get(joint);
    if (end) pose.set(joint, interpolatePoint(start, end, fraction));
  });
  return pose;
}

/** Return the pose at `timeSec`, or null where the athlete was not tracked. */
export function getPoseAtTime(track: PoseTrack, timeSec: number): Pose | null {
  const nextIndex = track.frames.findIndex(
    (sample) => sample.timeSec > timeSec - SAME_FRAME_TOLERANCE_SEC,
  );
  const next = track.frames[nextIndex];
  if (!next) return null;
  if (next.timeSec < timeSec + SAME_FRAME_TOLERANCE_SEC) return getSamplePose(track, next);

  const previous = track.frames[nextIndex - 1];
  if (!previous || next.timeSec - previous.timeSec > MAX_SAMPLE_GAP_SEC) return null;
  const fraction = (timeSec - previous.timeSec) / (next.timeSec - previous.timeSec);
  return interpolatePose(getSamplePose(track, previous), getSamplePose(track, next), fraction);
}
