"""Replaces the stretches of a track in which a bystander's trunk was taken for the athlete's."""

import math
from collections.abc import Mapping, Sequence
from concurrent.futures import Executor
from dataclasses import replace
from functools import partial
from statistics import fmean

from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.track import Track
from sectorline.engine.pose.tracker import Tracker

PROBE_INTERVAL_SAMPLES = 8
MAX_PROBED_CONFIDENCE = 0.48
PROBE_ROTATION_RAD = math.radians(50)
MIN_PROBE_CONFIDENCE_GAIN = 0.05
MAX_HIP_SHIFT = 0.25


def repair_track(
    tracker: Tracker, executor: Executor, search_frames: Sequence[SearchFrame], track: Track
) -> Track:
    """Try other trunk angles on doubtful frames, and track outwards from any that fits better."""
    poses = dict(track.poses_by_frame_index)
    tracked_frames = [search_frame for search_frame, _ in track.pair_with_frames(search_frames)]
    for start in range(0, len(tracked_frames), PROBE_INTERVAL_SAMPLES):
        probe_index = min(
            range(len(tracked_frames))[start : start + PROBE_INTERVAL_SAMPLES],
            key=lambda index: poses[tracked_frames[index].frame.index].limb_confidence,
        )
        frame = tracked_frames[probe_index].frame
        better_pose = _find_better_trunk_angle(tracker, executor, frame, poses[frame.index])
        if better_pose is None:
            continue

        earlier_poses, later_poses = executor.map(
            partial(_follow_alternative, tracker, poses, better_pose),
            [tracked_frames[probe_index::-1], tracked_frames[probe_index:]],
        )
        new_poses = {frame.index: better_pose} | earlier_poses | later_poses
        confidence_gain = fmean(
            pose.limb_confidence - poses[index].limb_confidence for index, pose in new_poses.items()
        )
        is_same_person = all(
            _has_same_hips(pose, poses[index]) for index, pose in new_poses.items()
        )
        if confidence_gain > 0 and is_same_person:
            poses |= new_poses
    return Track(poses)


def _follow_alternative(
    tracker: Tracker, old_poses: Mapping[int, Pose], first_pose: Pose, frames: Sequence[SearchFrame]
) -> dict[int, Pose]:
    """Return the poses after first_pose, until one agrees with old_poses.

    A pose beyond MAX_HIP_SHIFT also ends them. It is included, so that the repair is rejected.
    """
    new_poses = {}
    for frame_index, pose in tracker.follow_person(frames, first_pose):
        if pose.region.compute_mismatch(old_poses[frame_index].region) < 1:
            break
        new_poses[frame_index] = pose
        if not _has_same_hips(pose, old_poses[frame_index]):
            break
    return new_poses


def _has_same_hips(pose: Pose, old_pose: Pose) -> bool:
    """A bystander who stands still is easier to read, so a repair must not move the hips."""
    return pose.region.compute_distance(old_pose.region) <= MAX_HIP_SHIFT


def _find_better_trunk_angle(
    tracker: Tracker, executor: Executor, frame: Frame, pose: Pose
) -> Pose | None:
    if pose.limb_confidence > MAX_PROBED_CONFIDENCE:
        return None
    rotated_regions = [
        replace(pose.region, angle_rad=pose.region.angle_rad + rotation_rad)
        for rotation_rad in (-PROBE_ROTATION_RAD, PROBE_ROTATION_RAD)
    ]
    best_pose = max(
        executor.map(partial(tracker.estimate_lite_pose, frame), rotated_regions),
        key=lambda candidate: candidate.limb_confidence,
    )
    is_better = best_pose.limb_confidence >= pose.limb_confidence + MIN_PROBE_CONFIDENCE_GAIN
    return tracker.estimate_full_pose(frame, best_pose.region) if is_better else None
