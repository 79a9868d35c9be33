"""Combines each frame's estimate with the estimate from its mirror image.

The model errs differently on the two, so their mean is steadier than either, and it is the same
for a throw to the left as for a throw to the right.
"""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.pose.pose import ARM_JOINTS, LEG_JOINTS, Pose, PosePair
from sectorline.engine.pose.sequence import LANDMARK_COUNT, OPPOSITE_INDICES, FloatArray, Landmark

IS_UPPER_BODY = np.arange(LANDMARK_COUNT) < Landmark.LEFT_HIP
# Two estimates that are far apart are alternatives, and the more confident is nearly always right.
# So the exponent of the confidence weights rises with their distance, in region sides.
DISAGREEMENT_RANGE = (0.02, 0.08)
WEIGHT_EXPONENT_RANGE = (2, 12)
MIN_CONFIDENCE = 1e-3


def fuse_pose_pairs(frame_indices: Sequence[int], pairs: Sequence[PosePair]) -> list[Pose]:
    for joints, is_in_half in ((ARM_JOINTS, IS_UPPER_BODY), (LEG_JOINTS, ~IS_UPPER_BODY)):
        pairs = _reconcile_sides(frame_indices, pairs, joints, is_in_half)
    return [_average_poses(*pair) for pair in pairs]


def _reconcile_sides(
    frame_indices: Sequence[int],
    pairs: Sequence[PosePair],
    joints: list[int],
    is_in_half: NDArray[np.bool_],
) -> list[PosePair]:
    """Where a pair disagrees on left and right, side with the nearest pairs that agree."""
    if not pairs:
        return []
    vectors = np.array([[_compute_side_vectors(pose, joints) for pose in pair] for pair in pairs])
    is_agreed = (vectors[:, 0] * vectors[:, 1]).sum(axis=1) >= 0
    agreed_indices = np.array(frame_indices)[is_agreed]
    agreed_vectors = vectors[is_agreed].mean(axis=1)

    reconciled_pairs = list(pairs)
    for index in np.flatnonzero(~is_agreed).tolist():
        weights = 1 / np.abs(agreed_indices - frame_indices[index]) ** 3
        first_support, second_support = vectors[index] @ (weights @ agreed_vectors)
        kept, swapped = pairs[index] if first_support >= second_support else pairs[index][::-1]
        reconciled_pairs[index] = (kept, _swap_sides(swapped, is_in_half, kept.world_xyz_m))
    return reconciled_pairs


def _compute_side_vectors(pose: Pose, joints: list[int]) -> FloatArray:
    """Return the offsets between opposite joints, which change sign if the sides are swapped."""
    return np.asarray(pose.xy_px[joints] - pose.xy_px[OPPOSITE_INDICES][joints]).ravel()


def _swap_sides(pose: Pose, is_in_half: NDArray[np.bool_], kept_xyz_m: FloatArray) -> Pose:
    """The depths of a mislabelled half are wrong too, so they are taken from kept_xyz_m."""
    indices = np.where(is_in_half, OPPOSITE_INDICES, np.arange(LANDMARK_COUNT))
    world_xyz_m = np.where(is_in_half[:, None], kept_xyz_m, pose.world_xyz_m)
    return Pose(pose.xy_px[indices], world_xyz_m, pose.confidence[indices], pose.region)


def _average_poses(first: Pose, second: Pose) -> Pose:
    region = first.region.move_towards(second.region, 0.5)
    disagreement = np.linalg.norm(first.xy_px - second.xy_px, axis=1) / region.side_px
    exponents = np.interp(disagreement, DISAGREEMENT_RANGE, WEIGHT_EXPONENT_RANGE)
    weights = np.maximum([first.confidence, second.confidence], MIN_CONFIDENCE) ** exponents
    first_weight, second_weight = (weights / weights.sum(axis=0))[:, :, None]
    return Pose(
        xy_px=first_weight * first.xy_px + second_weight * second.xy_px,
        world_xyz_m=first_weight * first.world_xyz_m + second_weight * second.world_xyz_m,
        confidence=(first.confidence + second.confidence) / 2,
        region=region,
    )
