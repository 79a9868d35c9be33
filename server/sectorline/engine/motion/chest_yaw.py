"""The direction in which the chest faces, unwrapped over the turns."""

import numpy as np

from sectorline.engine.motion.smoothing import smooth_samples
from sectorline.engine.pose.sequence import FloatArray, Landmark, PoseSequence

YAW_CUTOFF_HZ = 4.0


def estimate_chest_yaw_deg(
    poses: PoseSequence, grid_sec: FloatArray, playback_speed: float
) -> FloatArray:
    """Return the yaw of the shoulder line at grid_sec, in the convention of Motion."""
    shoulders = [Landmark.LEFT_SHOULDER, Landmark.RIGHT_SHOULDER]
    right_to_left_m = -np.diff(poses.world_xyz_m[:, shoulders], axis=1)[:, 0]
    x_m, _, z_m = smooth_samples(
        poses.times_sec,
        right_to_left_m,
        poses.confidence[:, shoulders].mean(axis=1),
        grid_sec,
        YAW_CUTOFF_HZ * playback_speed,
    ).T
    return np.asarray(np.degrees(np.unwrap(np.arctan2(z_m, x_m))))
