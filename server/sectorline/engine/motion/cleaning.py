"""From raw poses to a Motion: mirror, repair swaps, reject outliers, filter and resample."""

from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.enums import Handedness
from sectorline.engine.motion.body_scale import estimate_body_scale
from sectorline.engine.motion.chest_yaw import estimate_chest_yaw_deg
from sectorline.engine.motion.landmark_groups import EARS, HIPS, SHOULDERS
from sectorline.engine.motion.mirroring import convert_to_right_handed
from sectorline.engine.motion.motion import SAMPLE_RATE_HZ, Motion
from sectorline.engine.motion.prior import MotionPrior, create_neutral_prior
from sectorline.engine.motion.smoothing import compute_inlier_shares, smooth_samples
from sectorline.engine.motion.swap_repair import repair_swaps
from sectorline.engine.pose.sequence import LANDMARK_COUNT, FloatArray, Landmark, PoseSequence

TRUNK_CUTOFF_HZ = 5.0
LIMB_CUTOFF_HZ = 8.0
OUTLIER_CUTOFF_HZ = 5.0
OUTLIER_TOLERANCE_TORSOS = 0.45
"""A throwing wrist leaves the path that is smoothed at OUTLIER_CUTOFF_HZ by less than this."""
FULL_WEIGHT_CONFIDENCE = 0.65
"""A clearly seen joint. Below it, a sample's weight falls with the square of its confidence."""
MIN_SEEN_CONFIDENCE = 0.1
MAX_BRIDGED_GAP_SEC = 0.2
"""Real time. A landmark that is hidden for longer is unseen, not interpolated."""
MAX_SAMPLE_INTERVAL_SEC = 0.6
"""Clip time. Sparse sampling stays below it, so a longer interval means that tracking was lost."""

_TRUNK_LANDMARKS = [Landmark.NOSE, *EARS, *SHOULDERS, *HIPS]


def clean_poses(
    poses: PoseSequence, handedness: Handedness, prior: MotionPrior | None = None
) -> Motion:
    """Return the right-handed Motion of poses, which must have at least three samples."""
    poses = convert_to_right_handed(poses, handedness)
    prior = prior or create_neutral_prior(len(poses.times_sec))
    first_index, last_index = np.round(poses.times_sec[[0, -1]] * SAMPLE_RATE_HZ)
    grid_sec = np.arange(first_index, last_index + 1) / SAMPLE_RATE_HZ
    scale = estimate_body_scale(poses, grid_sec)
    torso_length_px = np.interp(poses.times_sec, grid_sec, scale.torso_length_px)
    poses = repair_swaps(poses, torso_length_px, prior)
    poses = replace(poses, confidence=poses.confidence * is_inside_frame(poses))

    xy_px = np.full((len(grid_sec), LANDMARK_COUNT, 2), np.nan)
    world_xyz_m = np.full((len(grid_sec), LANDMARK_COUNT, 3), np.nan)
    confidence = np.zeros((len(grid_sec), LANDMARK_COUNT))
    for landmark in Landmark:
        xy_px[:, landmark], world_xyz_m[:, landmark], confidence[:, landmark] = _filter_landmark(
            poses, landmark, torso_length_px, grid_sec, prior.playback_speed
        )

    return Motion(
        times_sec=grid_sec,
        xy_px=xy_px * (1, -1) + (0, poses.frame_height_px),
        world_xyz_m=world_xyz_m * (1, -1, -1),
        confidence=confidence,
        chest_yaw_deg=estimate_chest_yaw_deg(poses, grid_sec, prior),
        pan_px=_interpolate_pan_px(poses, grid_sec),
        is_pan_known=poses.is_pan_known,
        scale=scale,
        playback_speed=prior.playback_speed,
    )


def _interpolate_pan_px(poses: PoseSequence, grid_sec: FloatArray) -> FloatArray:
    if poses.camera_offset_px is None:
        return np.zeros_like(grid_sec)
    return np.asarray(np.interp(grid_sec, poses.times_sec, poses.camera_offset_px[:, 0]))


def _filter_landmark(
    poses: PoseSequence,
    landmark: Landmark,
    torso_length_px: FloatArray,
    grid_sec: FloatArray,
    playback_speed: float,
) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return xy_px, world_xyz_m and confidence at grid_sec, in the axes of poses."""
    times_sec, xy_px = poses.times_sec, poses.xy_px[:, landmark]
    weights = np.minimum(poses.confidence[:, landmark] / FULL_WEIGHT_CONFIDENCE, 1.0) ** 2
    inlier_shares = compute_inlier_shares(
        times_sec,
        xy_px,
        weights,
        grid_sec,
        OUTLIER_CUTOFF_HZ * playback_speed,
        tolerance=OUTLIER_TOLERANCE_TORSOS * torso_length_px,
    )
    cutoff_hz = TRUNK_CUTOFF_HZ if landmark in _TRUNK_LANDMARKS else LIMB_CUTOFF_HZ
    values = np.hstack([xy_px, poses.world_xyz_m[:, landmark]])
    path = smooth_samples(
        times_sec, values, weights * inlier_shares, grid_sec, cutoff_hz * playback_speed
    )

    confidence = poses.confidence[:, landmark] * inlier_shares
    is_trusted = confidence >= MIN_SEEN_CONFIDENCE
    is_seen = _find_seen_samples(times_sec, is_trusted, grid_sec, playback_speed)
    path[~is_seen] = np.nan
    return path[:, :2], path[:, 2:], np.interp(grid_sec, times_sec, confidence) * is_seen


def is_inside_frame(poses: PoseSequence) -> NDArray[np.bool_]:
    fractions = poses.xy_px / (poses.frame_width_px, poses.frame_height_px)
    return np.asarray(((fractions >= 0) & (fractions <= 1)).all(axis=2))


def _find_seen_samples(
    times_sec: FloatArray,
    is_trusted: NDArray[np.bool_],
    grid_sec: FloatArray,
    playback_speed: float,
) -> NDArray[np.bool_]:
    """Return which of grid_sec lie between two trusted samples that are close enough."""
    indices = np.flatnonzero(is_trusted)
    if len(indices) < 2:
        return np.zeros(len(grid_sec), dtype=bool)
    trusted_sec = times_sec[indices]
    gaps_sec = np.diff(trusted_sec)
    is_bridged = (gaps_sec * playback_speed <= MAX_BRIDGED_GAP_SEC) | (
        (np.diff(indices) == 1) & (gaps_sec <= MAX_SAMPLE_INTERVAL_SEC)
    )
    is_interval_seen = np.concatenate([[False], is_bridged, [False]])
    half_step_sec = 0.5 / SAMPLE_RATE_HZ
    return np.asarray(
        is_interval_seen[np.searchsorted(trusted_sec, grid_sec - half_step_sec)]
        | is_interval_seen[np.searchsorted(trusted_sec, grid_sec + half_step_sec)]
    )
