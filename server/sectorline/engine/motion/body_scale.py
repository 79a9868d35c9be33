"""The athlete's size in the image over time."""

import numpy as np

from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.motion.landmark_groups import ARMS, HIPS, LEGS, LIMB_LANDMARKS, SHOULDERS
from sectorline.engine.motion.motion import BodyScale
from sectorline.engine.pose.sequence import FloatArray, Landmark, PoseSequence

TREND_SIGMA_SEC = 0.7
"""Longer than a turn or a stride, and short enough to follow a run-up."""
FULL_LENGTH_QUANTILE = 0.85
"""A segment is foreshortened most of the time, and its longest projections are noise."""
MIN_WEIGHT = 1e-6
MIN_SPREAD = 1e-3
MIN_LENGTH_PX = 1.0


def estimate_body_scale(poses: PoseSequence, query_sec: FloatArray) -> BodyScale:
    """Return the segment lengths at query_sec: one size trend, times fixed body proportions."""
    shoulders = poses.xy_px[:, SHOULDERS].mean(axis=1)
    hips = poses.xy_px[:, HIPS].mean(axis=1)
    torso_px = np.maximum(compute_length(shoulders - hips), MIN_LENGTH_PX)
    leg_px = _measure_longer_limb_px(poses, LEGS)
    weights = np.maximum(poses.confidence[:, LIMB_LANDMARKS].mean(axis=1) ** 2, MIN_WEIGHT)

    offsets = (poses.times_sec[:, None] - poses.times_sec) / TREND_SIGMA_SEC
    kernel = np.exp(-0.5 * offsets**2) * weights
    trend_px = kernel @ _measure_px_per_metre(poses) / kernel.sum(axis=1)

    def fit_length_px(lengths_px: FloatArray) -> FloatArray:
        proportion = np.quantile(
            lengths_px / trend_px, FULL_LENGTH_QUANTILE, weights=weights, method="inverted_cdf"
        )
        return np.asarray(proportion * np.interp(query_sec, poses.times_sec, trend_px))

    return BodyScale(
        leg_length_px=fit_length_px(leg_px),
        torso_length_px=fit_length_px(torso_px),
        arm_length_px=fit_length_px(_measure_longer_limb_px(poses, ARMS)),
    )


def _measure_px_per_metre(poses: PoseSequence) -> FloatArray:
    """Compare the image with the world landmarks, which are foreshortened in the same way."""

    def measure_spread(points: FloatArray) -> FloatArray:
        offsets = points - points.mean(axis=1, keepdims=True)
        return np.asarray(compute_length(offsets).mean(axis=1).clip(min=MIN_SPREAD))

    spread_px = measure_spread(poses.xy_px[:, LIMB_LANDMARKS])
    return spread_px / measure_spread(poses.world_xyz_m[:, LIMB_LANDMARKS, :2])


def _measure_longer_limb_px(poses: PoseSequence, limbs: tuple[list[Landmark], ...]) -> FloatArray:
    segments_px = np.diff(poses.xy_px[:, np.array(limbs)], axis=2)
    return np.asarray(compute_length(segments_px).sum(axis=2).max(axis=1).clip(min=MIN_LENGTH_PX))
