"""Combines two estimates of one frame."""

from dataclasses import replace

import numpy as np

from sectorline.engine.pose.pose import OPPOSITE_LANDMARKS, Pose
from sectorline.engine.pose.sequence import LANDMARK_COUNT, Landmark

UPPER_BODY = np.arange(Landmark.LEFT_HIP)
LOWER_BODY = np.arange(Landmark.LEFT_HIP, LANDMARK_COUNT)


def fuse_poses(first: Pose, second: Pose) -> Pose:
    xy_px, world, confidence = first.xy_px.copy(), first.world_xyz_m.copy(), first.confidence.copy()
    best, other = sorted([first, second], key=lambda pose: -pose.limb_confidence)
    for part in (UPPER_BODY, LOWER_BODY):
        opposite = np.take(OPPOSITE_LANDMARKS, part)
        match = min(
            part,
            opposite,
            key=lambda joints: np.linalg.norm(best.xy_px[part] - other.xy_px[joints], axis=1).sum(),
        )
        best_weight, other_weight = best.confidence[part] ** 2, other.confidence[match] ** 2
        weight = ((other_weight + 1e-6) / (best_weight + other_weight + 2e-6))[:, None]
        xy_px[part] = (1 - weight) * best.xy_px[part] + weight * other.xy_px[match]
        confidence[part] = (best.confidence[part] + other.confidence[match]) / 2
        world[part] = best.world_xyz_m[part]
        if match is part:
            world[part] = (best.world_xyz_m[part] + other.world_xyz_m[part]) / 2
    return replace(best, xy_px=xy_px, world_xyz_m=world, confidence=confidence)
