"""Projected synthetic throws, and the damage that real clips do to their poses."""

from dataclasses import replace
from functools import cache

import numpy as np

from evaluation.synthetic.camera import CameraSetup
from evaluation.synthetic.projection import project_poses
from evaluation.synthetic.throws import create_throw
from sectorline.engine.pose.sequence import OPPOSITE_INDICES


@cache
def project_throw(technique, azimuth_deg=90, noise_m=0.02, **throw_options):
    """Return the poses and the true release time."""
    motion = create_throw(technique, **throw_options)
    poses = project_poses(motion, CameraSetup(azimuth_deg), noise_m)
    return poses, motion.key_moments_sec["release"]


def keep_samples(poses, selection):
    return replace(
        poses,
        times_sec=poses.times_sec[selection],
        xy_px=poses.xy_px[selection],
        world_xyz_m=poses.world_xyz_m[selection],
        confidence=poses.confidence[selection],
        camera_offset_px=poses.camera_offset_px[selection],
    )


def slow_down(poses, playback_speed):
    return replace(
        poses,
        times_sec=poses.times_sec / playback_speed,
        duration_sec=poses.duration_sec / playback_speed,
    )


def concatenate_poses(first, second):
    return replace(
        first,
        duration_sec=first.duration_sec + second.duration_sec,
        times_sec=np.concatenate([first.times_sec, first.duration_sec + second.times_sec]),
        xy_px=np.concatenate([first.xy_px, second.xy_px]),
        world_xyz_m=np.concatenate([first.world_xyz_m, second.world_xyz_m]),
        confidence=np.concatenate([first.confidence, second.confidence]),
        camera_offset_px=np.concatenate([first.camera_offset_px, second.camera_offset_px]),
    )


def swap_sides(poses, samples, landmarks):
    """Exchange left and right as the model does, which also reverses the depth."""
    xy_px, world_xyz_m = poses.xy_px.copy(), poses.world_xyz_m.copy()
    target, source = np.ix_(samples, landmarks), np.ix_(samples, OPPOSITE_INDICES[landmarks])
    xy_px[target] = poses.xy_px[source]
    world_xyz_m[target] = poses.world_xyz_m[source] * (1, 1, -1)
    return replace(poses, xy_px=xy_px, world_xyz_m=world_xyz_m)


def hide_landmarks(poses, landmarks, start_sec, end_sec):
    confidence = poses.confidence.copy()
    confidence[np.ix_((poses.times_sec > start_sec) & (poses.times_sec < end_sec), landmarks)] = 0
    return replace(poses, confidence=confidence)
