"""The direction in which the chest faces, unwrapped over the turns."""

import numpy as np

from sectorline.engine.motion.geometry import wrap_angle_deg
from sectorline.engine.motion.landmark_groups import SHOULDERS
from sectorline.engine.motion.prior import MotionPrior
from sectorline.engine.motion.smoothing import compute_inlier_shares, smooth_samples
from sectorline.engine.pose.sequence import FloatArray, Landmark, PoseSequence

YAW_CUTOFF_HZ = 4.0
OUTLIER_CUTOFF_HZ = 2.0
OUTLIER_TOLERANCE_DEG = 45.0


def measure_shoulder_yaw_rad(poses: PoseSequence) -> FloatArray:
    """Return each sample's yaw, from -pi to pi: 0 faces the camera and pi/2 image right."""
    left_m = poses.world_xyz_m[:, Landmark.LEFT_SHOULDER]
    x_m, _, z_m = (left_m - poses.world_xyz_m[:, Landmark.RIGHT_SHOULDER]).T
    return np.asarray(np.arctan2(z_m, x_m))


def estimate_chest_yaw_deg(
    poses: PoseSequence, grid_sec: FloatArray, prior: MotionPrior
) -> FloatArray:
    yaw_deg = _unwrap_yaw_deg(np.degrees(measure_shoulder_yaw_rad(poses)), prior)[:, None]
    weights = poses.confidence[:, SHOULDERS].mean(axis=1)
    weights *= compute_inlier_shares(
        poses.times_sec,
        yaw_deg,
        weights,
        grid_sec,
        OUTLIER_CUTOFF_HZ * prior.playback_speed,
        OUTLIER_TOLERANCE_DEG,
    )
    cutoff_hz = YAW_CUTOFF_HZ * prior.playback_speed
    return smooth_samples(poses.times_sec, yaw_deg, weights, grid_sec, cutoff_hz)[:, 0]


def _unwrap_yaw_deg(yaw_deg: FloatArray, prior: MotionPrior) -> FloatArray:
    """Add whole turns. In the throw the prior decides, as continuity loses one to a bad frame."""
    continuous_deg = np.unwrap(yaw_deg, period=360)
    indices = np.flatnonzero(~np.isnan(prior.chest_yaw_deg))
    if len(indices) == 0:
        return continuous_deg
    nearest_deg = prior.chest_yaw_deg + wrap_angle_deg(yaw_deg - prior.chest_yaw_deg)
    corrections_deg = (nearest_deg - continuous_deg)[indices]
    return continuous_deg + np.interp(np.arange(len(yaw_deg)), indices, corrections_deg)
